import { getPercentChange, roundRate } from '../money/arithmetic';
import { getAverageValue } from '../rates/currentRates';
import type {
  ClosesBySource,
  CurrentRates,
  DailyCloses,
  Rate,
  RateKey,
  RateSource,
} from '../rates/rateTypes';
import { addDays, countDaysBetween } from '../time/caracasTime';

type DatedValue = { day: string; value: number };

export type RatePoint = DatedValue & {
  /** The preceding close, or null after a gap in the data. */
  previousValue: number | null;
};

export type SeriesStatistics = {
  firstPoint: RatePoint;
  lastPoint: RatePoint;
  minValue: number;
  maxValue: number;
  /** Null for a series of one point. */
  changePct: number | null;
};

/** Holidays put BCV value dates up to five days apart; more than this is missing data. */
const MAX_CLOSE_INTERVAL_DAYS = 7;

/**
 * Returns the closes of `rateKey` from `startDay`, ascending. The series ends
 * with the effective rate, so a rate published for a later day is excluded.
 */
export function getRateSeries(
  rateKey: RateKey,
  closes: ClosesBySource,
  rates: CurrentRates,
  startDay: string,
): RatePoint[] {
  const lookbackDay = addDays(startDay, -MAX_CLOSE_INTERVAL_DAYS);
  const listValues = (source: RateSource): DatedValue[] =>
    listAppliedValues(closes[source], rates[source], lookbackDay);
  const values =
    rateKey === 'AVG'
      ? listAverageValues(listValues('BCV_USD'), listValues('P2P_USDT'))
      : listValues(rateKey);
  return values
    .map(({ day, value }, index) => {
      const previous = values[index - 1];
      const hasPrevious = previous && areConsecutiveCloses(previous.day, day);
      return { day, value, previousValue: hasPrevious ? previous.value : null };
    })
    .filter(({ day }) => day >= startDay);
}

export function areConsecutiveCloses(
  firstDay: string,
  secondDay: string,
): boolean {
  return (
    Math.abs(countDaysBetween(firstDay, secondDay)) <= MAX_CLOSE_INTERVAL_DAYS
  );
}

export function getDailyChangePct({
  value,
  previousValue,
}: RatePoint): number | null {
  return previousValue === null ? null : getPercentChange(previousValue, value);
}

export function getSeriesStatistics(
  series: RatePoint[],
): SeriesStatistics | null {
  const firstPoint = series[0];
  const lastPoint = series[series.length - 1];
  if (!firstPoint || !lastPoint) {
    return null;
  }
  const values = series.map(({ value }) => value);
  return {
    firstPoint,
    lastPoint,
    minValue: Math.min(...values),
    maxValue: Math.max(...values),
    changePct:
      series.length > 1
        ? getPercentChange(firstPoint.value, lastPoint.value)
        : null,
  };
}

function listAppliedValues(
  closes: DailyCloses,
  effectiveRate: Rate | null,
  startDay: string,
): DatedValue[] {
  if (effectiveRate === null) {
    return [];
  }
  const { valueDate, value } = effectiveRate;
  return Object.entries({ ...closes, [valueDate]: value })
    .filter(([day]) => day >= startDay && day <= valueDate)
    .map(([day, valueBs]) => ({ day, value: roundRate(valueBs) }))
    .sort((first, second) => (first.day < second.day ? -1 : 1));
}

/** Pairs each P2P close with the BCV rate that applied on its day. */
function listAverageValues(
  bcvValues: DatedValue[],
  p2pValues: DatedValue[],
): DatedValue[] {
  return p2pValues.flatMap(({ day, value }) => {
    const bcvValue =
      bcvValues.find(candidate => candidate.day >= day) ??
      bcvValues[bcvValues.length - 1];
    return bcvValue && areConsecutiveCloses(day, bcvValue.day)
      ? [{ day, value: getAverageValue(bcvValue.value, value) }]
      : [];
  });
}
