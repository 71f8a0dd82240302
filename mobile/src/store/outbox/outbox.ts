import {
  commitMutation,
  getPath,
  type CommitResult,
  type Mutation,
} from '../../api/mutations';
import type { UserConnection } from '../../api/userConnection';
import { createId } from '../createId';
import type { CollectionCache } from '../documents/collectionCache';
import { createObservable } from '../observable';
import { createSerialQueue } from '../serialQueue';
import type { StoredValue } from '../storedValue';
import {
  appendEntry,
  removeAppliedEntry,
  removeRejectedEntry,
  selectNextEntry,
  setRejection,
  type OutboxEntry,
} from './outboxEntries';

export type SubmitResult = CommitResult | { status: 'queued' };

export type Outbox = {
  /** Resolves once the mutation is stored. Rejects if storage fails. */
  enqueue: (mutation: Mutation) => Promise<void>;
  /**
   * Like `enqueue`, but waits briefly for the server when online. A rejection
   * within that time leaves no entry: the caller shows it and keeps its input.
   */
  submit: (mutation: Mutation) => Promise<SubmitResult>;
  retry: (entryId: string) => Promise<void>;
  discard: (entryId: string) => Promise<void>;
  /** Sends entries until none is left or one attempt fails. Never rejects. */
  drain: () => Promise<void>;
  stop: () => void;
};

type Commit = { entryId: string; result: CommitResult };

type OutboxSettings = {
  connection: UserConnection;
  entries: StoredValue<OutboxEntry[]>;
  getCollection: (collection: string) => CollectionCache;
  getNow: () => Date;
  isOnline: () => boolean;
};

const SUBMIT_TIMEOUT_MS = 2_000;
const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

export function createOutbox({
  connection,
  entries,
  getCollection,
  getNow,
  isOnline,
}: OutboxSettings): Outbox {
  const runAppend = createSerialQueue();
  const lastCommit = createObservable<Commit | null>(null);
  let activeDrain: Promise<void> | null = null;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = MIN_BACKOFF_MS;
  let isStopped = false;

  /** Resolves the ID of the stored entry. */
  function append(mutation: Mutation): Promise<string> {
    return runAppend(async () => {
      const cache = getCollection(mutation.collection);
      await cache.restore();
      const entry: OutboxEntry = {
        id: mutation.id ?? createId(),
        // The same value that a restart would read: no undefined fields.
        mutation: JSON.parse(JSON.stringify(mutation)),
        baseDocument:
          cache.getValue().documents.get(mutation.documentId) ?? null,
        rejection: null,
      };
      await entries.update(current => appendEntry(current, entry));
      return entry.id;
    });
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const { id, mutation } = entry;
    const cache = getCollection(mutation.collection);
    const result = await commitMutation(connection, id, mutation, getNow());
    if (result.status === 'applied') {
      // Cache first: a restart between the two writes must not hide the change.
      await cache.recordAppliedEntry(entry, result.mergedFields);
      await entries.update(current => removeAppliedEntry(current, entry));
    } else {
      await entries.update(current => setRejection(current, id, result.cause));
    }
    lastCommit.setValue({ entryId: id, result });
    const isJustRead = 'mergedFields' in result;
    if (!isJustRead && !hasPendingEntry(getPath(mutation))) {
      // Picks up changes by other devices; after a failure the next read does.
      cache.refreshDocument(mutation.documentId).catch(() => {});
    }
  }

  function hasPendingEntry(path: string): boolean {
    return entries
      .getValue()
      .value.some(
        entry => entry.rejection === null && getPath(entry.mutation) === path,
      );
  }

  function getNextEntry(): OutboxEntry | null {
    return isStopped ? null : selectNextEntry(entries.getValue().value);
  }

  async function sendEntries(): Promise<void> {
    clearTimeout(backoffTimer);
    try {
      await entries.load();
      for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
        await sendEntry(entry);
        backoffMs = MIN_BACKOFF_MS;
      }
    } catch {
      if (!isStopped) {
        backoffTimer = setTimeout(drain, backoffMs);
        backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      }
    } finally {
      activeDrain = null;
    }
  }

  function drain(): Promise<void> {
    activeDrain ??= sendEntries();
    return activeDrain;
  }

  function waitForResult(entryId: string): Promise<SubmitResult> {
    return new Promise(resolve => {
      const finish = (result: SubmitResult): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve(result);
      };
      const finishAsQueued = (): void => finish({ status: 'queued' });
      const timer = setTimeout(finishAsQueued, SUBMIT_TIMEOUT_MS);
      const unsubscribe = lastCommit.subscribe(() => {
        const commit = lastCommit.getValue();
        if (commit?.entryId === entryId) {
          finish(commit.result);
        }
      });
      drain().then(finishAsQueued);
    });
  }

  async function enqueue(mutation: Mutation): Promise<void> {
    await append(mutation);
    drain();
  }

  function discard(entryId: string): Promise<void> {
    return entries.update(current => removeRejectedEntry(current, entryId));
  }

  return {
    enqueue,
    discard,
    drain,

    async submit(mutation) {
      if (!isOnline()) {
        await enqueue(mutation);
        return { status: 'queued' };
      }
      const entryId = await append(mutation);
      const result = await waitForResult(entryId);
      if (result.status === 'rejected') {
        await discard(entryId);
      }
      return result;
    },

    async retry(entryId) {
      await entries.update(current => setRejection(current, entryId, null));
      drain();
    },

    stop() {
      isStopped = true;
      clearTimeout(backoffTimer);
    },
  };
}
