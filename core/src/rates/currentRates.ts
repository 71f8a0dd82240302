import Big from 'big.js';
import {
  getPercentChange,
  roundRate,
  subtractMoney,
} from '../money/arithmetic';
import { DAY_MS, getCaracasDay } from '../time/caracasTime';
import type { CurrentRates, Rate, RateSnapshot, RateSource } from './rateTypes';
import { selectEffectiveSnapshot, selectNextSnapshot } from './selectSnapshot';

export type RateGap = { gapBs: number; gapPct: number };

export function getCurrentRates(
  snapshots: RateSnapshot[],
  now: Date,
): CurrentRates {
  const getEffectiveRate = (source: RateSource): Rate | null =>
    toRate(
      selectEffectiveSnapshot(filterBySource(snapshots, source), now),
      now,
    );
  const bcvRate = getEffectiveRate('BCV_USD');
  const p2pRate = getEffectiveRate('P2P_USDT');
  return {
    BCV_USD: bcvRate,
    BCV_EUR: getEffectiveRate('BCV_EUR'),
    P2P_USDT: p2pRate,
    AVG: bcvRate && p2pRate ? createAverageRate(bcvRate, p2pRate) : null,
  };
}

/** Returns the rate that `source` has published but that does not apply yet. */
export function getNextRate(
  snapshots: RateSnapshot[],
  source: RateSource,
  now: Date,
): Rate | null {
  return toRate(
    selectNextSnapshot(filterBySource(snapshots, source), now),
    now,
  );
}

export function getAverageValue(bcvValue: number, p2pValue: number): number {
  return roundRate(new Big(bcvValue).plus(p2pValue).div(2));
}

export function getRateGap(bcvValue: number, p2pValue: number): RateGap {
  return {
    gapBs: subtractMoney(p2pValue, bcvValue),
    gapPct: getPercentChange(bcvValue, p2pValue),
  };
}

function filterBySource(
  snapshots: RateSnapshot[],
  source: RateSource,
): RateSnapshot[] {
  return snapshots.filter(snapshot => snapshot.source === source);
}

function toRate(snapshot: RateSnapshot | null, now: Date): Rate | null {
  if (snapshot === null) {
    return null;
  }
  const { source, valueBs, valueDate, fetchedAt } = snapshot;
  const isUnconfirmed = now.getTime() - Date.parse(fetchedAt) > DAY_MS;
  const isExpired = source !== 'P2P_USDT' && valueDate < getCaracasDay(now);
  return {
    key: source,
    value: roundRate(valueBs),
    valueDate,
    fetchedAt,
    isStale: isUnconfirmed || isExpired,
  };
}

function createAverageRate(bcvRate: Rate, p2pRate: Rate): Rate {
  return {
    key: 'AVG',
    value: getAverageValue(bcvRate.value, p2pRate.value),
    valueDate: selectEarlier(bcvRate.valueDate, p2pRate.valueDate),
    fetchedAt: selectEarlier(bcvRate.fetchedAt, p2pRate.fetchedAt),
    isStale: bcvRate.isStale || p2pRate.isStale,
  };
}

function selectEarlier(first: string, second: string): string {
  return first < second ? first : second;
}
