import { DAY_MS, type AlertNotification } from '@morocota/core';
import {
  GrpcStatus,
  Timestamp,
  type BulkWriter,
  type Firestore,
} from 'firebase-admin/firestore';
import type { PushSender } from './pushSender';
import { writeInBulk } from './writeInBulk';

const RETENTION_MS = 30 * DAY_MS;

/** Writes to `notifications`, which phones poll. */
export function createInboxSender(firestore: Firestore): PushSender {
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
    sendMessages: messages =>
      writeInBulk(firestore, messages, createNotification),
  };
}
