import {
  buildRates,
  buildRequest,
} from '../../../tests/fixtures/requestFixtures';
import { createCurrentQuote, isQuoteOutdated, isSamePrice } from './quote';

const now = new Date('2027-01-14T14:00:00.000Z');
const rates = buildRates({ BCV_USD: 950.7704, BCV_EUR: 1009.7182 });

test('a quote freezes the 4-decimal rate, its value date and the Bs amount', () => {
  const price = { amount: 500, currency: 'USD', rateType: 'BCV' };
  expect(createCurrentQuote(price, rates, now)).toEqual({
    ...price,
    rateUsed: 950.7704,
    rateValueDate: '2027-01-14',
    amountBs: 475385.2,
    quotedAt: '2027-01-14T14:00:00.000Z',
  });
});

test('EUR at BCV uses the euro rate', () => {
  const price = { amount: 50, currency: 'EUR', rateType: 'BCV' };
  expect(createCurrentQuote(price, rates, now).amountBs).toBe(50485.91);
});

test('there is no quote without the rate', () => {
  const price = { amount: 20, currency: 'USDT', rateType: 'P2P' };
  expect(createCurrentQuote(price, rates, now)).toBeNull();
});

test.each([
  [{ amount: 21 }, false],
  [{ currency: 'USDT' }, false],
  [{ rateType: 'AVG' }, false],
  [{ clientLabel: 'Ana', clientPhone: null, concept: '' }, true],
])('isSamePrice after changing %j', (change, expected) => {
  expect(isSamePrice(buildRequest(), buildRequest(change))).toBe(expected);
});

test.each([
  ['quoted exactly a day ago', { quotedAt: '2027-01-13T14:00:00.000Z' }, false],
  ['quoted over a day ago', { quotedAt: '2027-01-13T13:59:59.999Z' }, true],
  ['created long ago and requoted now', { quotedAt: now.toISOString() }, false],
  ['paid', { paidAt: '2027-01-12T14:00:00.000Z' }, false],
])('isQuoteOutdated for a request %s', (_, overrides, expected) => {
  expect(isQuoteOutdated(buildRequest(overrides), now)).toBe(expected);
});
