import type { AlertNotification } from '@morocota/core';

export type OutgoingMessage = Omit<AlertNotification, 'tokens'>;

export type PushSender = {
  /**
   * Sends each message to its user's devices and settles one result per message,
   * in order. An ID that was sent before is not sent again: its result is the
   * notification that was sent then.
   */
  sendMessages: (
    messages: OutgoingMessage[],
  ) => Promise<PromiseSettledResult<AlertNotification>[]>;
};
