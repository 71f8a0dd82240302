import { stepThreshold } from './alertSetting';

test.each([
  [1, 1, 1.5],
  [1, -1, 0.5],
  [4.5, 1, 5],
  [5, 1, 6],
  [6, -1, 5],
  [5, -1, 4.5],
  [0.5, -1, 0.5],
  [20, 1, 20],
])('stepThreshold(%d, %d) is %d', (thresholdPct, direction, expected) => {
  expect(stepThreshold(thresholdPct, direction)).toBe(expected);
});
