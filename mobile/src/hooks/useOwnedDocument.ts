import type { OwnedDocument } from '../api/documents';
import type { SyncStatus } from '../store/documents/collectionState';
import { createDocumentQuery } from '../store/documents/documentQueries';
import { useUserData } from './useAppData';
import { useCollection } from './useCollection';
import { useReadStatus, type ReadStatus } from './useReadStatus';

export type OwnedDocumentResult<Data> = ReadStatus & {
  /** Null if the document is absent or not loaded; `isLoaded` tells which. */
  document: OwnedDocument<Data> | null;
  /** Null once synced. */
  syncStatus: SyncStatus | null;
};

/** One of the user's documents, cached, with pending writes applied. */
export function useOwnedDocument<Data>(
  collection: string,
  documentId: string,
): OwnedDocumentResult<Data> {
  const { documents, syncStatuses, isRestored } = useCollection(collection);
  const query = createDocumentQuery(useUserData(), collection, documentId);
  return {
    ...useReadStatus(query, isRestored, documents.has(documentId)),
    document: (documents.get(documentId) ?? null) as OwnedDocument<Data> | null,
    syncStatus: syncStatuses.get(documentId) ?? null,
  };
}
