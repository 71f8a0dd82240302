import type { ForeignCurrency } from '@morocota/core';
import { useCallback, useState } from 'react';
import { useStoredValue, type StoredValueDefinition } from '../useStoredValue';

type RateTexts = Partial<Record<ForeignCurrency, string>>;

type CustomRate = {
  rateText: string;
  /** Changes the text and leaves the remembered rate as it is. */
  showRateText: (currency: ForeignCurrency, rateText: string) => void;
  saveRateText: (currency: ForeignCurrency, rateText: string) => void;
};

// One per currency, so that a remembered dollar rate never prices a euro.
const CUSTOM_RATES: StoredValueDefinition<RateTexts> = {
  scope: 'user',
  key: 'customRates',
  version: 1,
  defaultValue: {},
};

export function useCustomRate(selectedCurrency: ForeignCurrency): CustomRate {
  const { value: storedTexts, updateValue } = useStoredValue(CUSTOM_RATES);
  // A controlled input needs its text synchronously, before storage responds.
  const [typedTexts, setTypedTexts] = useState<RateTexts>({});
  const showRateText = useCallback(
    (currency: ForeignCurrency, rateText: string) =>
      setTypedTexts(texts => ({ ...texts, [currency]: rateText })),
    [],
  );

  function saveRateText(currency: ForeignCurrency, rateText: string): void {
    showRateText(currency, rateText);
    updateValue(texts => ({ ...texts, [currency]: rateText })).catch(error =>
      console.warn(`Storing the ${currency} custom rate failed.`, error),
    );
  }

  return {
    rateText:
      typedTexts[selectedCurrency] ?? storedTexts[selectedCurrency] ?? '',
    showRateText,
    saveRateText,
  };
}
