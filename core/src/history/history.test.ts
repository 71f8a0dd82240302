import { createEmptyCloses, getCurrentRates } from '../rates';
import { getRangeStartDay, listRangeYears } from './historyRange';
import {
  getDailyChangePct,
  getRateSeries,
  getSeriesStatistics,
} from './rateSeries';

const FRIDAY_EVENING = '2026-12-18T23:00:00Z';
const SUNDAY_NOON = '2026-12-20T16:00:00Z';
const BCV_CLOSES = { '2026-12-17': 938, '2026-12-18': 940, '2026-12-21': 948 };

/** Returns the series with a snapshot for every close. */
function getSeries(rateKey, partialCloses, now, startDay = '2026-01-01') {
  const closes = { ...createEmptyCloses(), ...partialCloses };
  const snapshots = Object.entries(closes).flatMap(([source, dailyCloses]) =>
    Object.entries(dailyCloses).map(([valueDate, valueBs]) => ({
      source,
      valueDate,
      valueBs,
      fetchedAt: now,
    })),
  );
  const rates = getCurrentRates(snapshots, new Date(now));
  return getRateSeries(rateKey, closes, rates, startDay);
}

function getSeriesValues(...args) {
  return Object.fromEntries(
    getSeries(...args).map(({ day, value }) => [day, value]),
  );
}

const toSeries = values =>
  Object.entries(values).map(([day, value]) => ({ day, value }));

describe('getRateSeries', () => {
  test('excludes a close that does not apply yet', () => {
    expect(
      getSeriesValues('BCV_USD', { BCV_USD: BCV_CLOSES }, FRIDAY_EVENING),
    ).toEqual({ '2026-12-17': 938, '2026-12-18': 940 });
  });

  test("ends with Monday's close during the weekend", () => {
    expect(
      getSeriesValues('BCV_USD', { BCV_USD: BCV_CLOSES }, SUNDAY_NOON),
    ).toEqual(BCV_CLOSES);
  });

  test('excludes closes before startDay', () => {
    const closes = { BCV_USD: BCV_CLOSES };

    expect(
      getSeriesValues('BCV_USD', closes, FRIDAY_EVENING, '2026-12-18'),
    ).toEqual({ '2026-12-18': 940 });
  });

  test("averages a Saturday with Monday's BCV rate", () => {
    const closes = {
      BCV_USD: BCV_CLOSES,
      P2P_USDT: { '2026-12-18': 1100, '2026-12-19': 1100 },
    };

    expect(getSeriesValues('AVG', closes, SUNDAY_NOON)).toEqual({
      '2026-12-18': 1020,
      '2026-12-19': 1024,
    });
  });

  test('has no average for a day without a BCV rate', () => {
    const closes = {
      BCV_USD: BCV_CLOSES,
      P2P_USDT: { '2026-10-01': 1000, '2026-12-18': 1100 },
    };

    expect(getSeriesValues('AVG', closes, FRIDAY_EVENING)).toEqual({
      '2026-12-18': 1020,
    });
  });

  test('is empty for a rate that was never fetched', () => {
    expect(getSeriesValues('BCV_EUR', {}, FRIDAY_EVENING)).toEqual({});
  });
});

test.each([
  [{ '2026-12-13': 1000, '2026-12-18': 1004.15 }, 0.42],
  [{ '2026-12-01': 1000, '2026-12-18': 1004.15 }, null],
  [{ '2026-12-18': 1004.15 }, null],
])(
  'the daily change on the first day of a range over %j is %p',
  (closes, expected) => {
    const [point] = getSeries(
      'BCV_USD',
      { BCV_USD: closes },
      FRIDAY_EVENING,
      '2026-12-18',
    );

    expect(getDailyChangePct(point)).toBe(expected);
  },
);

test.each([
  [
    { '2026-12-16': 100, '2026-12-17': 120, '2026-12-18': 90 },
    { minValue: 90, maxValue: 120, changePct: -10 },
  ],
  [{ '2026-12-18': 90 }, { minValue: 90, maxValue: 90, changePct: null }],
])('the statistics of %j are %j', (values, expected) => {
  expect(getSeriesStatistics(toSeries(values))).toMatchObject(expected);
});

test('an empty series has no statistics', () => {
  expect(getSeriesStatistics([])).toBeNull();
});

test('a range includes today', () => {
  expect(getRangeStartDay('30D', '2027-01-14')).toBe('2026-12-16');
});

test.each([
  ['7D', '2027-01-03', []],
  ['30D', '2027-01-14', []],
  ['90D', '2027-01-30', ['2026']],
  ['90D', '2027-01-31', ['2026', '2027']],
  ['90D', '2027-07-01', ['2027']],
  ['1Y', '2027-07-01', ['2026', '2027']],
])('%s on %s needs the years %j', (range, today, expected) => {
  expect(listRangeYears(range, today)).toEqual(expected);
});
