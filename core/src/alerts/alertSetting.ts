import type { RateKey } from '../rates/rateTypes';
import type { AlertSetting } from './alertTypes';

export const MIN_THRESHOLD_PCT = 0.5;
export const MAX_THRESHOLD_PCT = 20;
/** The setting whose `dailySummary` field holds the user's one summary toggle. */
export const DAILY_SUMMARY_SOURCE: RateKey = 'BCV_USD';

const DEFAULT_THRESHOLD_PCT = 1;
const FINE_STEP_LIMIT_PCT = 5;

/** Returns the ID of both the setting and the state of an alert. */
export function getAlertId(userId: string, source: RateKey): string {
  return `${userId}_${source}`;
}

export function createDefaultAlertSetting(
  userId: string,
  source: RateKey,
): AlertSetting {
  return {
    userId,
    source,
    enabled: false,
    thresholdPct: DEFAULT_THRESHOLD_PCT,
    dailySummary: false,
  };
}

/** Steps by 0.5 below 5% and by 1 above, within the allowed range. */
export function stepThreshold(thresholdPct: number, direction: 1 | -1): number {
  const fineThresholdPct = thresholdPct + direction * 0.5;
  const steppedPct =
    fineThresholdPct <= FINE_STEP_LIMIT_PCT
      ? fineThresholdPct
      : thresholdPct + direction;
  return Math.min(Math.max(steppedPct, MIN_THRESHOLD_PCT), MAX_THRESHOLD_PCT);
}
