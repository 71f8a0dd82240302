import type { QueryClient } from '@tanstack/react-query';
import {
  createUserConnection,
  type UserConnection,
} from '../api/userConnection';
import type { Services } from '../services/services';
import {
  createCollectionCache,
  type CollectionCache,
} from './documents/collectionCache';
import { createOutbox, type Outbox } from './outbox/outbox';
import { OUTBOX_FORMAT, type OutboxEntry } from './outbox/outboxEntries';
import {
  createQueryClient,
  createQueryPersister,
  type QueryPersister,
} from './queryCache';
import { createRateCache, type RateCache } from './rateCache';
import { createUserStorage } from './scopedStorage';
import {
  createStoredValueRegistry,
  type StoredValue,
  type StoredValueRegistry,
} from './storedValue';

/** The caches and the outbox of one signed-in user. */
export type UserData = {
  userId: string;
  connection: UserConnection;
  queryClient: QueryClient;
  persister: QueryPersister;
  rates: RateCache;
  outbox: Outbox;
  outboxEntries: StoredValue<OutboxEntry[]>;
  getCollection: (collection: string) => CollectionCache;
  getStoredValue: StoredValueRegistry;
  /** Reads what the first screen needs from storage, and nothing else. */
  restore: () => Promise<void>;
  /** Stops sending and storing. */
  close: () => Promise<void>;
};

export type UserDataSettings = {
  services: Pick<Services, 'firebase' | 'storage' | 'clock'>;
  userId: string;
  isOnline: () => boolean;
  onAccessDenied: () => void;
  timeoutMs?: number;
};

export function createUserData({
  services,
  userId,
  isOnline,
  onAccessDenied,
  timeoutMs,
}: UserDataSettings): UserData {
  const { firebase, clock } = services;
  const getNow = (): Date => clock.getNow();
  const storage = createUserStorage(services.storage, userId);
  const connection = createUserConnection({
    firebase,
    userId,
    timeoutMs,
    onAccessDenied,
  });
  const queryClient = createQueryClient();
  const persister = createQueryPersister(storage);
  const rates = createRateCache({ connection, queryClient, persister, getNow });
  const getStoredValue = createStoredValueRegistry(storage);
  const outboxEntries = getStoredValue(OUTBOX_FORMAT);
  const caches = new Map<string, CollectionCache>();

  function getCollection(collection: string): CollectionCache {
    const cache =
      caches.get(collection) ??
      createCollectionCache({ collection, connection, storage, outboxEntries });
    caches.set(collection, cache);
    return cache;
  }

  const outbox = createOutbox({
    connection,
    entries: outboxEntries,
    getCollection,
    getNow,
    isOnline,
  });

  return {
    userId,
    connection,
    queryClient,
    persister,
    rates,
    outbox,
    outboxEntries,
    getCollection,
    getStoredValue,
    async restore() {
      await Promise.all([rates.restore(), getCollection('users').restore()]);
    },
    close() {
      outbox.stop();
      return storage.close();
    },
  };
}
