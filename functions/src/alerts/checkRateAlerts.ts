import {
  applyBaseline,
  applyNotifiedValue,
  getAlertId,
  getWatchedRate,
  RATE_KEYS,
  type AlertState,
  type WatchedRate,
} from '@morocota/core';
import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { fetchRateSnapshots } from '../rates/fetchRateSnapshots';
import { formatRateAlert } from './notificationText';
import {
  notifyUsers,
  reportFailures,
  type AlertDependencies,
  type PendingMessage,
} from './notifyUsers';
import { queryPages } from './queryPages';
import { writeInBulk } from './writeInBulk';

type StateUpdate = { document: QueryDocumentSnapshot; state: AlertState };

/**
 * Notifies every alert whose trigger value the stored rates have reached and
 * whose cooldown has ended. A failed delivery leaves its state unchanged, so
 * the next rate update retries it.
 */
export async function checkRateAlerts(
  dependencies: AlertDependencies,
): Promise<void> {
  const { firestore, getNow } = dependencies;
  const now = getNow();
  const snapshots = await fetchRateSnapshots(firestore);

  for (const rateKey of RATE_KEYS) {
    const rate = getWatchedRate(snapshots, rateKey, now);
    if (rate === null || rate.isStale) {
      continue;
    }
    const enabledStates = firestore
      .collection('alertStates')
      .where('source', '==', rateKey)
      .where('enabled', '==', true);
    await setMissingBaselines(firestore, enabledStates, rate);
    for (const query of createCrossingQueries(enabledStates, rate, now)) {
      for await (const page of queryPages(query)) {
        await notifyPage(dependencies, page, rate, now);
      }
    }
  }
}

/** An alert that was enabled before its rate was known starts from `rate`. */
async function setMissingBaselines(
  firestore: Firestore,
  enabledStates: Query,
  rate: WatchedRate,
): Promise<void> {
  const query = enabledStates.where('baseline', '==', null);
  for await (const page of queryPages(query)) {
    await updateStates(
      firestore,
      page.map(document => ({
        document,
        state: applyBaseline(getState(document), rate.value),
      })),
    );
  }
}

function createCrossingQueries(
  enabledStates: Query,
  rate: WatchedRate,
  now: Date,
): Query[] {
  return [
    enabledStates.where('upperValue', '<=', rate.value).orderBy('upperValue'),
    enabledStates.where('lowerValue', '>=', rate.value).orderBy('lowerValue'),
  ].map(query =>
    query
      .where('cooldownEndsAt', '<=', now.toISOString())
      .orderBy('cooldownEndsAt'),
  );
}

async function notifyPage(
  dependencies: AlertDependencies,
  page: QueryDocumentSnapshot[],
  rate: WatchedRate,
  now: Date,
): Promise<void> {
  const { notifications } = await notifyUsers(
    dependencies,
    page.map(document => createPendingMessage(getState(document), rate, now)),
  );
  const notificationsByUserId = new Map(
    notifications.map(notification => [notification.userId, notification]),
  );
  // The state follows the notification, not `rate`: after an interrupted run,
  // the notification is the one that run sent.
  const updates = page.flatMap(document => {
    const state = getState(document);
    const notification = notificationsByUserId.get(state.userId);
    if (!notification?.move) {
      return [];
    }
    const { move, createdAt } = notification;
    return {
      document,
      state: applyNotifiedValue(state, move.value, createdAt),
    };
  });
  await updateStates(dependencies.firestore, updates);
}

function createPendingMessage(
  { userId, source, baseline, baselineVersion }: AlertState,
  rate: WatchedRate,
  now: Date,
): PendingMessage {
  // A state that has trigger values has a baseline.
  const move = { baseline: baseline as number, value: rate.value };
  return {
    userId,
    createMessage: language => ({
      id: `${getAlertId(userId, source)}_${baselineVersion}`,
      userId,
      topic: source,
      move,
      createdAt: now.toISOString(),
      ...formatRateAlert(rate, move.baseline, language),
    }),
  };
}

/** The precondition protects a state that was changed or deleted after the query. */
async function updateStates(
  firestore: Firestore,
  updates: StateUpdate[],
): Promise<void> {
  const results = await writeInBulk(
    firestore,
    updates,
    (writer, { document, state }) =>
      writer.update(document.ref, state, {
        lastUpdateTime: document.updateTime,
      }),
  );
  reportFailures('updateStates', results);
}

function getState(document: QueryDocumentSnapshot): AlertState {
  return document.data() as AlertState;
}
