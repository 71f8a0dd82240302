import { syncAlertState } from '../../../functions/src/alerts/syncAlertState';
import { setUpAlertServer } from './setUpAlertServer';

const server = setUpAlertServer();
const { firestore, storeRates, saveSetting, listDocuments } = server;

beforeEach(async () => {
  await server.createUser('ana');
  await storeRates(['BCV_USD', 36.5]);
});

test('the value at enabling is the first baseline', async () => {
  await saveSetting('ana', 'BCV_USD', { enabled: true });

  expect(await listDocuments('alertStates')).toMatchObject([
    { userId: 'ana', baseline: 36.5, upperValue: 36.865, lowerValue: 36.135 },
  ]);
});

test('a BCV rate published before enabling is the baseline', async () => {
  await storeRates(['BCV_USD', 36.5], ['BCV_USD', 37, '2027-01-15']);

  await saveSetting('ana', 'BCV_USD', { enabled: true });

  expect(await listDocuments('alertStates')).toMatchObject([{ baseline: 37 }]);
});

test('a new threshold keeps the baseline', async () => {
  await saveSetting('ana', 'BCV_USD', { enabled: true });
  await storeRates(['BCV_USD', 36.7]);

  await saveSetting('ana', 'BCV_USD', { enabled: true, thresholdPct: 2 });

  expect(await listDocuments('alertStates')).toMatchObject([
    { baseline: 36.5, upperValue: 37.23, lowerValue: 35.77 },
  ]);
});

test('enabling again takes a new baseline', async () => {
  await saveSetting('ana', 'BCV_USD', { enabled: true });
  await saveSetting('ana', 'BCV_USD', { enabled: false });
  await storeRates(['BCV_USD', 40]);

  await saveSetting('ana', 'BCV_USD', { enabled: true });

  expect(await listDocuments('alertStates')).toMatchObject([{ baseline: 40 }]);
});

test('a repeated event changes nothing', async () => {
  await saveSetting('ana', 'BCV_USD', { enabled: true });
  const states = await listDocuments('alertStates');
  await storeRates(['BCV_USD', 36.7]);

  await syncAlertState(server.dependencies, 'ana_BCV_USD');

  expect(await listDocuments('alertStates')).toEqual(states);
});

test('deleting the setting deletes its state', async () => {
  await saveSetting('ana', 'BCV_USD', { enabled: true });
  await firestore.doc('alertSettings/ana_BCV_USD').delete();

  await syncAlertState(server.dependencies, 'ana_BCV_USD');

  expect(await listDocuments('alertStates')).toEqual([]);
});

test('a late event creates no state for a deleted user', async () => {
  await firestore.doc('users/ana').delete();

  await saveSetting('ana', 'BCV_USD', { enabled: true });

  expect(await listDocuments('alertStates')).toEqual([]);
});
