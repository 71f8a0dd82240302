import { DAY_MS, HOUR_MS } from '@morocota/core';
import { logger } from 'firebase-functions';
import { createAlertFunctions } from '../../../functions/src/alerts/createAlertFunctions';
import { sendDailySummaries } from '../../../functions/src/alerts/sendDailySummaries';
import { setUpAlertServer } from './setUpAlertServer';

const server = setUpAlertServer();
const { clock, dependencies, listDocuments } = server;

async function subscribeUser(userId, language = 'en') {
  await server.createUser(userId, language);
  await server.saveSetting(userId, 'BCV_USD', { dailySummary: true });
}

beforeEach(async () => {
  await server.storeRates(
    ['BCV_USD', 950.7704],
    ['BCV_EUR', 1009.7182],
    ['P2P_USDT', 1117.28],
  );
  await subscribeUser('ana', 'es');
});

afterEach(() => jest.restoreAllMocks());

test("the summary lists today's rates in the user's language", async () => {
  await sendDailySummaries(dependencies);

  expect(await listDocuments('notifications')).toMatchObject([
    {
      topic: 'DAILY_SUMMARY',
      title: 'Tasas del jueves 14 de enero',
      body: [
        'Dólar BCV: 950,77 Bs',
        'Euro BCV: 1.009,72 Bs',
        'USDT P2P: 1.117,28 Bs',
        'Promedio: 1.034,03 Bs',
      ].join('\n'),
    },
  ]);
});

test('a stale rate is labelled and an unknown rate is omitted', async () => {
  await server.storeRates(['BCV_USD', 950.7704, '2027-01-13']);

  await sendDailySummaries(dependencies);

  expect(await listDocuments('notifications')).toMatchObject([
    { body: 'Dólar BCV: 950,77 Bs (desactualizada)' },
  ]);
});

test('nothing is sent while no rate is known', async () => {
  await server.storeRates();

  await sendDailySummaries(dependencies);

  expect(await listDocuments('notifications')).toEqual([]);
});

test('a user with only a rate alert gets no summary', async () => {
  await server.saveSetting('ana', 'BCV_USD', { enabled: true });

  await sendDailySummaries(dependencies);

  expect(await listDocuments('notifications')).toEqual([]);
});

test('a second run on the same Caracas day changes nothing', async () => {
  await sendDailySummaries(dependencies);
  const notifications = await listDocuments('notifications');
  // 23:00 in Caracas, and already the next day in UTC.
  clock.advance(14 * HOUR_MS);

  await sendDailySummaries(dependencies);

  expect(await listDocuments('notifications')).toEqual(notifications);
});

test('the next day has its own summary', async () => {
  await sendDailySummaries(dependencies);
  clock.advance(DAY_MS);

  await sendDailySummaries(dependencies);

  expect(await listDocuments('notifications')).toHaveLength(2);
});

test('a failed delivery fails the run after the others are sent', async () => {
  jest.spyOn(logger, 'error').mockImplementation();
  await subscribeUser('luis');
  const pushSender = server.createFailingSender('ana');

  await expect(
    sendDailySummaries({ ...dependencies, pushSender }),
  ).rejects.toThrow('Daily summary for 2027-01-14 failed for 1 users.');

  expect(await listDocuments('notifications')).toMatchObject([
    { userId: 'luis' },
  ]);
});

test('the function is scheduled for 9:00 in Caracas', () => {
  const functions = createAlertFunctions({
    ...dependencies,
    region: 'us-east1',
  });

  expect(functions.sendDailySummaries.__endpoint.scheduleTrigger).toMatchObject(
    {
      schedule: '0 9 * * *',
      timeZone: 'America/Caracas',
    },
  );
});
