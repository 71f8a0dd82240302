import {
  applyAlertSetting,
  createDefaultAlertSetting,
  getAlertId,
  type AlertSetting,
  type AlertState,
  type RateKey,
} from '@morocota/core';

export type AlertSeed = Partial<
  Pick<AlertSetting, 'enabled' | 'thresholdPct' | 'dailySummary'> &
    Pick<AlertState, 'cooldownEndsAt'>
> & { source: RateKey; baseline: number | null };

/** Returns the setting and the state of each alert, by path. Alerts are enabled by default. */
export function createAlertDocuments(
  userId: string,
  seeds: AlertSeed[],
): Record<string, object> {
  const documents: Record<string, object> = {};
  for (const { source, baseline, cooldownEndsAt, ...fields } of seeds) {
    const alertId = getAlertId(userId, source);
    const setting = {
      ...createDefaultAlertSetting(userId, source),
      enabled: true,
      ...fields,
    };
    const state = applyAlertSetting(null, setting, baseline);
    documents[`alertSettings/${alertId}`] = setting;
    documents[`alertStates/${alertId}`] = {
      ...state,
      cooldownEndsAt: cooldownEndsAt ?? state.cooldownEndsAt,
    };
  }
  return documents;
}
