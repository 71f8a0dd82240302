import {
  changeCurrency,
  fillAmount,
  type CalculatorInput,
  type ForeignCurrency,
  type Money,
  type RateChoice,
} from '@morocota/core';
import { useMemo, useState } from 'react';

type InputActions = {
  setInput: (input: CalculatorInput) => void;
  setAmountText: (amountText: string) => void;
  setCurrency: (currency: ForeignCurrency) => void;
  setRateChoice: (rateChoice: RateChoice) => void;
  setMoney: (money: Money) => void;
};

const EMPTY_INPUT: CalculatorInput = {
  amountText: '',
  direction: 'toBs',
  currency: 'USD',
  rateChoice: null,
};

/** The actions keep their identity, so that memoized controls skip a keystroke. */
export function useCalculatorInput(): [CalculatorInput, InputActions] {
  const [input, setInput] = useState(EMPTY_INPUT);
  const actions = useMemo<InputActions>(
    () => ({
      setInput,
      setAmountText: amountText =>
        setInput(current => ({ ...current, amountText })),
      setCurrency: currency =>
        setInput(current => changeCurrency(current, currency)),
      setRateChoice: rateChoice =>
        setInput(current => ({ ...current, rateChoice })),
      setMoney: money => setInput(current => fillAmount(current, money)),
    }),
    [],
  );
  return [input, actions];
}
