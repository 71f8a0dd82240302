import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services';

type AtomicStorage = Pick<
  AsyncStorage,
  'getItem' | 'setMany' | 'removeItem' | 'getAllKeys'
>;

/** In UTF-16 code units, each of which takes at most three bytes in SQLite. */
export const CHUNK_LENGTH = 250_000;

/**
 * Splits a long value across keys, in one transaction, because Android cannot
 * read a row above 1 or 2 MB. A chunk shorter than CHUNK_LENGTH is the last one.
 */
export function createChunkedStorage(storage: AtomicStorage): KeyValueStorage {
  async function readChunks(
    key: string,
    index: number,
  ): Promise<string | null> {
    const chunk = await storage.getItem(getChunkKey(key, index));
    return chunk === null || chunk.length < CHUNK_LENGTH
      ? chunk
      : chunk + ((await readChunks(key, index + 1)) ?? '');
  }

  async function removeChunks(key: string, startIndex: number): Promise<void> {
    const chunkKey = getChunkKey(key, startIndex);
    if ((await storage.getItem(chunkKey)) !== null) {
      await storage.removeItem(chunkKey);
      await removeChunks(key, startIndex + 1);
    }
  }

  return {
    getItem: key => readChunks(key, 0),
    async setItem(key, value) {
      const chunks = splitText(value);
      await storage.setMany(
        Object.fromEntries(
          chunks.map((chunk, index) => [getChunkKey(key, index), chunk]),
        ),
      );
      await removeChunks(key, chunks.length);
    },
    async removeItem(key) {
      await storage.removeItem(key);
      await removeChunks(key, 1);
    },
    // Includes the chunk keys, so that clearing a prefix removes them too.
    getAllKeys: () => storage.getAllKeys(),
  };
}

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}.chunk.${index}`;
}

function splitText(text: string): string[] {
  if (text.length < CHUNK_LENGTH) {
    return [text];
  }
  // Half of a surrogate pair would not survive the conversion to UTF-8.
  const isInsidePair = /[\uD800-\uDBFF]/.test(text.charAt(CHUNK_LENGTH - 1));
  const length = isInsidePair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [text.slice(0, length), ...splitText(text.slice(length))];
}
