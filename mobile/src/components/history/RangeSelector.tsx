import { HISTORY_RANGES, type HistoryRange } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';

type Props = { value: HistoryRange; onChange: (range: HistoryRange) => void };

export default function RangeSelector({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('history.period')}
      style={tw`flex-row rounded-lg bg-surface p-0.5`}
    >
      {HISTORY_RANGES.map(range => {
        const isSelected = range === value;
        return (
          <Touchable
            key={range}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`history.rangeName.${range}`)}
            onPress={() => onChange(range)}
            style={[
              tw`min-h-11 flex-1 items-center justify-center rounded-md`,
              isSelected && tw`bg-accent-tint`,
            ]}
          >
            <StyledText
              color={isSelected ? 'accent' : 'secondary'}
              weight={isSelected ? 'semibold' : 'medium'}
            >
              {t(`history.range.${range}`)}
            </StyledText>
          </Touchable>
        );
      })}
    </View>
  );
}
