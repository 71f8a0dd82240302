import type { RateKey, RatesOverview } from '@morocota/core';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TextContext } from '../../i18n/rateTexts';
import { tw } from '../../theme';
import AverageRateCard from './AverageRateCard';
import CompactRateCard from './CompactRateCard';
import MainRateCard from './MainRateCard';
import MissingRateCard from './MissingRateCard';
import type { RateCardProps } from './rateCardProps';

type Props = RatesOverview & {
  context: TextContext;
  onSelect: (rateKey: RateKey) => void;
};

const COMPACT_RATE_KEYS = ['BCV_EUR', 'P2P_USDT'] as const;
/** Multiplied by the font scale, so large text stacks the compact cards. */
const MIN_COMPACT_CARD_WIDTH = 132;

export default memo(function RateCardGrid({
  overviewByKey,
  gap,
  context,
  onSelect,
}: Props) {
  const { fontScale } = useWindowDimensions();

  function renderCard(
    rateKey: RateKey,
    RateCard: ComponentType<RateCardProps>,
  ): ReactElement {
    const overview = overviewByKey[rateKey];
    return overview ? (
      <RateCard
        overview={overview}
        context={context}
        onPress={() => onSelect(rateKey)}
      />
    ) : (
      <MissingRateCard rateKey={rateKey} />
    );
  }

  return (
    <View style={tw`gap-2.5`}>
      {renderCard('BCV_USD', MainRateCard)}
      <View style={tw`flex-row flex-wrap gap-2.5`}>
        {COMPACT_RATE_KEYS.map(rateKey => (
          <View
            key={rateKey}
            style={[
              tw`grow`,
              { flexBasis: MIN_COMPACT_CARD_WIDTH * fontScale },
            ]}
          >
            {renderCard(rateKey, CompactRateCard)}
          </View>
        ))}
      </View>
      {overviewByKey.AVG && gap ? (
        <AverageRateCard
          overview={overviewByKey.AVG}
          gap={gap}
          context={context}
          onPress={() => onSelect('AVG')}
        />
      ) : (
        <MissingRateCard rateKey="AVG" />
      )}
    </View>
  );
});
