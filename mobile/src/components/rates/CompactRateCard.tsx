import { formatDecimal } from '@morocota/core';
import { View } from 'react-native';
import { describeNextRateStart } from '../../i18n/rateTexts';
import { tw } from '../../theme';
import AmountText from '../common/AmountText';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import { getChangeTone } from './getChangeTone';
import RateCardHeader from './RateCardHeader';
import type { RateCardProps } from './rateCardProps';
import RateTimestamp from './RateTimestamp';
import Sparkline from './Sparkline';

export default function CompactRateCard({
  overview,
  context,
  onPress,
}: RateCardProps) {
  const { rate, nextRate, series, changePct } = overview;
  const tone = rate.isStale ? 'neutral' : getChangeTone(changePct);
  return (
    <Card onPress={onPress} style={tw`grow gap-0.5 p-3`}>
      <RateCardHeader overview={overview} context={context} />
      <AmountText text={formatDecimal(rate.value)} unit="Bs" maxFontSize={24} />
      <Sparkline
        series={series}
        color={tone === 'neutral' ? 'tertiary' : tone}
        style={tw`my-1 h-6`}
      />
      <RateTimestamp rate={rate} context={context} />
      {nextRate && (
        <View style={tw`flex-row flex-wrap gap-x-1`}>
          <StyledText variant="caption" color="tertiary">
            {describeNextRateStart(rate, context)}
          </StyledText>
          <StyledText variant="caption" color="secondary" weight="semibold">
            {formatDecimal(nextRate.value)}
          </StyledText>
        </View>
      )}
    </Card>
  );
}
