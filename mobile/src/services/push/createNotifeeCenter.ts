import { selectLanguage, type NotificationTopic } from '@morocota/core';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import alertCatalog from '../../i18n/catalogs/alerts';
import type { NotificationCenter, PushMessage } from './pushService';

const CHANNEL_ID = 'rate-alerts';

/** `localeTag` selects the language of the channel name in Android's settings. */
export function createNotifeeCenter(localeTag: string): NotificationCenter {
  let pressListener: ((topic: NotificationTopic) => void) | null = null;
  let pendingTopic: NotificationTopic | null = null;
  let lastPressedId: unknown = null;

  function dispatchPendingPress(): void {
    if (pressListener !== null && pendingTopic !== null) {
      pressListener(pendingTopic);
      pendingTopic = null;
    }
  }

  function handlePress(notification: Notification | undefined): void {
    const data = notification?.data;
    // A tap that launches the app is both an event and the initial notification.
    if (data !== undefined && data.messageId !== lastPressedId) {
      lastPressedId = data.messageId;
      pendingTopic = data.topic as NotificationTopic;
      dispatchPendingPress();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  async function hasPermission(): Promise<boolean> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL_ID))
    );
  }

  async function displayMessage(message: PushMessage): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: alertCatalog[selectLanguage(localeTag)].channelName,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification(toNotifeeNotification(message));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    requestPermission: () => notifee.requestPermission().then(hasPermission),
    hasPermission,
    displayMessage,
    dismissMessages: () => notifee.cancelDisplayedNotifications(),
    onPress: listener => {
      pressListener = listener;
      dispatchPendingPress();
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
      return () => {
        pressListener = null;
      };
    },
  };
}

function toNotifeeNotification(message: PushMessage): Notification {
  const { id, topic, title, body, createdAt } = message;
  return {
    id: topic,
    title,
    body,
    data: { messageId: id, topic },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // Android renders this text as HTML, which collapses line breaks.
      style: { type: AndroidStyle.BIGTEXT, text: body.replace(/\n/g, '<br>') },
      timestamp: Date.parse(createdAt),
      showTimestamp: true,
    },
    ios: { sound: 'default' },
  };
}
