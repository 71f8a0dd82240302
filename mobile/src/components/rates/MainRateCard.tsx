import { formatBs, formatDecimal } from '@morocota/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';
import { describeNextRateStart } from '../../i18n/rateTexts';
import { colors, tw } from '../../theme';
import AmountText from '../common/AmountText';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import RateCardHeader from './RateCardHeader';
import type { RateCardProps } from './rateCardProps';
import RateTimestamp from './RateTimestamp';
import Sparkline from './Sparkline';

export default function MainRateCard({
  overview,
  context,
  onPress,
}: RateCardProps) {
  const { rate, nextRate, series } = overview;
  return (
    <Card isHighlighted onPress={onPress} style={tw`py-3.5`}>
      <RateCardHeader overview={overview} context={context} />
      <View style={tw`flex-row items-center gap-3`}>
        <AmountText
          text={formatDecimal(rate.value)}
          unit="Bs"
          maxFontSize={38}
          style={tw`flex-1`}
        />
        <Sparkline
          series={series}
          color={rate.isStale ? 'tertiary' : 'accent'}
          style={tw`my-1 h-9 w-3/10`}
        />
      </View>
      <RateTimestamp rate={rate} context={context} />
      {nextRate && (
        <View
          style={tw`mt-2.5 flex-row flex-wrap items-center gap-x-2 rounded-lg bg-raised px-3 py-2`}
        >
          <CalendarClock size={16} color={colors.accent} />
          <StyledText color="secondary" style={tw`grow`}>
            {describeNextRateStart(rate, context)}
          </StyledText>
          <StyledText weight="semibold">{formatBs(nextRate.value)}</StyledText>
        </View>
      )}
    </Card>
  );
}
