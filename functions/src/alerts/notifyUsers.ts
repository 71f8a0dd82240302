import type { AlertNotification, Language, User } from '@morocota/core';
import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import type { ServerDependencies } from '../serverDependencies';
import type { PushSender } from './pushSender';

export type AlertDependencies = Pick<
  ServerDependencies,
  'firestore' | 'getNow'
> & { pushSender: PushSender };

export type PendingMessage = {
  userId: string;
  createMessage: (language: Language) => Omit<AlertNotification, 'tokens'>;
};

export type DeliveryResult = {
  notifications: AlertNotification[];
  failureCount: number;
};

/** `pushTokens` is absent until syncPushToken registers the first device. */
type Recipient = User & { pushTokens?: string[] };

/** Sends each message to its user's devices, in their language. Deleted users are skipped. */
export async function notifyUsers(
  { firestore, pushSender }: AlertDependencies,
  pendingMessages: PendingMessage[],
): Promise<DeliveryResult> {
  const recipients = await fetchRecipients(
    firestore,
    pendingMessages.map(({ userId }) => userId),
  );
  const messages = pendingMessages.flatMap(({ userId, createMessage }) => {
    const recipient = recipients.get(userId);
    if (recipient === undefined) {
      return [];
    }
    const { language, pushTokens = [] } = recipient;
    return { ...createMessage(language), tokens: pushTokens };
  });
  const results = await pushSender.sendMessages(messages);
  return {
    notifications: results
      .filter(result => result.status === 'fulfilled')
      .map(result => result.value),
    failureCount: reportFailures('sendMessages', results),
  };
}

/** Logs the first rejection in `results` and returns the rejection count. */
export function reportFailures(
  operationName: string,
  results: PromiseSettledResult<unknown>[],
): number {
  const failures = results.filter(result => result.status === 'rejected');
  if (failures.length > 0) {
    logger.error(
      `${operationName} failed for ${failures.length} of ${results.length} items.`,
      failures[0]?.reason,
    );
  }
  return failures.length;
}

async function fetchRecipients(
  firestore: Firestore,
  userIds: string[],
): Promise<Map<string, Recipient | undefined>> {
  const documents = await firestore.getAll(
    ...userIds.map(userId => firestore.doc(`users/${userId}`)),
  );
  return new Map(
    documents.map(document => [
      document.id,
      document.data() as Recipient | undefined,
    ]),
  );
}
