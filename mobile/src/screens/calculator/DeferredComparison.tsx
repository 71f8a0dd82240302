import type { CalculatorInput, RateType } from '@morocota/core';
import { useDeferredValue } from 'react';
import ComparisonList from '../../components/calculator/ComparisonList';
import type { CalculatorRate } from '../../hooks/calculator/useCalculatorRate';

type Props = {
  input: CalculatorInput;
  rate: CalculatorRate;
  onSelect: (rateType: RateType) => void;
};

/** Renders the comparison after the result, so that it never delays a keystroke. */
export default function DeferredComparison({ input, rate, onSelect }: Props) {
  const deferredInput = useDeferredValue(input);
  const deferredRate = useDeferredValue(rate, null);
  if (deferredRate === null) {
    return null;
  }
  return (
    <ComparisonList
      input={deferredInput}
      selectedChoice={deferredRate.choice}
      selectedRateValue={deferredRate.appliedRate?.rateUsed ?? null}
      rates={deferredRate.rates}
      nextBcvRate={deferredRate.nextBcvRate}
      today={deferredRate.today}
      onSelect={onSelect}
    />
  );
}
