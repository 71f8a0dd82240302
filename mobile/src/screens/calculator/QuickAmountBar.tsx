import { MAX_QUICK_AMOUNT_COUNT, type Money } from '@morocota/core';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QuickAmountChips from '../../components/calculator/QuickAmountChips';
import RoundButton from '../../components/common/RoundButton';
import { useToast } from '../../components/common/toastContext';
import { useQuickAmounts } from '../../hooks/calculator/useQuickAmounts';
import { tw } from '../../theme';

type Props = {
  /** A getter, so that typing does not render the chips again. */
  getTypedMoney: () => Money | null;
  onSelect: (money: Money) => void;
};

export default memo(function QuickAmountBar({
  getTypedMoney,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { quickAmounts, saveQuickAmount, deleteQuickAmount } =
    useQuickAmounts();

  function handleSave(): void {
    const money = getTypedMoney();
    if (money !== null) {
      saveQuickAmount(money);
      return;
    }
    const isFull = quickAmounts.length === MAX_QUICK_AMOUNT_COUNT;
    showToast({
      message: t(
        isFull
          ? 'calculator.quickAmountLimit'
          : 'calculator.quickAmountNeedsAmount',
      ),
      isError: true,
    });
  }

  return (
    <View style={tw`flex-row items-center gap-2`}>
      <RoundButton
        variant="accent"
        icon={Plus}
        label={t('calculator.saveQuickAmount')}
        onPress={handleSave}
      />
      <QuickAmountChips
        quickAmounts={quickAmounts}
        onSelect={onSelect}
        onDelete={deleteQuickAmount}
      />
    </View>
  );
});
