import { replaceEqualDeep } from '@tanstack/react-query';
import {
  fetchDocument,
  fetchOwnedDocuments,
  fetchOwnedPage,
  type DocumentQuery,
  type Fields,
  type OwnedDocument,
  type PageQuery,
} from '../../api/documents';
import type { UserConnection } from '../../api/userConnection';
import type { KeyValueStorage } from '../../services/services';
import { createObservable, type Observable } from '../observable';
import type { OutboxEntry } from '../outbox/outboxEntries';
import type { StoredValue } from '../storedValue';
import {
  applyEntry,
  createCollectionView,
  selectDocuments,
  type CollectionState,
  type CollectionView,
} from './collectionState';
import {
  readCollection,
  removeCollection,
  writeCollection,
} from './collectionStorage';

export type ListQuery = DocumentQuery & {
  /** Distinguishes the lists of one collection; constant when filters change. */
  name?: string;
};

export const DEFAULT_LIST_NAME = 'all';

export type CollectionSnapshot = CollectionView &
  Pick<CollectionState, 'isRestored' | 'lists'>;

export type CollectionCache = Observable<CollectionSnapshot> & {
  /** Reads the stored documents, once. Never rejects. */
  restore: () => Promise<void>;
  refreshList: (query: ListQuery) => Promise<void>;
  refreshDocument: (documentId: string) => Promise<void>;
  loadPage: (
    query: PageQuery,
    cursor: OwnedDocument | null,
  ) => Promise<OwnedDocument[]>;
  /**
   * Records that the server has applied `entry`. Safe to repeat. `mergedFields`,
   * if given, is the server's outcome, and replaces the computed one.
   */
  recordAppliedEntry: (
    entry: OutboxEntry,
    mergedFields?: Fields | null,
  ) => Promise<void>;
};

type CollectionCacheSettings = {
  collection: string;
  connection: UserConnection;
  storage: KeyValueStorage;
  outboxEntries: StoredValue<OutboxEntry[]>;
};

/** By ID. Undefined: the document has left a list, and its state is unknown. */
type ReadResults = Map<string, OwnedDocument | null | undefined>;

export function createCollectionCache({
  collection,
  connection,
  storage,
  outboxEntries,
}: CollectionCacheSettings): CollectionCache {
  let state: CollectionState = {
    isRestored: false,
    documents: new Map(),
    lists: {},
    appliedEntryIds: [],
  };
  let restoration: Promise<void> | null = null;
  // A logical clock orders reads and commits, whose responses can arrive out of
  // order.
  let logicalTime = 0;
  const updateTimes = new Map<string, number>();
  const listTimes = new Map<string, number>();
  const snapshot = createObservable(createSnapshot());
  let lastEntries = getEntries();
  // A write to another collection must not render this one's screens again.
  outboxEntries.subscribe(() => {
    const entries = replaceEqualDeep(lastEntries, getEntries());
    if (entries !== lastEntries) {
      lastEntries = entries;
      setState(state);
    }
  });

  function getEntries(): OutboxEntry[] {
    return outboxEntries
      .getValue()
      .value.filter(({ mutation }) => mutation.collection === collection);
  }

  function createSnapshot(): CollectionSnapshot {
    const { isRestored, lists } = state;
    const entries = isRestored ? getEntries() : [];
    return { ...createCollectionView(state, entries), isRestored, lists };
  }

  function setState(nextState: CollectionState): void {
    state = nextState;
    snapshot.setValue(createSnapshot());
  }

  function restore(): Promise<void> {
    restoration ??= outboxEntries
      .load()
      .then(() => readCollection(storage, collection))
      .then(setState);
    return restoration;
  }

  async function startRead(): Promise<number> {
    await restore();
    return ++logicalTime;
  }

  // A response may or may not include a pending entry whose acknowledgement was
  // lost, so such a document keeps its cached version until the entry settles.
  function getPinnedIds(): Set<string> {
    return new Set(
      getEntries()
        .filter(({ rejection }) => rejection === null)
        .filter(
          ({ mutation, baseDocument }) =>
            baseDocument !== null || state.documents.has(mutation.documentId),
        )
        .map(({ mutation }) => mutation.documentId),
    );
  }

  async function finishRead(
    startTime: number,
    results: ReadResults,
    lists: CollectionState['lists'] = state.lists,
  ): Promise<void> {
    const pinnedIds = getPinnedIds();
    const documents = new Map(state.documents);
    let hasChanged = lists !== state.lists;
    for (const [id, document] of results) {
      if (pinnedIds.has(id) || (updateTimes.get(id) ?? 0) > startTime) {
        continue;
      }
      if (document === undefined) {
        documents.delete(id);
      } else {
        updateTimes.set(id, startTime);
        documents.set(id, replaceEqualDeep(documents.get(id), document));
      }
      hasChanged ||= documents.get(id) !== state.documents.get(id);
    }
    if (hasChanged) {
      setState({ ...state, documents, lists });
      // With storage full, the response is still worth showing.
      await writeCollection(storage, collection, state).catch(() => {});
    }
  }

  return {
    getValue: snapshot.getValue,
    subscribe: snapshot.subscribe,
    restore,

    async refreshList(query) {
      const { name = DEFAULT_LIST_NAME, filters = [] } = query;
      const startTime = await startRead();
      const fetchedDocuments = await fetchOwnedDocuments(connection, query);
      if ((listTimes.get(name) ?? 0) > startTime) {
        return;
      }
      listTimes.set(name, startTime);
      const results: ReadResults = new Map();
      selectDocuments(state.documents, filters).forEach(({ id }) =>
        results.set(id, undefined),
      );
      fetchedDocuments.forEach(document => results.set(document.id, document));
      const lists = { ...state.lists, [name]: filters };
      await finishRead(
        startTime,
        results,
        replaceEqualDeep(state.lists, lists),
      );
    },

    async refreshDocument(id) {
      const startTime = await startRead();
      const fields = await fetchDocument(connection, `${collection}/${id}`);
      await finishRead(startTime, new Map([[id, fields && { ...fields, id }]]));
    },

    async loadPage(query, cursor) {
      const startTime = await startRead();
      const page = await fetchOwnedPage(connection, query, cursor);
      await finishRead(
        startTime,
        new Map(page.map(document => [document.id, document])),
      );
      return page;
    },

    async recordAppliedEntry(entry, mergedFields) {
      const { documentId } = entry.mutation;
      await restore();
      if (!state.appliedEntryIds.includes(entry.id)) {
        const documents = new Map(state.documents);
        if (mergedFields === undefined) {
          applyEntry(documents, entry);
        } else {
          documents.set(
            documentId,
            mergedFields && { ...mergedFields, id: documentId },
          );
        }
        updateTimes.set(documentId, ++logicalTime);
        const appliedEntryIds = getEntries()
          .map(({ id }) => id)
          .filter(id => id === entry.id || state.appliedEntryIds.includes(id));
        setState({ ...state, documents, appliedEntryIds });
      }
      // A stored cache without the entry would hide it after a restart, and
      // failing here would block the outbox.
      await writeCollection(storage, collection, state).catch(() =>
        removeCollection(storage, collection),
      );
    },
  };
}
