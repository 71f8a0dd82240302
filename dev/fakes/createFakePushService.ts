import type { NotificationTopic } from '@morocota/core';
import {
  createInboxPushService,
  type PushDependencies,
} from '../../mobile/src/services/push/createInboxPushService';
import type {
  PushMessage,
  PushService,
} from '../../mobile/src/services/push/pushService';

/** `undetermined` becomes `granted` at the first request. */
export type FakePermission = 'undetermined' | 'granted' | 'denied';

export type FakePushService = PushService & {
  setPermission: (permission: FakePermission) => void;
  getPermissionRequestCount: () => number;
  /** Returns every message displayed since the last sign-out, oldest first. */
  getDisplayedMessages: () => PushMessage[];
  pressMessage: (message: PushMessage) => void;
  /** Runs the background task if it is scheduled, as the system would. */
  runBackgroundTask: () => Promise<void>;
};

/** The real inbox, with the system's notifications and scheduler faked. */
export function createFakePushService(
  dependencies: PushDependencies,
): FakePushService {
  const pressListeners = new Set<(topic: NotificationTopic) => void>();
  let permission: FakePermission = 'undetermined';
  let permissionRequestCount = 0;
  let displayedMessages: PushMessage[] = [];
  let backgroundTask: (() => Promise<void>) | null = null;
  let isTaskScheduled = false;

  const pushService = createInboxPushService(
    dependencies,
    {
      requestPermission: async () => {
        permissionRequestCount++;
        if (permission === 'undetermined') {
          permission = 'granted';
        }
        return permission === 'granted';
      },
      hasPermission: async () => permission === 'granted',
      displayMessage: async message => {
        displayedMessages = [...displayedMessages, message];
      },
      dismissMessages: async () => {
        displayedMessages = [];
      },
      onPress: listener => {
        pressListeners.add(listener);
        return () => pressListeners.delete(listener);
      },
    },
    {
      registerTask: task => {
        backgroundTask = task;
      },
      setEnabled: async isEnabled => {
        isTaskScheduled = isEnabled;
      },
    },
  );

  return {
    ...pushService,
    setPermission: nextPermission => {
      permission = nextPermission;
    },
    getPermissionRequestCount: () => permissionRequestCount,
    getDisplayedMessages: () => displayedMessages,
    pressMessage: ({ topic }) =>
      pressListeners.forEach(listener => listener(topic)),
    runBackgroundTask: async () => {
      if (isTaskScheduled) {
        await backgroundTask?.();
      }
    },
  };
}
