import type { OwnedDocument } from '../../api/documents';
import type { KeyValueStorage } from '../../services/services';
import {
  readStoredValue,
  writeStoredValue,
  type StoredFormat,
} from '../versionedStorage';
import { matchesFilters, type CollectionState } from './collectionState';

type StoredCollection = Pick<CollectionState, 'lists' | 'appliedEntryIds'> & {
  documents: [id: string, document: OwnedDocument | null][];
};

/** A cache that storage cannot read counts as empty: the server has its data. */
export async function readCollection(
  storage: KeyValueStorage,
  collection: string,
): Promise<CollectionState> {
  const format = getFormat(collection);
  const stored = await readStoredValue(storage, format).catch(
    () => format.defaultValue,
  );
  return { ...stored, documents: new Map(stored.documents), isRestored: true };
}

/**
 * A collection that has lists stores only their documents, so that older pages
 * do not accumulate.
 */
export function writeCollection(
  storage: KeyValueStorage,
  collection: string,
  { documents, lists, appliedEntryIds }: CollectionState,
): Promise<void> {
  const listFilters = Object.values(lists);
  const storedDocuments = [...documents].filter(
    ([, document]) =>
      listFilters.length === 0 ||
      listFilters.some(filters => matchesFilters(document, filters)),
  );
  return writeStoredValue(storage, getFormat(collection), {
    documents: storedDocuments,
    lists,
    appliedEntryIds,
  });
}

export function removeCollection(
  storage: KeyValueStorage,
  collection: string,
): Promise<void> {
  return storage.removeItem(getFormat(collection).key);
}

function getFormat(collection: string): StoredFormat<StoredCollection> {
  return {
    key: `documents/${collection}`,
    version: 1,
    defaultValue: { documents: [], lists: {}, appliedEntryIds: [] },
  };
}
