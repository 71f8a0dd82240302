import { onAuthStateChanged } from 'firebase/auth';
import type { Services } from '../services';
import { createInbox } from './createInbox';
import type {
  BackgroundScheduler,
  NotificationCenter,
  PushMessage,
  PushService,
} from './pushService';

export type PushDependencies = Pick<
  Services,
  'firebase' | 'storage' | 'clock' | 'appState'
>;

const IS_ENABLED_KEY = 'push/v1/isEnabled';

/**
 * Polls the inbox on each clock tick in the foreground and from the background
 * task. It needs no React tree, because a background launch renders none.
 */
export function createInboxPushService(
  dependencies: PushDependencies,
  notificationCenter: NotificationCenter,
  backgroundScheduler: BackgroundScheduler,
): PushService {
  const { firebase, storage, clock, appState } = dependencies;
  const inbox = createInbox(dependencies);
  const listeners = new Set<(message: PushMessage) => void>();
  let lastPoll = Promise.resolve();

  async function loadIsEnabled(): Promise<boolean> {
    return (await storage.getItem(IS_ENABLED_KEY)) === 'true';
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    await storage.setItem(IS_ENABLED_KEY, String(isEnabled));
    await backgroundScheduler.setEnabled(isEnabled);
    pollInForeground();
  }

  async function deliverNewMessages(): Promise<void> {
    await firebase.auth.authStateReady();
    const userId = firebase.auth.currentUser?.uid;
    if (
      userId === undefined ||
      !(await loadIsEnabled()) ||
      !(await notificationCenter.hasPermission())
    ) {
      return;
    }
    for (const message of await inbox.fetchNewMessages(userId)) {
      // The user may have signed out during the fetch.
      if (firebase.auth.currentUser?.uid !== userId) {
        return;
      }
      await notificationCenter.displayMessage(message);
      await inbox.markDisplayed(message);
      listeners.forEach(listener => listener(message));
    }
  }

  /** Polls run in sequence, so that two cannot display the same message. */
  function pollInbox(): Promise<void> {
    // A failure leaves the cursors unchanged, so the next poll is the retry.
    lastPoll = lastPoll.then(deliverNewMessages).catch(() => {});
    return lastPoll;
  }

  function pollInForeground(): void {
    if (appState.getStatus() === 'active') {
      pollInbox();
    }
  }

  clock.subscribe(pollInForeground);
  backgroundScheduler.registerTask(pollInbox);
  onAuthStateChanged(firebase.auth, async user => {
    if (user === null) {
      await setEnabled(false);
      await notificationCenter.dismissMessages();
    } else if (await loadIsEnabled()) {
      await backgroundScheduler.setEnabled(true);
    }
  });

  return {
    requestPermission: notificationCenter.requestPermission,
    hasPermission: notificationCenter.hasPermission,
    onPress: notificationCenter.onPress,
    getToken: inbox.getToken,
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setEnabled,
  };
}
