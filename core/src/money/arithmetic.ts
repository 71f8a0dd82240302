import Big from 'big.js';

export const MONEY_DECIMALS = 2;
export const RATE_DECIMALS = 4;

// big.js rounds a quotient to DP places; a constructor with DP = 2 rounds once.
const MoneyBig = Big();
MoneyBig.DP = MONEY_DECIMALS;

export function roundMoney(value: Big.BigSource): number {
  return new Big(value).round(MONEY_DECIMALS, Big.roundHalfUp).toNumber();
}

export function roundRate(value: Big.BigSource): number {
  return new Big(value).round(RATE_DECIMALS, Big.roundHalfUp).toNumber();
}

export function convertToBs(amount: number, rate: number): number {
  return roundMoney(new Big(amount).times(rate));
}

export function convertFromBs(amountBs: number, rate: number): number {
  return new MoneyBig(amountBs).div(rate).toNumber();
}

export function sumMoney(amounts: number[]): number {
  return roundMoney(
    amounts.reduce((total, amount) => total.plus(amount), new Big(0)),
  );
}

export function subtractMoney(minuend: number, subtrahend: number): number {
  return roundMoney(new Big(minuend).minus(subtrahend));
}

/** Returns (value - baseline) / baseline as a percentage with 2 decimals. */
export function getPercentChange(baseline: number, value: number): number {
  return new MoneyBig(value)
    .minus(baseline)
    .times(100)
    .div(baseline)
    .toNumber();
}
