import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { createNotifeeCenter } from './createNotifeeCenter';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MESSAGE = {
  id: 'ana_BCV_EUR_1',
  topic: 'BCV_EUR',
  title: 'Title',
  body: 'Body',
  createdAt: '2027-01-14T13:00:00.000Z',
};

/** Returns a center, and the notification that it gave to Notifee. */
async function displayMessage() {
  const center = createNotifeeCenter('es-VE');
  await center.displayMessage(MESSAGE);
  const [notification] = notifee.displayNotification.mock.lastCall;
  return { center, notification };
}

function emitBackgroundEvent(type, notification) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

async function listPressedTopics(center) {
  const topics = [];
  center.onPress(topic => topics.push(topic));
  await new Promise(setImmediate);
  return topics;
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test('a tap that precedes the listener is delivered to it', async () => {
  const { center, notification } = await displayMessage();

  await emitBackgroundEvent(EventType.PRESS, notification);

  expect(await listPressedTopics(center)).toEqual(['BCV_EUR']);
});

test('a tap that is also the initial notification is delivered once', async () => {
  const { center, notification } = await displayMessage();
  notifee.getInitialNotification.mockResolvedValue({ notification });

  await emitBackgroundEvent(EventType.PRESS, notification);

  expect(await listPressedTopics(center)).toEqual(['BCV_EUR']);
});

test('a dismissal is not a tap', async () => {
  const { center, notification } = await displayMessage();

  await emitBackgroundEvent(EventType.DISMISSED, notification);

  expect(await listPressedTopics(center)).toEqual([]);
});

test.each([
  ['AUTHORIZED', false, true],
  ['AUTHORIZED', true, false],
  ['DENIED', false, false],
  ['NOT_DETERMINED', false, false],
])(
  'with status %s and isChannelBlocked %s, hasPermission is %s',
  async (status, isBlocked, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
    notifee.isChannelBlocked.mockResolvedValue(isBlocked);

    expect(await createNotifeeCenter('es-VE').hasPermission()).toBe(expected);
  },
);
