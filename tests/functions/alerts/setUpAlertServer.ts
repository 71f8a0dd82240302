import {
  createDefaultAlertSetting,
  createEmptyCloses,
  encodeRateSummary,
  getAlertId,
} from '@morocota/core';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createSnapshots } from '../../../dev/seed/rateFixtures';
import { checkRateAlerts } from '../../../functions/src/alerts/checkRateAlerts';
import { createInboxSender } from '../../../functions/src/alerts/createInboxSender';
import { syncAlertState } from '../../../functions/src/alerts/syncAlertState';
import { setUpAdminClient } from '../../support/setUpAdminClient';

/** Thursday 14 January 2027, 9:00 in Caracas. */
export const START_TIME = '2027-01-14T13:00:00.000Z';

/** Runs the alert handlers in process, as their triggers would. */
export function setUpAlertServer() {
  const { firestore } = setUpAdminClient();
  const clock = createFakeClock(START_TIME);
  const dependencies = {
    firestore,
    getNow: clock.getNow,
    pushSender: createInboxSender(firestore),
  };
  beforeEach(() => clock.setNow(START_TIME));

  /** Replaces the stored rates. Each entry is [source, valueBs, valueDate = today]. */
  async function storeRates(...entries) {
    const snapshots = entries.flatMap(([source, valueBs, valueDate]) =>
      createSnapshots({ [source]: valueBs }, clock.getNow(), valueDate),
    );
    await firestore
      .doc('rateSummaries/latest')
      .set(encodeRateSummary({ snapshots, closes: createEmptyCloses() }));
  }

  async function updateRates(...entries) {
    await storeRates(...entries);
    await checkRateAlerts(dependencies);
  }

  function createUser(userId, language = 'en') {
    return firestore.doc(`users/${userId}`).set({ userId, language });
  }

  async function saveSetting(userId, source, fields) {
    const alertId = getAlertId(userId, source);
    await firestore
      .doc(`alertSettings/${alertId}`)
      .set({ ...createDefaultAlertSetting(userId, source), ...fields });
    await syncAlertState(dependencies, alertId);
  }

  async function listDocuments(collectionName) {
    const snapshot = await firestore.collection(collectionName).get();
    return snapshot.docs.map(document => document.data());
  }

  /** Returns a sender whose delivery to `failingUserId` is rejected. */
  function createFailingSender(failingUserId) {
    return {
      sendMessages: messages =>
        Promise.all(
          messages.map(async message =>
            message.userId === failingUserId
              ? { status: 'rejected', reason: new Error('Delivery failed.') }
              : (await dependencies.pushSender.sendMessages([message]))[0],
          ),
        ),
    };
  }

  return {
    firestore,
    clock,
    dependencies,
    storeRates,
    updateRates,
    createUser,
    saveSetting,
    listDocuments,
    createFailingSender,
  };
}
