import {
  applyAlertSetting,
  getWatchedRate,
  type AlertSetting,
  type AlertState,
} from '@morocota/core';
import type { ServerDependencies } from '../serverDependencies';
import { fetchRateSnapshots } from '../rates/fetchRateSnapshots';

/**
 * Updates `alertStates/{alertId}` from the stored setting. The event's data is
 * not used, because events can be repeated or arrive out of order.
 */
export async function syncAlertState(
  { firestore, getNow }: Pick<ServerDependencies, 'firestore' | 'getNow'>,
  alertId: string,
): Promise<void> {
  const snapshots = await fetchRateSnapshots(firestore);
  const stateReference = firestore.doc(`alertStates/${alertId}`);

  await firestore.runTransaction(async transaction => {
    const [settingDocument, stateDocument] = await transaction.getAll(
      firestore.doc(`alertSettings/${alertId}`),
      stateReference,
    );
    const setting = settingDocument?.data() as AlertSetting | undefined;
    const shouldDeleteState =
      setting === undefined ||
      !(await transaction.get(firestore.doc(`users/${setting.userId}`))).exists;
    if (shouldDeleteState) {
      transaction.delete(stateReference);
      return;
    }
    const state = (stateDocument?.data() as AlertState | undefined) ?? null;
    const rate = getWatchedRate(snapshots, setting.source, getNow());
    transaction.set(
      stateReference,
      applyAlertSetting(state, setting, rate?.value ?? null),
    );
  });
}
