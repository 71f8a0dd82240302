import {
  buildPayment,
  buildRequest,
} from '../../../tests/fixtures/requestFixtures';
import {
  coversBalance,
  createPaymentFormSchema,
  parsePaymentBs,
} from './partialPayment';

// The balance is 9.015,41 Bs, or 9,48 USD.
const request = buildRequest({ payments: [buildPayment()] });

test.each([
  ['5.000', 'VES', 5000],
  ['Bs. 9.015,41', 'VES', 9015.41],
  ['5', 'USD', 4753.85],
  ['9,48', 'VES', 9.48],
])('%s typed in %s is %d Bs', (text, currency, value) => {
  expect(parsePaymentBs(text, currency, request)).toEqual({ ok: true, value });
});

test('the displayed foreign balance pays the exact Bs balance', () => {
  expect(parsePaymentBs('9,48', 'USD', request).value).toBe(9015.41);
});

test.each([
  ['9.015,42', 'VES', 'payment_above_balance'],
  ['9,49', 'USD', 'payment_above_balance'],
  ['0', 'VES', 'amount_not_positive'],
])('%s typed in %s is %s', (text, currency, errorCode) => {
  expect(parsePaymentBs(text, currency, request)).toEqual({
    ok: false,
    errorCode,
  });
});

test.each([
  [9015.4, false],
  [9015.41, true],
])('coversBalance for %d Bs', (amountBs, expected) => {
  expect(coversBalance(request, amountBs)).toBe(expected);
});

test('the form converts an amount typed in the request’s currency', () => {
  const input = { currency: 'USD', amountBs: '5', reference: '' };
  expect(createPaymentFormSchema(request).validate(input).value.amountBs).toBe(
    4753.85,
  );
});

describe('the bank reference', () => {
  const validateReference = reference =>
    createPaymentFormSchema(request).validate({
      currency: 'VES',
      amountBs: '100',
      reference,
    });

  test('is null when blank', () => {
    expect(validateReference(' ').value.reference).toBeNull();
  });

  test('keeps leading zeros', () => {
    expect(validateReference(' 004512\n').value.reference).toBe('004512');
  });

  test('is refused past 30 characters', () => {
    expect(validateReference('1'.repeat(31)).error.message).toBe(
      'reference_too_long',
    );
  });
});
