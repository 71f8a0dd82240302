import fc from 'fast-check';
import { getTriggerValues } from './triggerValues';

test.each([
  [36.5, 1, 4, 36.865, 36.135],
  [950.7704, 1, 4, 960.2782, 941.2626],
  [950.7704, 1, 2, 960.28, 941.26],
  [1117.28, 20, 4, 1340.736, 893.824],
])(
  'baseline %d at %d%% with %d decimals triggers at %d and %d',
  (baseline, thresholdPct, decimalCount, upperValue, lowerValue) => {
    expect(getTriggerValues(baseline, thresholdPct, decimalCount)).toEqual({
      upperValue,
      lowerValue,
    });
  },
);

test('each trigger value is the nearest value that satisfies the formula', () => {
  // Rates are integers in units of 0.0001 Bs; thresholds in units of 0.1%.
  const rateUnits = fc.integer({ min: 10_000, max: 1_000_000_000 });
  const thresholdUnits = fc.integer({ min: 5, max: 200 });

  fc.assert(
    fc.property(rateUnits, thresholdUnits, (baseline, threshold) => {
      const isTriggered = value =>
        Math.abs(value - baseline) * 1000 >= threshold * baseline;
      const triggers = getTriggerValues(baseline / 10_000, threshold / 10, 4);
      const upper = Math.round(triggers.upperValue * 10_000);
      const lower = Math.round(triggers.lowerValue * 10_000);

      expect([lower, lower + 1, upper - 1, upper].map(isTriggered)).toEqual([
        true,
        false,
        false,
        true,
      ]);
    }),
    { seed: 6, numRuns: 2000 },
  );
});
