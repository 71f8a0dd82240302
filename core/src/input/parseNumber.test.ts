import {
  hasGroupingSeparator,
  parseAmount,
  parseCustomRate,
} from './parseNumber';

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['12.50', 12.5],
  ['12,', 12],
  [',5', 0.5],
  ['007', 7],
  ['1.500', 1500],
  ['1.500,', 1500],
  ['1.500.', 1500],
  ['1.234,56', 1234.56],
  ['1,234.56', 1234.56],
  ['1 234,56', 1234.56],
  ['1\u00A0234,56', 1234.56],
  ['1,234,567', 1234567],
  ['10.000.000', 10000000],
  ['Bs. 19.015,41', 19015.41],
  ['Bs.19.015,41', 19015.41],
  ['Bs.S 50', 50],
  ['19.015,41 Bs', 19015.41],
  ['19.015,41 Bs.', 19015.41],
  ['$20', 20],
  ['20$', 20],
  ['20 USD', 20],
  ['20 usdt', 20],
  ['US$ 20', 20],
  ['€20', 20],
  ['REF 20', 20],
  [' 20\n', 20],
  ['\u200E20', 20],
])('parseAmount reads %j as %d', (text, expected) => {
  expect(parseAmount(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['', 'amount_required'],
  ['Bs', 'amount_required'],
  ['1,500', 'amount_too_many_decimals'],
  ['0.005', 'amount_too_many_decimals'],
  ['1234.567', 'amount_too_many_decimals'],
  ['0', 'amount_not_positive'],
  ['0,00', 'amount_not_positive'],
  ['-5', 'amount_not_positive'],
  ['1e3', 'amount_invalid'],
  ['abc', 'amount_invalid'],
  ['20k', 'amount_invalid'],
  ['1,2,3', 'separators_misplaced'],
  ['1.500.50', 'separators_misplaced'],
  ['12 50', 'separators_misplaced'],
  ['10.000.000,01', 'amount_above_maximum'],
])('parseAmount rejects %j with %s', (text, errorCode) => {
  expect(parseAmount(text)).toEqual({ ok: false, errorCode });
});

test('parseAmount rejects a pasted document', () => {
  expect(parseAmount('1'.repeat(1_000_000))).toEqual({
    ok: false,
    errorCode: 'amount_invalid',
  });
});

test.each([
  ['950,7704', 950.7704],
  ['950.7704', 950.7704],
  ['36,505', 36.505],
  ['1.050', 1050],
  ['1.009,7182', 1009.7182],
  ['1.000.000', 1000000],
])('parseCustomRate reads %j as %d', (text, expected) => {
  expect(parseCustomRate(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['950.770', 'rate_ambiguous'],
  ['36.505', 'rate_ambiguous'],
  ['Bs 950.770', 'rate_ambiguous'],
  ['950,77041', 'rate_too_many_decimals'],
  ['0', 'rate_not_positive'],
  ['1.000.000,01', 'rate_above_maximum'],
])('parseCustomRate rejects %j with %s', (text, errorCode) => {
  expect(parseCustomRate(text)).toEqual({ ok: false, errorCode });
});

test.each([
  ['1.500', true],
  ['1 500', true],
  ['Bs 1,234.56', true],
  ['1500', false],
  ['1.50', false],
])('hasGroupingSeparator(%j) is %s', (text, expected) => {
  expect(hasGroupingSeparator(text)).toBe(expected);
});
