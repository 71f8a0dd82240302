import type { Filter, OwnedDocument } from '../../api/documents';
import { isRejectedCreate, type OutboxEntry } from '../outbox/outboxEntries';
import { applyMutation } from './applyMutation';

/** By ID. Null: known to be absent. No key: unknown. */
export type DocumentMap = ReadonlyMap<string, OwnedDocument | null>;

/** The server's documents of one collection, as last seen. */
export type CollectionState = {
  isRestored: boolean;
  documents: DocumentMap;
  /** The filters of each list that has been fetched, by list name. */
  lists: Record<string, readonly Filter[]>;
  /** Entries that `documents` includes but the outbox may still hold. */
  appliedEntryIds: string[];
};

export type SyncStatus = 'pending' | 'rejected';

/** What screens show: the server's documents with the outbox applied. */
export type CollectionView = {
  documents: DocumentMap;
  /** By document ID. A synced document has no key. */
  syncStatuses: ReadonlyMap<string, SyncStatus>;
};

/** `entries` are the outbox entries of this collection, oldest first. */
export function createCollectionView(
  state: CollectionState,
  entries: OutboxEntry[],
): CollectionView {
  const documents = new Map(state.documents);
  const syncStatuses = new Map<string, SyncStatus>();
  for (const entry of entries) {
    if (state.appliedEntryIds.includes(entry.id)) {
      continue;
    }
    const { documentId } = entry.mutation;
    if (entry.rejection === null || isRejectedCreate(entry)) {
      applyEntry(documents, entry);
    }
    if (syncStatuses.get(documentId) !== 'rejected') {
      syncStatuses.set(documentId, entry.rejection ? 'rejected' : 'pending');
    }
  }
  return { documents, syncStatuses };
}

export function applyEntry(
  documents: Map<string, OwnedDocument | null>,
  { mutation, baseDocument, rejection }: OutboxEntry,
): void {
  const cachedDocument = documents.get(mutation.documentId);
  const document = cachedDocument === undefined ? baseDocument : cachedDocument;
  const isUnknown = cachedDocument === undefined && baseDocument === null;
  if (mutation.type === 'update' && isUnknown) {
    return;
  }
  // A create never replaces a document, but a rejected one must stay visible.
  if (mutation.type === 'create' && document !== null && rejection === null) {
    return;
  }
  documents.set(mutation.documentId, applyMutation(document, mutation));
}

export function selectDocuments(
  documents: DocumentMap,
  filters: readonly Filter[] = [],
): OwnedDocument[] {
  return [...documents.values()].filter(document =>
    matchesFilters(document, filters),
  );
}

export function matchesFilters(
  document: OwnedDocument | null,
  filters: readonly Filter[],
): document is OwnedDocument {
  return (
    document !== null &&
    filters.every(filter => matchesFilter(document, filter))
  );
}

function matchesFilter(
  document: OwnedDocument,
  [field, operator, operand]: Filter,
): boolean {
  const value = document[field];
  if (typeof value !== 'string') {
    return false;
  }
  switch (operator) {
    case '==':
      return value === operand;
    case '>=':
      return value >= operand;
    case '<':
      return value < operand;
  }
}
