import {
  convertInput,
  formatEditableAmount,
  formatNumericDay,
  formatRate,
  formatUngroupedDecimal,
  getTypedMoney,
  isAmountWithinLimit,
  RATE_CHOICES,
  reverseDirection,
  splitByCurrency,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import CalculatorActions from '../../components/calculator/CalculatorActions';
import ConversionCard from '../../components/calculator/ConversionCard';
import CustomRateField from '../../components/calculator/CustomRateField';
import Banner from '../../components/common/Banner';
import RatePicker from '../../components/common/RatePicker';
import { useCalculatorInput } from '../../hooks/calculator/useCalculatorInput';
import {
  useCalculatorRate,
  type CalculatorRate,
} from '../../hooks/calculator/useCalculatorRate';
import { useCustomRate } from '../../hooks/calculator/useCustomRate';
import { useCopyText } from '../../hooks/useCopyText';
import { useWhatsApp } from '../../hooks/useWhatsApp';
import { describeConversion } from '../../i18n/describeConversion';
import { getRateTypeName } from '../../i18n/describeRate';
import type {
  CalculatorPrefill,
  RequestPrefill,
} from '../../navigation/routes';
import DeferredComparison from './DeferredComparison';
import QuickAmountBar from './QuickAmountBar';

type Props = {
  prefill: CalculatorPrefill | null;
  onCharge: (prefill: RequestPrefill) => void;
};

export default function CalculatorForm({ prefill, onCharge }: Props) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { sendText } = useWhatsApp();
  const [input, actions] = useCalculatorInput();
  const { currency } = input;
  const { rateText, showRateText, saveRateText } = useCustomRate(currency);
  const rate = useCalculatorRate(input, rateText);
  const { appliedRate, choice } = rate;
  const conversion = convertInput(input, appliedRate?.rateUsed ?? null);
  const result = conversion?.result ?? null;
  const amounts = conversion && splitByCurrency(conversion);
  const rateLine = useMemo(() => getRateLine(rate, t), [rate, t]);

  useEffect(() => {
    if (prefill === null) {
      return;
    }
    actions.setInput({
      amountText: formatEditableAmount(prefill.amount),
      direction: prefill.direction,
      currency: prefill.currency,
      rateChoice: prefill.rateType,
    });
    if (prefill.customRate !== undefined) {
      showRateText(prefill.currency, formatRate(prefill.customRate));
    }
  }, [prefill, actions, showRateText]);

  const readTypedMoney = useLatestCallback(() => getTypedMoney(input));
  const handleReverse = useLatestCallback(() =>
    actions.setInput(reverseDirection(input, result)),
  );
  const handleCopy = useLatestCallback(
    () => result && copyText(formatUngroupedDecimal(result.amount)),
  );
  const handleShare = useLatestCallback(() => {
    if (conversion && appliedRate) {
      sendText(describeConversion(conversion, appliedRate, t), null);
    }
  });
  const handleCharge = useLatestCallback(() => {
    if (amounts && choice !== 'CUSTOM') {
      onCharge({
        amount: amounts.amount,
        currency,
        rateType: choice,
        sourceAmountBs: amounts.amountBs,
      });
    }
  });

  function handleCustomRateChange(text: string): void {
    // Rates that arrive while the user types must not replace the field.
    actions.setRateChoice('CUSTOM');
    saveRateText(currency, text);
  }

  return (
    <>
      {rate.isUnavailable && (
        <Banner
          tone="warning"
          title={t('calculator.ratesUnavailable')}
          message={t('calculator.useCustomRate')}
        />
      )}
      <ConversionCard
        input={input}
        result={result}
        rateLine={rateLine}
        isRateStale={rate.isStale}
        onAmountChange={actions.setAmountText}
        onCurrencyChange={actions.setCurrency}
        onReverse={handleReverse}
        onCopy={handleCopy}
      />
      <RatePicker
        choices={RATE_CHOICES}
        value={choice}
        currency={currency}
        rates={rate.rates}
        onChange={actions.setRateChoice}
      />
      {choice === 'CUSTOM' && (
        <CustomRateField
          currency={currency}
          value={rateText}
          onChange={handleCustomRateChange}
        />
      )}
      <QuickAmountBar
        getTypedMoney={readTypedMoney}
        onSelect={actions.setMoney}
      />
      <CalculatorActions
        currency={currency}
        hasResult={result !== null}
        isCustomRate={choice === 'CUSTOM'}
        isOutOfRange={amounts !== null && !isAmountWithinLimit(amounts.amount)}
        onShare={handleShare}
        onCharge={handleCharge}
      />
      <DeferredComparison
        input={input}
        rate={rate}
        onSelect={actions.setRateChoice}
      />
    </>
  );
}

function getRateLine(
  { appliedRate, choice }: CalculatorRate,
  t: TFunction,
): string {
  if (appliedRate === null) {
    return t(
      choice === 'CUSTOM'
        ? 'calculator.customRateNeeded'
        : 'calculator.rateLoading',
    );
  }
  const { currency, rateUsed, rateValueDate } = appliedRate;
  return t(
    choice === 'CUSTOM' ? 'calculator.customRateLine' : 'calculator.rateLine',
    {
      currency,
      rate: formatRate(rateUsed),
      name: getRateTypeName(choice, currency, t),
      day: formatNumericDay(rateValueDate),
    },
  );
}
