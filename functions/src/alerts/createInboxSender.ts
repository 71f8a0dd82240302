import { DAY_MS, type AlertNotification, type PushToken } from '@morocota/core';
import {
  GrpcStatus,
  Timestamp,
  type BulkWriter,
  type Firestore,
} from 'firebase-admin/firestore';
import type { PushSender } from './pushSender';
import { writeInBulk } from './writeInBulk';

const RETENTION_MS = 30 * DAY_MS;
const MAX_IN_FILTER_SIZE = 30;

/** Writes to `notifications`, which phones poll. */
export function createInboxSender(firestore: Firestore): PushSender {
  async function fetchTokens(userIds: string[]): Promise<PushToken[]> {
    const snapshots = await Promise.all(
      splitIntoChunks(userIds, MAX_IN_FILTER_SIZE).map(chunk =>
        firestore.collection('pushTokens').where('userId', 'in', chunk).get(),
      ),
    );
    return snapshots
      .flatMap(snapshot => snapshot.docs)
      .map(document => document.data() as PushToken);
  }

  async function createNotification(
    writer: BulkWriter,
    notification: AlertNotification,
  ): Promise<AlertNotification> {
    const reference = firestore.doc(`notifications/${notification.id}`);
    const expiresAt = Timestamp.fromMillis(
      Date.parse(notification.createdAt) + RETENTION_MS,
    );
    try {
      await writer.create(reference, { ...notification, expiresAt });
      return notification;
    } catch (error) {
      if ((error as { code: GrpcStatus }).code !== GrpcStatus.ALREADY_EXISTS) {
        throw error;
      }
      return (await reference.get()).data() as AlertNotification;
    }
  }

  return {
    sendMessages: async messages => {
      const pushTokens = await fetchTokens(
        messages.map(({ userId }) => userId),
      );
      return writeInBulk(firestore, messages, (writer, message) =>
        createNotification(writer, {
          ...message,
          tokens: pushTokens
            .filter(({ userId }) => userId === message.userId)
            .map(({ token }) => token),
        }),
      );
    },
  };
}

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
