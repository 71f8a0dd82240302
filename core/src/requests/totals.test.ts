import {
  buildPayment,
  buildRates,
  buildRequest,
} from '../../../tests/fixtures/requestFixtures';
import { getMonthCollectedTotal, getOwedTotal, getRevaluation } from './totals';

const now = new Date('2027-01-14T14:00:00.000Z');
const rates = buildRates({ BCV_USD: 1000, BCV_EUR: 1100, P2P_USDT: 1200 });
const JANUARY = '2027-01-12T14:00:00.000Z';
const DECEMBER = '2026-12-20T14:00:00.000Z';

describe('getOwedTotal', () => {
  test('sums the frozen balances, not today’s values', () => {
    const requests = [
      buildRequest(),
      buildRequest({ payments: [buildPayment()] }),
    ];
    expect(getOwedTotal(requests, rates)).toEqual({
      amountBs: 28030.82,
      amountUsd: 29.48,
      isApproximate: false,
    });
  });

  test('excludes paid requests', () => {
    const requests = [buildRequest({ currency: 'EUR', paidAt: JANUARY })];
    expect(getOwedTotal(requests, rates)).toEqual({
      amountBs: 0,
      amountUsd: 0,
      isApproximate: false,
    });
  });

  test.each([
    ['USDT', 20],
    ['EUR', 22],
  ])('counts 20 %s as approximately %d USD', (currency, amountUsd) => {
    expect(getOwedTotal([buildRequest({ currency })], rates)).toMatchObject({
      amountUsd,
      isApproximate: true,
    });
  });

  test('has no USD total for EUR without the BCV rates', () => {
    const requests = [buildRequest({ currency: 'EUR' })];
    expect(getOwedTotal(requests, buildRates({})).amountUsd).toBeNull();
  });

  test('has no float drift over 500 requests', () => {
    const requests = Array(500).fill(
      buildRequest({ amount: 0.1, rateUsed: 1 }),
    );
    expect(getOwedTotal(requests, rates)).toMatchObject({
      amountBs: 50,
      amountUsd: 50,
    });
  });
});

describe('getRevaluation', () => {
  test('prices each request at the current value of its own rate type', () => {
    const requests = [
      buildRequest(),
      buildRequest({ amount: 10, rateType: 'P2P', rateUsed: 1100 }),
    ];
    expect(getRevaluation(requests, rates)).toEqual({
      amountBs: 32000,
      differenceBs: 1984.59,
    });
  });

  test('revalues only the balance', () => {
    const requests = [buildRequest({ payments: [buildPayment()] })];
    expect(getRevaluation(requests, rates)).toEqual({
      amountBs: 9482.21,
      differenceBs: 466.8,
    });
  });

  test('is negative after the rate falls', () => {
    const requests = [buildRequest({ rateUsed: 1010 })];
    expect(getRevaluation(requests, rates).differenceBs).toBe(-200);
  });

  test('is null when one request has no current rate', () => {
    const requests = [buildRequest(), buildRequest({ rateType: 'AVG' })];
    expect(getRevaluation(requests, rates)).toBeNull();
  });
});

describe('getMonthCollectedTotal', () => {
  const getCollected = overrides =>
    getMonthCollectedTotal([buildRequest(overrides)], rates, now);

  test('counts a request paid this month once, partial payments included', () => {
    expect(
      getCollected({ paidAt: JANUARY, payments: [buildPayment()] }),
    ).toMatchObject({ amountBs: 19015.41, amountUsd: 20 });
  });

  test('counts this month’s partial payment of a pending request', () => {
    expect(getCollected({ payments: [buildPayment()] })).toMatchObject({
      amountBs: 10000,
      amountUsd: 10.52,
    });
  });

  test('excludes last month’s partial payment of a request paid this month', () => {
    const payments = [buildPayment({ paidAt: DECEMBER })];
    expect(getCollected({ paidAt: JANUARY, payments })).toMatchObject({
      amountBs: 9015.41,
      amountUsd: 9.48,
    });
  });

  test('counts the Bs received, not their value after a requote', () => {
    expect(
      getCollected({
        rateUsed: 1000,
        paidAt: JANUARY,
        payments: [buildPayment()],
      }),
    ).toMatchObject({ amountBs: 19482.21, amountUsd: 20 });
  });

  test.each([
    ['2027-01-01T03:59:59.999Z', 0],
    ['2027-01-01T04:00:00.000Z', 20],
  ])(
    'starts the month in Caracas: paid at %s counts %d USD',
    (paidAt, expected) => {
      expect(getCollected({ paidAt }).amountUsd).toBe(expected);
    },
  );
});
