import { getPercentChange, roundRate } from '../money/arithmetic';
import { getAverageValue } from '../rates/currentRates';
import type {
  ClosesBySource,
  CurrentRates,
  RateKey,
  RateSource,
} from '../rates/rateTypes';
import { countDaysBetween } from '../time/caracasTime';

export type RatePoint = { day: string; value: number };

export type SeriesStatistics = {
  minValue: number;
  maxValue: number;
  /** Null for a series of one point. */
  changePct: number | null;
};

/** Holidays put BCV value dates up to five days apart; more than this is missing data. */
export const MAX_CLOSE_INTERVAL_DAYS = 7;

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
  const getSourceSeries = (source: RateSource): RatePoint[] => {
    const rate = rates[source];
    if (rate === null) {
      return [];
    }
    return Object.entries({ ...closes[source], [rate.valueDate]: rate.value })
      .filter(([day]) => day >= startDay && day <= rate.valueDate)
      .map(([day, valueBs]) => ({ day, value: roundRate(valueBs) }))
      .sort((first, second) => (first.day < second.day ? -1 : 1));
  };
  return rateKey === 'AVG'
    ? getAverageSeries(getSourceSeries('BCV_USD'), getSourceSeries('P2P_USDT'))
    : getSourceSeries(rateKey);
}

export function areConsecutiveCloses(
  firstDay: string,
  secondDay: string,
): boolean {
  return (
    Math.abs(countDaysBetween(firstDay, secondDay)) <= MAX_CLOSE_INTERVAL_DAYS
  );
}

/** Returns the change at `index` since the previous close, or null if that close is missing. */
export function getDailyChangePct(
  series: RatePoint[],
  index: number,
): number | null {
  const point = series[index];
  const previousPoint = series[index - 1];
  return point &&
    previousPoint &&
    areConsecutiveCloses(previousPoint.day, point.day)
    ? getPercentChange(previousPoint.value, point.value)
    : null;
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
    minValue: Math.min(...values),
    maxValue: Math.max(...values),
    changePct:
      series.length > 1
        ? getPercentChange(firstPoint.value, lastPoint.value)
        : null,
  };
}

/** Pairs each P2P close with the BCV rate that applied on its day. */
function getAverageSeries(
  bcvSeries: RatePoint[],
  p2pSeries: RatePoint[],
): RatePoint[] {
  return p2pSeries.flatMap(({ day, value }) => {
    const bcvPoint =
      bcvSeries.find(point => point.day >= day) ??
      bcvSeries[bcvSeries.length - 1];
    return bcvPoint && areConsecutiveCloses(day, bcvPoint.day)
      ? [{ day, value: getAverageValue(bcvPoint.value, value) }]
      : [];
  });
}
