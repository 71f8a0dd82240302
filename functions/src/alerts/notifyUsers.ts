import type { AlertNotification, Language, User } from '@morocota/core';
import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import type { ServerDependencies } from '../serverDependencies';
import type { OutgoingMessage, PushSender } from './pushSender';

export type AlertDependencies = Pick<
  ServerDependencies,
  'firestore' | 'getNow'
> & { pushSender: PushSender };

export type PendingMessage = {
  userId: string;
  createMessage: (language: Language) => OutgoingMessage;
};

export type DeliveryResult = {
  notifications: AlertNotification[];
  failureCount: number;
};

/** Sends each message in its user's language. Deleted users are skipped. */
export async function notifyUsers(
  { firestore, pushSender }: AlertDependencies,
  pendingMessages: PendingMessage[],
): Promise<DeliveryResult> {
  const languages = await fetchLanguages(
    firestore,
    pendingMessages.map(({ userId }) => userId),
  );
  const messages = pendingMessages.flatMap(({ userId, createMessage }) => {
    const language = languages.get(userId);
    return language === undefined ? [] : [createMessage(language)];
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

async function fetchLanguages(
  firestore: Firestore,
  userIds: string[],
): Promise<Map<string, Language | undefined>> {
  const documents = await firestore.getAll(
    ...userIds.map(userId => firestore.doc(`users/${userId}`)),
  );
  return new Map(
    documents.map(document => [
      document.id,
      (document.data() as User | undefined)?.language,
    ]),
  );
}
