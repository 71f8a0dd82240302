import { useEffect } from 'react';
import type { CollectionSnapshot } from '../store/documents/collectionCache';
import { useUserData } from './useAppData';
import { useScreenObservable } from './useScreenObservable';

/** The cached documents of `collection` with the outbox applied. No fetch. */
export function useCollection(collection: string): CollectionSnapshot {
  const cache = useUserData().getCollection(collection);
  useEffect(() => {
    cache.restore();
  }, [cache]);
  return useScreenObservable(cache);
}
