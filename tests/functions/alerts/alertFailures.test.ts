import { MINUTE_MS } from '@morocota/core';
import { logger } from 'firebase-functions';
import { checkRateAlerts } from '../../../functions/src/alerts/checkRateAlerts';
import { PAGE_SIZE } from '../../../functions/src/alerts/queryPages';
import { setUpAlertServer } from './setUpAlertServer';

const server = setUpAlertServer();
const { firestore, dependencies, listDocuments } = server;

async function listNotifiedUserIds() {
  const notifications = await listDocuments('notifications');
  return notifications.map(({ userId }) => userId);
}

/** Runs `action` between the delivery and the state update. */
function checkWithInterruption(action) {
  const sendMessages = async messages => {
    const results = await dependencies.pushSender.sendMessages(messages);
    await action();
    return results;
  };
  return checkRateAlerts({ ...dependencies, pushSender: { sendMessages } });
}

function checkWithFailure(userId) {
  const pushSender = server.createFailingSender(userId);
  return checkRateAlerts({ ...dependencies, pushSender });
}

beforeEach(async () => {
  jest.spyOn(logger, 'error').mockImplementation();
  await server.storeRates(['BCV_USD', 36.5]);
  for (const userId of ['ana', 'luis']) {
    await server.createUser(userId);
    await server.saveSetting(userId, 'BCV_USD', { enabled: true });
  }
  await server.storeRates(['BCV_USD', 36.9]);
});

afterEach(() => jest.restoreAllMocks());

test('a failed delivery does not stop the others', async () => {
  await checkWithFailure('ana');

  expect(await listNotifiedUserIds()).toEqual(['luis']);
});

test('a failed delivery is sent by the next update', async () => {
  await checkWithFailure('ana');

  await checkRateAlerts(dependencies);

  expect(await listNotifiedUserIds()).toEqual(['ana', 'luis']);
});

test('two concurrent runs send each alert once', async () => {
  await Promise.all([
    checkRateAlerts(dependencies),
    checkRateAlerts(dependencies),
  ]);

  expect(await listNotifiedUserIds()).toEqual(['ana', 'luis']);
});

describe('after a run that crashed once its messages were sent', () => {
  beforeEach(async () => {
    await expect(
      checkWithInterruption(() => Promise.reject(new Error('Crashed.'))),
    ).rejects.toThrow('Crashed.');
    server.clock.advance(5 * MINUTE_MS);
    await server.updateRates(['BCV_USD', 37]);
  });

  test('the next run sends nothing again', async () => {
    expect(await listDocuments('notifications')).toMatchObject([
      { move: { value: 36.9 } },
      { move: { value: 36.9 } },
    ]);
  });

  test('the baseline is the value that was sent', async () => {
    expect(await listDocuments('alertStates')).toMatchObject([
      { baseline: 36.9 },
      { baseline: 36.9 },
    ]);
  });
});

test('an alert that is disabled during a run stays disabled', async () => {
  await checkWithInterruption(() =>
    server.saveSetting('ana', 'BCV_USD', { enabled: false }),
  );

  expect(await listDocuments('alertStates')).toMatchObject([
    { userId: 'ana', enabled: false },
    { userId: 'luis', enabled: true },
  ]);
});

test('a state that is deleted during a run is not recreated', async () => {
  await checkWithInterruption(() =>
    firestore.doc('alertStates/ana_BCV_USD').delete(),
  );

  expect(await listDocuments('alertStates')).toMatchObject([
    { userId: 'luis' },
  ]);
});

test('a deleted user gets no notification', async () => {
  await firestore.doc('users/ana').delete();

  await checkRateAlerts(dependencies);

  expect(await listNotifiedUserIds()).toEqual(['luis']);
});

test('a full page of skipped alerts does not hide the next page', async () => {
  const [state] = await listDocuments('alertStates');
  const batch = firestore.batch();
  for (let index = 0; index < PAGE_SIZE; index++) {
    const userId = `absent${index}`;
    batch.set(firestore.doc(`alertStates/${userId}_BCV_USD`), {
      ...state,
      userId,
    });
  }
  await batch.commit();

  await checkRateAlerts(dependencies);

  expect(await listNotifiedUserIds()).toEqual(['ana', 'luis']);
});
