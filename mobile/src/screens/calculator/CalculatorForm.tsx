import {
  changeCurrency,
  convertInput,
  fillAmount,
  formatDay,
  formatEditableAmount,
  formatRate,
  formatUngroupedDecimal,
  RATE_CHOICES,
  reverseDirection,
  type CalculatorInput,
  type ForeignCurrency,
  type Money,
  type RateChoice,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ComparisonList from '../../components/calculator/ComparisonList';
import ConversionCard from '../../components/calculator/ConversionCard';
import CustomRateField from '../../components/calculator/CustomRateField';
import Banner from '../../components/common/Banner';
import RatePicker from '../../components/common/RatePicker';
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
import CalculatorActions from './CalculatorActions';
import QuickAmountBar from './QuickAmountBar';

type Props = {
  prefill: CalculatorPrefill | null;
  onCharge: (prefill: RequestPrefill) => void;
};

const EMPTY_INPUT: CalculatorInput = {
  amountText: '',
  direction: 'toBs',
  currency: 'USD',
  rateChoice: null,
};

export default function CalculatorForm({ prefill, onCharge }: Props) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { sendText } = useWhatsApp();
  const [input, setInput] = useState(EMPTY_INPUT);
  const { rateText, setRateText } = useCustomRate(input.currency);
  const rate = useCalculatorRate(input, rateText);
  const { appliedRate } = rate;
  const conversion = convertInput(input, appliedRate?.rateUsed ?? null);
  const result = conversion?.result ?? null;

  useEffect(() => {
    if (prefill === null) {
      return;
    }
    const { amount, direction, currency, rateType, customRate } = prefill;
    setInput({
      amountText: formatEditableAmount(amount),
      direction,
      currency,
      rateChoice: rateType,
    });
    if (customRate !== undefined) {
      setRateText(currency, formatRate(customRate));
    }
  }, [prefill, setRateText]);

  const handleCurrencyChange = useCallback(
    (currency: ForeignCurrency) =>
      setInput(current => changeCurrency(current, currency)),
    [],
  );
  const handleRateChange = useCallback(
    (rateChoice: RateChoice) =>
      setInput(current => ({ ...current, rateChoice })),
    [],
  );
  const handleQuickAmount = useCallback(
    (money: Money) => setInput(current => fillAmount(current, money)),
    [],
  );

  function handleShare(): void {
    if (conversion && appliedRate) {
      sendText(describeConversion(conversion, appliedRate, t), null);
    }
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
        rateLine={getRateLine(rate, t)}
        isRateStale={rate.isStale}
        onAmountChange={amountText =>
          setInput(current => ({ ...current, amountText }))
        }
        onCurrencyChange={handleCurrencyChange}
        onReverse={() => setInput(reverseDirection(input, result))}
        onCopy={() => result && copyText(formatUngroupedDecimal(result.amount))}
      />
      <RatePicker
        choices={RATE_CHOICES}
        value={rate.choice}
        currency={input.currency}
        rates={rate.rates}
        onChange={handleRateChange}
      />
      {rate.choice === 'CUSTOM' && (
        <CustomRateField
          currency={input.currency}
          value={rateText}
          onChange={text => {
            // Rates that arrive while the user types must not replace the field.
            handleRateChange('CUSTOM');
            setRateText(input.currency, text);
          }}
        />
      )}
      <QuickAmountBar input={input} onSelect={handleQuickAmount} />
      <CalculatorActions
        conversion={conversion}
        currency={input.currency}
        rateChoice={rate.choice}
        onShare={handleShare}
        onCharge={onCharge}
      />
      <ComparisonList
        input={input}
        selectedChoice={rate.choice}
        selectedResult={result}
        rates={rate.rates}
        nextBcvRate={rate.nextBcvRate}
        today={rate.today}
        onSelect={handleRateChange}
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
      day: formatDay(rateValueDate, 'numeric', 'es'),
    },
  );
}
