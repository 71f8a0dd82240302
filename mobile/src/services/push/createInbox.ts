import { DAY_MS, MINUTE_MS, type NotificationTopic } from '@morocota/core';
import uuid from 'react-native-uuid';
import { fetchDeviceNotifications } from '../../api/notifications';
import { createUserConnection } from '../../api/userConnection';
import type { Services } from '../services';
import type { PushMessage } from './pushService';

export type Inbox = {
  getToken: () => Promise<string>;
  /** Resolves the newest message of each topic, unless it was displayed. */
  fetchNewMessages: (userId: string) => Promise<PushMessage[]>;
  markDisplayed: (message: PushMessage) => Promise<void>;
};

/** `createdAt` of the last displayed message, by topic. */
type Cursors = Partial<Record<NotificationTopic, string>>;

const TOKEN_KEY = 'push/v1/token';
const CURSORS_KEY = 'push/v1/cursors';
const MAX_MESSAGE_AGE_MS = 7 * DAY_MS;
// A message can be committed after one with a later createdAt, by at most the
// timeout of the function that sends it.
const QUERY_OVERLAP_MS = 10 * MINUTE_MS;

/** This device's view of the `notifications` collection. */
export function createInbox({
  firebase,
  storage,
  clock,
}: Pick<Services, 'firebase' | 'storage' | 'clock'>): Inbox {
  let tokenPromise: Promise<string> | null = null;

  async function loadToken(): Promise<string> {
    const storedToken = await storage.getItem(TOKEN_KEY);
    if (storedToken !== null) {
      return storedToken;
    }
    const token = uuid.v4();
    await storage.setItem(TOKEN_KEY, token);
    return token;
  }

  function getToken(): Promise<string> {
    tokenPromise ??= loadToken();
    return tokenPromise;
  }

  async function loadCursors(): Promise<Cursors> {
    return JSON.parse((await storage.getItem(CURSORS_KEY)) ?? '{}');
  }

  async function fetchNewMessages(userId: string): Promise<PushMessage[]> {
    const cursors = await loadCursors();
    const startTimeMs = Math.max(
      clock.getNow().getTime() - MAX_MESSAGE_AGE_MS,
      ...Object.values(cursors).map(
        createdAt => Date.parse(createdAt) - QUERY_OVERLAP_MS,
      ),
    );
    const notifications = await fetchDeviceNotifications(
      createUserConnection({ firebase, userId }),
      await getToken(),
      new Date(startTimeMs),
    );
    // Oldest first, so that an interrupted delivery resumes after its cursor.
    return selectNewestPerTopic(notifications)
      .filter(({ topic, createdAt }) => createdAt > (cursors[topic] ?? ''))
      .reverse();
  }

  async function markDisplayed({
    topic,
    createdAt,
  }: PushMessage): Promise<void> {
    const cursors = { ...(await loadCursors()), [topic]: createdAt };
    await storage.setItem(CURSORS_KEY, JSON.stringify(cursors));
  }

  return { getToken, fetchNewMessages, markDisplayed };
}

/** `messages` must be sorted newest first. */
function selectNewestPerTopic(messages: PushMessage[]): PushMessage[] {
  return messages.filter(
    message =>
      message === messages.find(({ topic }) => topic === message.topic),
  );
}
