import {
  getSourceCurrency,
  MAX_QUICK_AMOUNT_COUNT,
  parseAmount,
  type CalculatorInput,
  type Money,
} from '@morocota/core';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QuickAmountChips from '../../components/calculator/QuickAmountChips';
import RoundButton from '../../components/common/RoundButton';
import { useToast } from '../../components/common/toastContext';
import { useQuickAmounts } from '../../hooks/calculator/useQuickAmounts';
import { tw } from '../../theme';

type Props = { input: CalculatorInput; onSelect: (money: Money) => void };

export default function QuickAmountBar({ input, onSelect }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { quickAmounts, saveQuickAmount, deleteQuickAmount } =
    useQuickAmounts();

  function handleSave(): void {
    const amount = parseAmount(input.amountText);
    if (amount.ok) {
      saveQuickAmount({
        amount: amount.value,
        currency: getSourceCurrency(input),
      });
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
}
