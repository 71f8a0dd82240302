import { CHUNK_LENGTH, createChunkedStorage } from './createChunkedStorage';

const MAX_ROW_BYTE_COUNT = 1_000_000;

/** Stores UTF-8 rows and fails to read a large one, as SQLite on Android does. */
function createStorage(initialValues = {}) {
  const rows = new Map();
  const setMany = async values =>
    Object.entries(values).forEach(([key, value]) =>
      rows.set(key, Buffer.from(value)),
    );
  setMany(initialValues);
  return createChunkedStorage({
    setMany,
    async getItem(key) {
      if (rows.get(key)?.length > MAX_ROW_BYTE_COUNT) {
        throw new Error(`Row ${key} is too big to fit into CursorWindow.`);
      }
      return rows.get(key)?.toString() ?? null;
    },
    removeItem: async key => rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
  });
}

test.each([
  ['an empty value', ''],
  ['a short value', 'Peña'],
  ['a value of 3 MB', '€'.repeat(1_000_001)],
  ['a value of exactly one chunk', 'a'.repeat(CHUNK_LENGTH)],
  ['an emoji at the end of a chunk', `${'a'.repeat(CHUNK_LENGTH - 1)}🍰b`],
])('%s replaces a longer one and reads back whole', async (_title, value) => {
  const storage = createStorage();
  await storage.setItem('list', 'x'.repeat(CHUNK_LENGTH * 6));

  await storage.setItem('list', value);

  expect(await storage.getItem('list')).toBe(value);
});

test('a long value that was stored in one row reads back whole', async () => {
  const value = 'a'.repeat(CHUNK_LENGTH * 2);

  expect(await createStorage({ list: value }).getItem('list')).toBe(value);
});

test('a removed value leaves no chunk', async () => {
  const storage = createStorage();
  await storage.setItem('list', 'a'.repeat(CHUNK_LENGTH * 2));

  await storage.removeItem('list');

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a shorter value leaves no chunk of the previous one', async () => {
  const storage = createStorage();
  await storage.setItem('list', 'a'.repeat(CHUNK_LENGTH * 2));

  await storage.setItem('list', 'b');

  expect(await storage.getAllKeys()).toEqual(['list']);
});

test("every chunk is listed under its value's key", async () => {
  const storage = createStorage();

  await storage.setItem('user/list', 'a'.repeat(CHUNK_LENGTH + 1));

  expect(await storage.getAllKeys()).toEqual([
    'user/list',
    'user/list.chunk.1',
  ]);
});
