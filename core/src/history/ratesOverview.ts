import { getNextRate, getRateGap, type RateGap } from '../rates/currentRates';
import type {
  CurrentRates,
  Rate,
  RateKey,
  RateSummary,
} from '../rates/rateTypes';
import { getCaracasDay } from '../time/caracasTime';
import { getRangeStartDay } from './historyRange';
import { getDailyChangePct, getRateSeries, type RatePoint } from './rateSeries';

export type RateOverview = {
  rate: Rate;
  /** A published BCV rate that does not apply yet. */
  nextRate: Rate | null;
  /** The closes of the last 30 days. */
  series: RatePoint[];
  changePct: number | null;
};

export type RatesOverview = {
  overviewByKey: Record<RateKey, RateOverview | null>;
  gap: RateGap | null;
};

/** Derives what the Rates screen shows from the summary alone. */
export function getRatesOverview(
  { snapshots, closes }: RateSummary,
  rates: CurrentRates,
  now: Date,
): RatesOverview {
  const startDay = getRangeStartDay('30D', getCaracasDay(now));
  const getOverview = (rateKey: RateKey): RateOverview | null => {
    const rate = rates[rateKey];
    const isBcvRate = rateKey === 'BCV_USD' || rateKey === 'BCV_EUR';
    const series = getRateSeries(rateKey, closes, rates, startDay);
    const lastPoint = series[series.length - 1];
    return (
      rate && {
        rate,
        nextRate: isBcvRate ? getNextRate(snapshots, rateKey, now) : null,
        series,
        // The average's series ends early when BCV has been missing for a week.
        changePct:
          lastPoint?.value === rate.value ? getDailyChangePct(lastPoint) : null,
      }
    );
  };
  const { BCV_USD: bcvRate, P2P_USDT: p2pRate } = rates;
  return {
    overviewByKey: {
      BCV_USD: getOverview('BCV_USD'),
      BCV_EUR: getOverview('BCV_EUR'),
      P2P_USDT: getOverview('P2P_USDT'),
      AVG: getOverview('AVG'),
    },
    gap: bcvRate && p2pRate && getRateGap(bcvRate.value, p2pRate.value),
  };
}
