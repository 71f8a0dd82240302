import {
  formatDecimal,
  formatPercent,
  type SeriesStatistics,
} from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { tw, type ColorName } from '../../theme';
import AmountText from '../common/AmountText';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import { getChangeTone } from '../rates/getChangeTone';

type Props = { statistics: SeriesStatistics };
type TileProps = { label: string; text: string; color?: ColorName };

const MIN_TILE_WIDTH = 84;

export default function StatisticsRow({ statistics }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { minValue, maxValue, changePct } = statistics;
  const tone = getChangeTone(changePct);
  const sign = tone === 'increase' ? '+' : '';
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <StatisticTile label={t('history.min')} text={formatDecimal(minValue)} />
      <StatisticTile label={t('history.max')} text={formatDecimal(maxValue)} />
      <StatisticTile
        label={t('history.change')}
        text={
          changePct === null ? '—' : sign + formatPercent(changePct, language)
        }
        color={tone === 'neutral' ? 'primary' : tone}
      />
    </View>
  );
}

function StatisticTile({ label, text, color }: TileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      style={[tw`grow px-3 py-2.5`, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <View accessible>
        <StyledText variant="caption" color="tertiary">
          {label}
        </StyledText>
        <AmountText text={text} maxFontSize={17} color={color} />
      </View>
    </Card>
  );
}
