import type { RateKey } from '../rates/rateTypes';

/** `alertSettings/{userId}_{source}`, written by its owner. */
export type AlertSetting = {
  userId: string;
  source: RateKey;
  enabled: boolean;
  thresholdPct: number;
  dailySummary: boolean;
};

/** `alertStates/{userId}_{source}`, written by the server. */
export type AlertState = {
  userId: string;
  source: RateKey;
  enabled: boolean;
  thresholdPct: number;
  /** The last notified value, or the value at enabling. Null until the rate is known. */
  baseline: number | null;
  /** Incremented with each new baseline; a baseline yields one notification at most. */
  baselineVersion: number;
  upperValue: number | null;
  lowerValue: number | null;
  cooldownEndsAt: string;
};

/** `pushTokens/{userId}_{token}`, one per signed-in device. */
export type PushToken = { userId: string; token: string; createdAt: string };

export type NotificationTopic = RateKey | 'DAILY_SUMMARY';

export type RateMove = { baseline: number; value: number };

export type NotificationText = { title: string; body: string };

/** `notifications/{id}`, written by the server. */
export type AlertNotification = NotificationText & {
  id: string;
  userId: string;
  /** The devices that were signed in when it was sent. */
  tokens: string[];
  topic: NotificationTopic;
  /** Null for the daily summary. */
  move: RateMove | null;
  createdAt: string;
};
