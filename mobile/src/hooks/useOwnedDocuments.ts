import type { OwnedDocument } from '../api/documents';
import {
  DEFAULT_LIST_NAME,
  type ListQuery,
} from '../store/documents/collectionCache';
import type { CollectionView } from '../store/documents/collectionState';
import { createListQuery } from '../store/documents/documentQueries';
import { useUserData } from './useAppData';
import { useCollection } from './useCollection';
import { useMatchingDocuments } from './useMatchingDocuments';
import { useReadStatus, type ReadStatus } from './useReadStatus';

export type OwnedDocumentsResult<Data> = ReadStatus &
  Pick<CollectionView, 'syncStatuses'> & {
    /** Unordered. An unchanged document keeps its identity. */
    documents: OwnedDocument<Data>[];
  };

export type ListOptions = {
  /** Fetches only if the list has never been stored, which saves reads. */
  isCacheSufficient?: boolean;
};

/** The user's documents that match `query`, cached, with pending writes applied. */
export function useOwnedDocuments<Data>(
  query: ListQuery,
  { isCacheSufficient = false }: ListOptions = {},
): OwnedDocumentsResult<Data> {
  const { collection, filters, name = DEFAULT_LIST_NAME } = query;
  const { documents, syncStatuses, isRestored, lists } =
    useCollection(collection);
  const isLoaded = name in lists;
  const listQuery = createListQuery(useUserData(), query);
  return {
    ...useReadStatus(listQuery, isRestored, isLoaded, isCacheSufficient),
    documents: useMatchingDocuments<Data>(documents, filters),
    syncStatuses,
  };
}
