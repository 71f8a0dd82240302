import Big from 'big.js';

export type TriggerValues = { upperValue: number; lowerValue: number };

/**
 * Solves |value − baseline| / baseline × 100 ≥ thresholdPct for `value`. The
 * bounds are rounded away from `baseline`, so for a value with `decimalCount`
 * decimals the formula holds exactly when value ≥ upperValue or ≤ lowerValue.
 */
export function getTriggerValues(
  baseline: number,
  thresholdPct: number,
  decimalCount: number,
): TriggerValues {
  const distance = new Big(baseline).times(thresholdPct).div(100);
  return {
    upperValue: new Big(baseline)
      .plus(distance)
      .round(decimalCount, Big.roundUp)
      .toNumber(),
    lowerValue: new Big(baseline)
      .minus(distance)
      .round(decimalCount, Big.roundDown)
      .toNumber(),
  };
}
