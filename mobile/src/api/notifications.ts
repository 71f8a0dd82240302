import type { AlertNotification } from '@morocota/core';
import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';

const RECENT_NOTIFICATION_COUNT = 10;

/** Returns the user's latest notifications, newest first. */
export function fetchRecentNotifications(
  firestore: Firestore,
  userId: string,
): Promise<AlertNotification[]> {
  return fetchNotifications(firestore, userId, [
    limit(RECENT_NOTIFICATION_COUNT),
  ]);
}

/** Returns the notifications sent to `token` after `since`, newest first. */
export function fetchDeviceNotifications(
  firestore: Firestore,
  userId: string,
  token: string,
  since: Date,
): Promise<AlertNotification[]> {
  return fetchNotifications(firestore, userId, [
    where('tokens', 'array-contains', token),
    where('createdAt', '>', since.toISOString()),
  ]);
}

async function fetchNotifications(
  firestore: Firestore,
  userId: string,
  constraints: QueryConstraint[],
): Promise<AlertNotification[]> {
  const snapshot = await getDocs(
    query(
      collection(firestore, 'notifications'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      ...constraints,
    ),
  );
  return snapshot.docs.map(document => document.data() as AlertNotification);
}
