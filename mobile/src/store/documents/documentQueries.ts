import type { QueryKey } from '@tanstack/react-query';
import type { UserData } from '../userData';
import type { ListQuery } from './collectionCache';

/**
 * React Query schedules these reads and tracks their status. The documents go
 * to the collection cache, so that every list shares one copy of each.
 */
export type RefreshQuery = {
  queryKey: QueryKey;
  queryFn: () => Promise<null>;
  enabled?: boolean;
};

export function createDocumentQuery(
  { getCollection }: UserData,
  collection: string,
  documentId: string,
): RefreshQuery {
  return {
    queryKey: ['document', collection, documentId],
    async queryFn() {
      await getCollection(collection).refreshDocument(documentId);
      return null;
    },
  };
}

export function createListQuery(
  { getCollection }: UserData,
  query: ListQuery,
): RefreshQuery {
  return {
    queryKey: ['list', query],
    async queryFn() {
      await getCollection(query.collection).refreshList(query);
      return null;
    },
  };
}
