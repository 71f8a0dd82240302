import { getPairedRateType, getRateKey } from './ratePairing';

test.each([
  ['USD', 'BCV', 'BCV_USD'],
  ['USD', 'P2P', 'P2P_USDT'],
  ['USD', 'AVG', 'AVG'],
  ['EUR', 'BCV', 'BCV_EUR'],
  ['EUR', 'P2P', null],
  ['EUR', 'AVG', 'AVG'],
  ['USDT', 'BCV', 'BCV_USD'],
  ['USDT', 'P2P', 'P2P_USDT'],
  ['USDT', 'AVG', 'AVG'],
])('%s at %s uses %s', (currency, rateType, expected) => {
  expect(getRateKey(currency, rateType)).toBe(expected);
});

test.each([
  ['USD', 'AVG'],
  ['EUR', 'BCV'],
  ['USDT', 'P2P'],
])('with default rate AVG, choosing %s selects %s', (currency, expected) => {
  expect(getPairedRateType(currency, 'AVG')).toBe(expected);
});
