import fc from 'fast-check';
import { parseAmount, parseCustomRate } from '../input/parseNumber';
import {
  formatBs,
  formatCompactMoney,
  formatMoney,
  formatPercent,
  formatRate,
  formatSignedMoney,
  formatUngroupedDecimal,
} from './formatNumber';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 5000 };
const amounts = fc.oneof(
  fc.integer({ min: 1, max: 1_000_000_000 }).map(cents => cents / 100),
  fc.integer({ min: 1, max: 20_000 }),
);

test.each([
  [3650, '3.650,00 Bs'],
  [0.5, '0,50 Bs'],
  [999.995, '1.000,00 Bs'],
  [9507704000, '9.507.704.000,00 Bs'],
])('formatBs prints %d as %s', (amountBs, expected) => {
  expect(formatBs(amountBs)).toBe(expected);
});

test.each([
  [36.5, '36,50'],
  [950.7704, '950,7704'],
  [842.315, '842,3150'],
  [1050, '1.050,00'],
])('formatRate prints %d as %s', (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test.each([
  [359.46, '+359,46 Bs'],
  [-1359.46, '-1.359,46 Bs'],
  [0, '0,00 Bs'],
])('formatSignedMoney prints %d as %s', (amount, expected) => {
  expect(formatSignedMoney(amount, 'VES')).toBe(expected);
});

test.each([
  ['en', '9.59%'],
  ['es', '9,59%'],
])('formatPercent in %s prints %s', (language, expected) => {
  expect(formatPercent(9.59, language)).toBe(expected);
});

test.each([
  ['formatBs', formatBs],
  ['formatMoney', amount => formatMoney(amount, 'USDT')],
  ['formatCompactMoney', amount => formatCompactMoney(amount, 'EUR')],
  ['formatUngroupedDecimal', formatUngroupedDecimal],
])('parseAmount inverts %s', (_, formatValue) => {
  fc.assert(
    fc.property(amounts, amount => {
      expect(parseAmount(formatValue(amount))).toEqual({
        ok: true,
        value: amount,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseCustomRate inverts formatRate', () => {
  const rates = fc
    .integer({ min: 1, max: 2_000_000_000 })
    .map(units => units / 10_000);
  fc.assert(
    fc.property(rates, rate => {
      expect(parseCustomRate(formatRate(rate))).toEqual({
        ok: true,
        value: rate,
      });
    }),
    PROPERTY_OPTIONS,
  );
});
