import { formatCompactMoney, type QuickAmount } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { tw } from '../../theme';
import Chip from '../common/Chip';
import StyledText from '../common/StyledText';

type Props = {
  quickAmounts: QuickAmount[];
  onSelect: (quickAmount: QuickAmount) => void;
  onDelete: (quickAmount: QuickAmount) => void;
};

export default function QuickAmountChips({
  quickAmounts,
  onSelect,
  onDelete,
}: Props) {
  const { t } = useTranslation();
  if (quickAmounts.length === 0) {
    return (
      <StyledText color="tertiary" style={tw`flex-1`}>
        {t('calculator.quickAmountsEmpty')}
      </StyledText>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw`-mr-4`}
      contentContainerStyle={tw`gap-2 pr-4`}
    >
      {quickAmounts.map(quickAmount => (
        <Chip
          key={quickAmount.position}
          label={formatCompactMoney(quickAmount.amount, quickAmount.currency)}
          accessibilityHint={t('calculator.quickAmountHint')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(quickAmount)}
          onPress={() => onSelect(quickAmount)}
          onLongPress={() => onDelete(quickAmount)}
        />
      ))}
    </ScrollView>
  );
}
