import { getCurrentRates, getRateGap } from './currentRates';

const NOW = new Date('2027-01-14T16:00:00.000Z');

function createSnapshot(source, valueBs, overrides = {}) {
  return {
    source,
    valueBs,
    valueDate: '2027-01-14',
    fetchedAt: NOW.toISOString(),
    ...overrides,
  };
}

test('a rate is the published value rounded to 4 decimals', () => {
  expect(
    getCurrentRates([createSnapshot('BCV_EUR', 1009.7181648)], NOW).BCV_EUR
      .value,
  ).toBe(1009.7182);
});

test('the average is the midpoint of BCV_USD and P2P_USDT', () => {
  const snapshots = [
    createSnapshot('BCV_USD', 36.5),
    createSnapshot('P2P_USDT', 40),
  ];
  expect(getCurrentRates(snapshots, NOW).AVG.value).toBe(38.25);
});

test('the average is absent without P2P_USDT', () => {
  expect(
    getCurrentRates([createSnapshot('BCV_USD', 36.5)], NOW).AVG,
  ).toBeNull();
});

test('the average is as old and as stale as its older input', () => {
  const fetchedAt = '2027-01-13T13:15:00.000Z';
  const snapshots = [
    createSnapshot('BCV_USD', 36.5),
    createSnapshot('P2P_USDT', 40, { fetchedAt }),
  ];
  expect(getCurrentRates(snapshots, NOW).AVG).toMatchObject({
    fetchedAt,
    isStale: true,
  });
});

test.each([
  ['2027-01-13T16:00:00.000Z', false],
  ['2027-01-13T15:59:59.000Z', true],
])('a P2P rate fetched at %s has isStale %s', (fetchedAt, expected) => {
  const snapshot = createSnapshot('P2P_USDT', 40, {
    fetchedAt,
    valueDate: '2027-01-13',
  });
  expect(getCurrentRates([snapshot], NOW).P2P_USDT.isStale).toBe(expected);
});

test('a BCV rate with a past value date is stale', () => {
  const snapshot = createSnapshot('BCV_USD', 36.5, { valueDate: '2027-01-13' });
  expect(getCurrentRates([snapshot], NOW).BCV_USD.isStale).toBe(true);
});

test('the gap is relative to BCV', () => {
  expect(getRateGap(36.5, 40)).toEqual({ gapBs: 3.5, gapPct: 9.59 });
});
