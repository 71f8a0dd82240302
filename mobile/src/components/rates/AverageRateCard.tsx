import { formatDecimal, type RateGap } from '@morocota/core';
import { View } from 'react-native';
import { formatGap } from '../../i18n/rateTexts';
import { tw } from '../../theme';
import AmountText from '../common/AmountText';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import RateCardHeader from './RateCardHeader';
import type { RateCardProps } from './rateCardProps';
import RateTimestamp from './RateTimestamp';
import Sparkline from './Sparkline';

type Props = RateCardProps & { gap: RateGap };

export default function AverageRateCard({
  overview,
  gap,
  context,
  onPress,
}: Props) {
  const { t, language } = context;
  const { rate, series } = overview;
  return (
    <Card onPress={onPress} style={tw`py-3`}>
      <RateCardHeader overview={overview} context={context} />
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1 gap-0.5`}>
          <AmountText
            text={formatDecimal(rate.value)}
            unit="Bs"
            maxFontSize={24}
          />
          <RateTimestamp rate={rate} context={context} />
        </View>
        <Sparkline
          series={series}
          color={rate.isStale ? 'tertiary' : 'accent'}
          style={tw`mt-1 h-8 w-3/10`}
        />
      </View>
      <View style={tw`mt-2 flex-row items-center gap-1`}>
        <StyledText aria-hidden variant="caption" color="tertiary">
          {t('common.rateType.BCV')}
        </StyledText>
        <GapLineSegment />
        <View
          style={tw`shrink flex-row flex-wrap items-center justify-center gap-x-1`}
        >
          <StyledText variant="caption" color="secondary">
            {t('common.gap')}
          </StyledText>
          <StyledText color="accent" weight="semibold" align="center">
            {formatGap(gap, language)}
          </StyledText>
        </View>
        <GapLineSegment isMirrored />
        <StyledText aria-hidden variant="caption" color="tertiary">
          {t('common.rateType.P2P')}
        </StyledText>
      </View>
    </Card>
  );
}

/** Half of the dimension line that spans the gap. */
function GapLineSegment({ isMirrored = false }: { isMirrored?: boolean }) {
  return (
    <View
      style={[
        tw`min-w-3 flex-1 items-center`,
        isMirrored ? tw`flex-row-reverse` : tw`flex-row`,
      ]}
    >
      <View style={tw`h-2 w-2 rounded-full bg-accent`} />
      <View style={tw`h-0.5 flex-1 bg-accent-line`} />
    </View>
  );
}
