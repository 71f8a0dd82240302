import { HOUR_MS, MINUTE_MS } from '@morocota/core';
import { checkRateAlerts } from '../../../functions/src/alerts/checkRateAlerts';
import { setUpAlertServer } from './setUpAlertServer';

const server = setUpAlertServer();
const { clock, storeRates, updateRates, saveSetting, listDocuments } = server;

async function listNotifiedValues() {
  const notifications = await listDocuments('notifications');
  return notifications.map(({ move }) => move.value);
}

beforeEach(async () => {
  await server.createUser('ana');
  await storeRates(['BCV_USD', 36.5], ['P2P_USDT', 40]);
});

describe('with BCV_USD at 1% from 36.50', () => {
  beforeEach(() => saveSetting('ana', 'BCV_USD', { enabled: true }));

  test.each([36.865, 36.135, 36.9])('%d fires', async value => {
    await updateRates(['BCV_USD', value]);

    expect(await listNotifiedValues()).toEqual([value]);
  });

  test.each([36.8649, 36.1351, 36.5])('%d does not fire', async value => {
    await updateRates(['BCV_USD', value]);

    expect(await listNotifiedValues()).toEqual([]);
  });

  test('a move of another source does not fire', async () => {
    await updateRates(['BCV_USD', 36.5], ['P2P_USDT', 50]);

    expect(await listNotifiedValues()).toEqual([]);
  });

  test('a disabled alert does not fire', async () => {
    await saveSetting('ana', 'BCV_USD', { enabled: false });

    await updateRates(['BCV_USD', 40]);

    expect(await listNotifiedValues()).toEqual([]);
  });

  test('the next rate fires on publication and names its first day', async () => {
    await updateRates(['BCV_USD', 36.5], ['BCV_USD', 36.9, '2027-01-15']);

    expect(await listDocuments('notifications')).toMatchObject([
      {
        topic: 'BCV_USD',
        title: 'BCV dollar rose 1.10%',
        body: '36,90 Bs (was 36,50 Bs)\nApplies from Friday, January 15',
      },
    ]);
  });

  test("Monday's rate, published on Friday, applies from Saturday", async () => {
    clock.setNow('2027-01-15T21:00:00.000Z');

    await updateRates(['BCV_USD', 36.5], ['BCV_USD', 36.9, '2027-01-18']);

    expect(await listDocuments('notifications')).toMatchObject([
      {
        body: '36,90 Bs (was 36,50 Bs)\nApplies from Saturday, January 16 (value date Mon, Jan 18)',
      },
    ]);
  });

  test('the notification is addressed to each device of its user', async () => {
    await server.firestore
      .doc('users/ana')
      .update({ pushTokens: ['phone', 'tablet'] });

    await updateRates(['BCV_USD', 36.9]);

    expect(await listDocuments('notifications')).toMatchObject([
      { userId: 'ana', tokens: ['phone', 'tablet'] },
    ]);
  });

  describe('after firing at 36.90', () => {
    beforeEach(() => updateRates(['BCV_USD', 36.9]));

    test('the notified value is the next baseline', async () => {
      clock.advance(6 * HOUR_MS);

      await updateRates(['BCV_USD', 37.2]);

      expect(await listNotifiedValues()).toEqual([36.9]);
    });

    test('a move within 6 hours does not fire', async () => {
      clock.advance(6 * HOUR_MS - 1);

      await updateRates(['BCV_USD', 40]);

      expect(await listNotifiedValues()).toEqual([36.9]);
    });

    test('a move within 6 hours fires when they end, if it holds', async () => {
      clock.advance(HOUR_MS);
      await updateRates(['BCV_USD', 40]);
      clock.advance(5 * HOUR_MS);

      await updateRates(['BCV_USD', 40]);

      expect(await listNotifiedValues()).toEqual([36.9, 40]);
    });

    test('a move that is reversed within 6 hours never fires', async () => {
      clock.advance(HOUR_MS);
      await updateRates(['BCV_USD', 40]);
      clock.advance(5 * HOUR_MS);

      await updateRates(['BCV_USD', 37]);

      expect(await listNotifiedValues()).toEqual([36.9]);
    });

    test('disabling and enabling does not end the cooldown', async () => {
      await saveSetting('ana', 'BCV_USD', { enabled: false });
      await saveSetting('ana', 'BCV_USD', { enabled: true });

      await updateRates(['BCV_USD', 40]);

      expect(await listNotifiedValues()).toEqual([36.9]);
    });
  });

  test('a stale rate does not fire', async () => {
    await storeRates(['BCV_USD', 40]);
    clock.advance(24 * HOUR_MS + MINUTE_MS);

    await checkRateAlerts(server.dependencies);

    expect(await listNotifiedValues()).toEqual([]);
  });
});

// In floats, (40.4 - 40) / 40 * 100 is 0.9999999999999963.
test('a move of exactly the threshold fires', async () => {
  await saveSetting('ana', 'P2P_USDT', { enabled: true });

  await updateRates(['P2P_USDT', 40.4]);

  expect(await listNotifiedValues()).toEqual([40.4]);
});

test("the text is in the user's language", async () => {
  await server.createUser('luis', 'es');
  await saveSetting('luis', 'P2P_USDT', { enabled: true });

  await updateRates(['P2P_USDT', 39]);

  expect(await listDocuments('notifications')).toMatchObject([
    {
      title: 'USDT P2P bajó 2,50%',
      body: '39,00 Bs (antes 40,00 Bs)\n14 ene, 9:00\u00A0a.\u00A0m.',
    },
  ]);
});

test('the average uses the BCV rate in effect, not the next one', async () => {
  await saveSetting('ana', 'AVG', { enabled: true });

  await updateRates(
    ['BCV_USD', 36.5],
    ['BCV_USD', 50, '2027-01-15'],
    ['P2P_USDT', 41],
  );

  expect(await listNotifiedValues()).toEqual([38.75]);
});

test('an alert enabled before its rate is known starts from the first value', async () => {
  await saveSetting('ana', 'BCV_EUR', { enabled: true });
  await updateRates(['BCV_EUR', 40]);

  await updateRates(['BCV_EUR', 41]);

  expect(await listDocuments('notifications')).toMatchObject([
    { move: { baseline: 40, value: 41 } },
  ]);
});
