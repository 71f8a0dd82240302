import {
  DAILY_SUMMARY_SOURCE,
  getCaracasDay,
  getCurrentRates,
  type AlertSetting,
} from '@morocota/core';
import { fetchRateSnapshots } from '../rates/fetchRateSnapshots';
import { formatDailySummary } from './notificationText';
import {
  notifyUsers,
  type AlertDependencies,
  type PendingMessage,
} from './notifyUsers';
import { queryPages } from './queryPages';

/**
 * Sends today's rates to each subscriber. The message ID holds the Caracas day,
 * so a second run sends only what the first could not. Throws after the last
 * page if a delivery failed, which makes the scheduler retry.
 */
export async function sendDailySummaries(
  dependencies: AlertDependencies,
): Promise<void> {
  const { firestore, getNow } = dependencies;
  const now = getNow();
  const day = getCaracasDay(now);
  const rates = Object.values(
    getCurrentRates(await fetchRateSnapshots(firestore), now),
  ).filter(rate => rate !== null);
  if (rates.length === 0) {
    return;
  }

  const createPendingMessage = ({ userId }: AlertSetting): PendingMessage => ({
    userId,
    createMessage: language => ({
      id: `${userId}_DAILY_SUMMARY_${day}`,
      userId,
      topic: 'DAILY_SUMMARY',
      move: null,
      createdAt: now.toISOString(),
      ...formatDailySummary(rates, day, language),
    }),
  });
  const subscriptions = firestore
    .collection('alertSettings')
    .where('source', '==', DAILY_SUMMARY_SOURCE)
    .where('dailySummary', '==', true);

  let failureCount = 0;
  for await (const page of queryPages(subscriptions)) {
    const result = await notifyUsers(
      dependencies,
      page.map(document =>
        createPendingMessage(document.data() as AlertSetting),
      ),
    );
    failureCount += result.failureCount;
  }
  if (failureCount > 0) {
    throw new Error(
      `Daily summary for ${day} failed for ${failureCount} users.`,
    );
  }
}
