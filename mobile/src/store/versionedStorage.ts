import type { KeyValueStorage } from '../services/services';
import { createId } from './createId';

export type StoredFormat<Value> = {
  key: string;
  /** Incremented whenever the shape of `Value` changes. */
  version: number;
  defaultValue: Value;
};

/**
 * Returns the stored value, or `defaultValue` if there is none. Text that is
 * corrupt or has another version is first moved to a backup key.
 */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  { key, version, defaultValue }: StoredFormat<Value>,
): Promise<Value> {
  const text = await storage.getItem(key);
  if (text === null) {
    return defaultValue;
  }
  const envelope = parseEnvelope(text);
  if (envelope?.version === version && envelope.value !== undefined) {
    return envelope.value as Value;
  }
  const backupKey = getBackupPrefix(key) + createId();
  await storage.setItem(backupKey, text);
  await storage.removeItem(key);
  console.warn(`${key} is not in format ${version}; moved to ${backupKey}.`);
  return defaultValue;
}

export function writeStoredValue<Value>(
  storage: KeyValueStorage,
  { key, version }: StoredFormat<Value>,
  value: Value,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version, value }));
}

function getBackupPrefix(key: string): string {
  return `${key}.unreadable.`;
}

function parseEnvelope(
  text: string,
): { version?: unknown; value?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
