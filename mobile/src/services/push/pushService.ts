import type { RateKey } from '@morocota/core';

export type PushMessage = {
  id: string;
  title: string;
  body: string;
  /** Null for the daily summary. */
  rateKey: RateKey | null;
};

export type PushService = {
  requestPermission: () => Promise<boolean>;
  getToken: () => Promise<string>;
  onMessage: (listener: (message: PushMessage) => void) => () => void;
};
