import type { AlertNotification } from '@morocota/core';
import { deleteDoc, doc, limit, orderBy, where } from 'firebase/firestore/lite';
import { fetchOwnedDocuments } from './documents';
import type { UserConnection } from './userConnection';

const RECENT_NOTIFICATION_COUNT = 10;

/** Returns the user's latest notifications, newest first. */
export function fetchRecentNotifications(
  connection: UserConnection,
): Promise<AlertNotification[]> {
  return fetchOwnedDocuments(connection, { collection: 'notifications' }, [
    orderBy('createdAt', 'desc'),
    limit(RECENT_NOTIFICATION_COUNT),
  ]);
}

/** Returns the notifications sent to `token` since `startTime`, newest first. */
export function fetchDeviceNotifications(
  connection: UserConnection,
  token: string,
  startTime: Date,
): Promise<AlertNotification[]> {
  return fetchOwnedDocuments(connection, { collection: 'notifications' }, [
    where('tokens', 'array-contains', token),
    where('createdAt', '>=', startTime.toISOString()),
    orderBy('createdAt', 'desc'),
  ]);
}

export function getPushTokenId(userId: string, token: string): string {
  return `${userId}_${token}`;
}

export function deletePushToken(
  connection: UserConnection,
  token: string,
): Promise<void> {
  const tokenId = getPushTokenId(connection.userId, token);
  return connection.run(firestore =>
    deleteDoc(doc(firestore, 'pushTokens', tokenId)),
  );
}
