import type { AlertNotification } from '@morocota/core';

export type PushSender = {
  /**
   * Settles one result per message, in order. An ID that was sent before is not
   * sent again: its result is the message that was sent then.
   */
  sendMessages: (
    messages: AlertNotification[],
  ) => Promise<PromiseSettledResult<AlertNotification>[]>;
};
