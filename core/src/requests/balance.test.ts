import fc from 'fast-check';
import {
  buildPayment,
  buildRequest,
} from '../../../tests/fixtures/requestFixtures';
import { sumMoney } from '../money';
import { getBalance, isBelowPayments, isCollectible } from './balance';

test('the balance without payments is the quote', () => {
  expect(getBalance(buildRequest())).toEqual({
    amountBs: 19015.41,
    amount: 20,
  });
});

test('a payment reduces the balance in both currencies', () => {
  const request = buildRequest({ payments: [buildPayment()] });
  expect(getBalance(request)).toEqual({ amountBs: 9015.41, amount: 9.48 });
});

test('a requote revalues earlier payments at the new rate', () => {
  const request = buildRequest({ rateUsed: 1000, payments: [buildPayment()] });
  expect(getBalance(request)).toEqual({ amountBs: 9482.21, amount: 9.48 });
});

test('each payment is revalued from its own rate', () => {
  const payments = [
    buildPayment({ amountBs: 4000, rateUsed: 800 }),
    buildPayment({ amountBs: 4500, rateUsed: 900 }),
  ];
  const request = buildRequest({ rateUsed: 1000, payments });
  expect(getBalance(request)).toEqual({ amountBs: 10000, amount: 10 });
});

test('payments above the quote leave a balance of zero', () => {
  const request = buildRequest({ payments: [buildPayment(), buildPayment()] });
  expect(getBalance(request)).toEqual({ amountBs: 0, amount: 0 });
});

test('the balance and the payments add up to the quote', () => {
  const centimos = fc.array(fc.integer({ min: 1, max: 95_000 }), {
    maxLength: 20,
  });
  fc.assert(
    fc.property(centimos, amounts => {
      const amountsBs = amounts.map(amount => amount / 100);
      const payments = amountsBs.map(amountBs => buildPayment({ amountBs }));
      const { amountBs } = getBalance(buildRequest({ payments }));
      expect(sumMoney([amountBs, ...amountsBs])).toBe(19015.41);
    }),
    { seed: 1 },
  );
});

test.each([
  ['pending', {}, true],
  ['paid', { paidAt: '2027-01-12T14:00:00.000Z' }, false],
  ['covered', { payments: [buildPayment({ amountBs: 19015.41 })] }, false],
])('isCollectible for a %s request', (_, overrides, expected) => {
  expect(isCollectible(buildRequest(overrides))).toBe(expected);
});

test.each([
  [9.99, true],
  [10, false],
])(
  'isBelowPayments for %d USD after 10 USD paid at another rate',
  (amount, expected) => {
    const payments = [buildPayment({ amountBs: 9000, rateUsed: 900 })];
    const quote = buildRequest({ amount, rateUsed: 1000 });
    expect(isBelowPayments(quote, payments)).toBe(expected);
  },
);
