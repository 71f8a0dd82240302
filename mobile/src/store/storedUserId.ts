import type { KeyValueStorage } from '../services/services';
import { createDeviceStorage } from './scopedStorage';
import {
  readStoredValue,
  writeStoredValue,
  type StoredFormat,
} from './versionedStorage';

// Firebase Auth reports its user only after a network call, which a launch
// must not wait for.
const USER_ID_FORMAT: StoredFormat<string | null> = {
  key: 'userId',
  version: 1,
  defaultValue: null,
};

/** Returns the signed-in user's ID, or null. */
export function readUserId(storage: KeyValueStorage): Promise<string | null> {
  return readStoredValue(createDeviceStorage(storage), USER_ID_FORMAT);
}

export function writeUserId(
  storage: KeyValueStorage,
  userId: string | null,
): Promise<void> {
  return writeStoredValue(createDeviceStorage(storage), USER_ID_FORMAT, userId);
}
