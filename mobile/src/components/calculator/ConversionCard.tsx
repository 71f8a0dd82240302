import {
  FOREIGN_CURRENCIES,
  formatDecimal,
  formatMoney,
  getSourceCurrency,
  parseAmount,
  type CalculatorInput,
  type ForeignCurrency,
  type Money,
} from '@morocota/core';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateValidationError } from '../../i18n/translateValidationError';
import { tw } from '../../theme';
import AmountField from '../common/AmountField';
import AmountText from '../common/AmountText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import CurrencyPicker from '../common/CurrencyPicker';
import RoundButton from '../common/RoundButton';
import StyledText from '../common/StyledText';
import { useResultAnnouncement } from '../common/useResultAnnouncement';

type Props = {
  input: CalculatorInput;
  result: Money | null;
  /** Names the rate of the result, or says why there is none. */
  rateLine: string;
  isRateStale: boolean;
  onAmountChange: (amountText: string) => void;
  onCurrencyChange: (currency: ForeignCurrency) => void;
  onReverse: () => void;
  onCopy: () => void;
};

export default function ConversionCard({
  input,
  result,
  rateLine,
  isRateStale,
  onAmountChange,
  onCurrencyChange,
  onReverse,
  onCopy,
}: Props) {
  const { t } = useTranslation();
  const isToBs = input.direction === 'toBs';
  const amount = parseAmount(input.amountText);
  const errorCode =
    amount.ok || input.amountText === '' ? null : amount.errorCode;
  const emptyResultText = input.amountText === '' ? formatDecimal(0) : '—';
  const resultText = result && formatMoney(result.amount, result.currency);
  useResultAnnouncement(resultText);
  const currencyPicker = (
    <CurrencyPicker
      currencies={FOREIGN_CURRENCIES}
      value={input.currency}
      onChange={onCurrencyChange}
    />
  );
  const bsLabel = (
    <StyledText variant="heading" color="secondary" style={tw`px-3`}>
      Bs
    </StyledText>
  );

  return (
    <Card isHighlighted style={tw`pt-3`}>
      <AmountField
        label={t('calculator.amount')}
        value={input.amountText}
        currency={getSourceCurrency(input)}
        error={translateValidationError(errorCode, t)}
        accessory={isToBs ? currencyPicker : bsLabel}
        onChangeText={onAmountChange}
      />
      <View style={tw`my-1 flex-row items-center gap-2`}>
        <View style={tw`h-px flex-1 bg-line`} />
        <RoundButton
          variant="accent"
          icon={ArrowUpDown}
          label={t('calculator.reverse')}
          onPress={onReverse}
        />
        <View style={tw`h-px flex-1 bg-line`} />
      </View>
      <View style={tw`flex-row items-center gap-2`}>
        <View
          accessible
          aria-live="polite"
          accessibilityLabel={resultText ?? undefined}
          role="status"
          style={tw`flex-1`}
        >
          <AmountText
            text={result ? formatDecimal(result.amount) : emptyResultText}
            unit={isToBs ? 'Bs' : undefined}
            maxFontSize={34}
            color={result ? 'accent' : 'tertiary'}
          />
        </View>
        {!isToBs && currencyPicker}
        <RoundButton
          icon={Copy}
          label={t('calculator.copy')}
          isDisabled={result === null}
          onPress={onCopy}
        />
      </View>
      <View style={tw`mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
        {isRateStale && <Badge tone="warning" text={t('common.stale')} />}
        <StyledText variant="caption" color="tertiary" style={tw`shrink`}>
          {rateLine}
        </StyledText>
      </View>
    </Card>
  );
}
