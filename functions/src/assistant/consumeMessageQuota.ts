import { DAILY_MESSAGE_LIMIT, getCaracasDay } from '@morocota/core';
import type { Firestore } from 'firebase-admin/firestore';
import { updateWithPrecondition } from '../updateWithPrecondition';

/** `assistantUsage/{userId}` */
type AssistantUsage = { userId: string; day: string; messageCount: number };

/** Counts one message. Returns how many remain after it, or null if none was left. */
export function consumeMessageQuota(
  firestore: Firestore,
  userId: string,
  now: Date,
): Promise<number | null> {
  const today = getCaracasDay(now);
  return updateWithPrecondition<AssistantUsage, number | null>(
    firestore.doc(`assistantUsage/${userId}`),
    storedUsage => {
      // `>=`: a call that started before midnight must not reset the new day.
      const usage =
        storedUsage !== null && storedUsage.day >= today
          ? storedUsage
          : { userId, day: today, messageCount: 0 };
      const messageCount = usage.messageCount + 1;
      return messageCount > DAILY_MESSAGE_LIMIT
        ? { fields: null, result: null }
        : {
            fields: { ...usage, messageCount },
            result: DAILY_MESSAGE_LIMIT - messageCount,
          };
    },
  );
}
