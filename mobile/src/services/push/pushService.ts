import type { AlertNotification, NotificationTopic } from '@morocota/core';
import type { Unsubscribe } from '../services';

export type PushMessage = Pick<
  AlertNotification,
  'id' | 'topic' | 'title' | 'body' | 'createdAt'
>;

export type PushService = {
  /** Prompts if the system still allows it, and resolves whether it is granted. */
  requestPermission: () => Promise<boolean>;
  /** Resolves the ID by which the server addresses this installation. */
  getToken: () => Promise<string>;
  /** Calls `listener` after each message is displayed. */
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Calls `listener` for each tap, including the one that launched the app. */
  onPress: (listener: (topic: NotificationTopic) => void) => Unsubscribe;
  /** Starts or stops delivery. The choice lasts across launches, until sign-out. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
};

/** The operating system's notifications. */
export type NotificationCenter = Pick<
  PushService,
  'requestPermission' | 'hasPermission' | 'onPress'
> & {
  /** Replaces the displayed message of the same topic, if any. */
  displayMessage: (message: PushMessage) => Promise<void>;
  dismissMessages: () => Promise<void>;
};

/** A periodic task that the operating system runs when it chooses. */
export type BackgroundScheduler = {
  registerTask: (task: () => Promise<void>) => void;
  setEnabled: (isEnabled: boolean) => Promise<void>;
};
