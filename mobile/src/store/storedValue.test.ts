import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createStoredValue } from './storedValue';

const FORMAT = { key: 'names', version: 2, defaultValue: [] as string[] };

const append = (name: string) => (names: string[]) => [...names, name];

async function readValueAfterRestart(storage) {
  const storedValue = createStoredValue(storage, FORMAT);
  await storedValue.load();
  return storedValue.getValue().value;
}

afterEach(() => jest.restoreAllMocks());

test('concurrent updates are all stored, in order', async () => {
  const storage = createFakeStorage();
  const storedValue = createStoredValue(storage, FORMAT);

  await Promise.all([
    storedValue.update(append('Ana')),
    storedValue.update(append('Beto')),
  ]);

  expect(await readValueAfterRestart(storage)).toEqual(['Ana', 'Beto']);
});

test('an update that cannot be stored is not published', async () => {
  const storage = createFakeStorage();
  const storedValue = createStoredValue(storage, FORMAT);
  storage.setIsFull(true);

  await expect(storedValue.update(append('Ana'))).rejects.toThrow();

  expect(storedValue.getValue().value).toEqual([]);
});

test('an update does not overwrite a value that storage failed to read', async () => {
  const storage = createFakeStorage();
  await createStoredValue(storage, FORMAT).update(append('Ana'));
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  await expect(
    createStoredValue(storage, FORMAT).update(append('Beto')),
  ).rejects.toThrow('I/O error');

  expect(await readValueAfterRestart(storage)).toEqual(['Ana']);
});

test('a failed load can be repeated', async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  const storedValue = createStoredValue(storage, FORMAT);

  await storedValue.load();
  expect(storedValue.getValue().status).toBe('failed');
  await storedValue.load();

  expect(storedValue.getValue().status).toBe('loaded');
});

test.each([
  '{"version":2,"value":["An',
  '{"version":3,"value":["Ana"]}',
  '{"version":2}',
  'null',
  '',
])('the unreadable text %j is kept under a backup key', async text => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const storage = createFakeStorage();
  await storage.setItem('names', text);

  await createStoredValue(storage, FORMAT).update(append('Beto'));

  const backupKey = (await storage.getAllKeys()).find(key =>
    key.startsWith('names.unreadable.'),
  );
  expect(await storage.getItem(backupKey)).toBe(text);
  expect(await readValueAfterRestart(storage)).toEqual(['Beto']);
});
