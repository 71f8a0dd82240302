import type { OwnedDocument } from '../../api/documents';
import {
  getPath,
  type Mutation,
  type RejectionCause,
} from '../../api/mutations';
import type { StoredFormat } from '../versionedStorage';

export type OutboxEntry = {
  id: string;
  mutation: Mutation;
  /** The document as the user saw it before the mutation, if it was known. */
  baseDocument: OwnedDocument | null;
  /** Null while the entry is pending. */
  rejection: RejectionCause | null;
};

export const OUTBOX_FORMAT: StoredFormat<OutboxEntry[]> = {
  key: 'outbox',
  version: 1,
  defaultValue: [],
};

/** Returns the oldest pending entry that does not depend on a rejected create. */
export function selectNextEntry(entries: OutboxEntry[]): OutboxEntry | null {
  const blockedPaths = new Set<string>();
  for (const entry of entries) {
    const path = getPath(entry.mutation);
    if (isRejectedCreate(entry)) {
      blockedPaths.add(path);
    } else if (entry.rejection === null && !blockedPaths.has(path)) {
      return entry;
    }
  }
  return null;
}

export function appendEntry(
  entries: OutboxEntry[],
  entry: OutboxEntry,
): OutboxEntry[] {
  const isDuplicate = entries.some(({ id }) => id === entry.id);
  return isDuplicate ? entries : removeCancelledCreates([...entries, entry]);
}

export function setRejection(
  entries: OutboxEntry[],
  entryId: string,
  rejection: RejectionCause | null,
): OutboxEntry[] {
  return removeCancelledCreates(
    entries.map(entry =>
      entry.id === entryId ? { ...entry, rejection } : entry,
    ),
  );
}

/** An applied set or delete supersedes the document's earlier rejections. */
export function removeAppliedEntry(
  entries: OutboxEntry[],
  appliedEntry: OutboxEntry,
): OutboxEntry[] {
  const appliedIndex = entries.findIndex(({ id }) => id === appliedEntry.id);
  const isSuperseded = (entry: OutboxEntry, index: number): boolean =>
    appliedEntry.mutation.type !== 'update' &&
    index < appliedIndex &&
    entry.rejection !== null &&
    hasSameTarget(entry, appliedEntry);
  return entries.filter(
    (entry, index) => index !== appliedIndex && !isSuperseded(entry, index),
  );
}

/** Discarding a create also discards the later changes to its document. */
export function removeRejectedEntry(
  entries: OutboxEntry[],
  entryId: string,
): OutboxEntry[] {
  const rejectedEntry = entries.find(
    ({ id, rejection }) => id === entryId && rejection !== null,
  );
  if (rejectedEntry === undefined) {
    return entries;
  }
  const removedEntries = isRejectedCreate(rejectedEntry)
    ? selectDependents(entries, rejectedEntry)
    : [];
  return entries.filter(
    entry => entry !== rejectedEntry && !removedEntries.includes(entry),
  );
}

export function isRejectedCreate(entry: OutboxEntry): boolean {
  return entry.rejection !== null && entry.mutation.type === 'create';
}

/** Deleting a document whose create was rejected needs no server call. */
function removeCancelledCreates(entries: OutboxEntry[]): OutboxEntry[] {
  return entries
    .filter(isRejectedCreate)
    .filter(entry => selectDependents(entries, entry).some(isDelete))
    .reduce((kept, entry) => removeRejectedEntry(kept, entry.id), entries);
}

/** Returns the later entries of the same document, up to its next delete. */
function selectDependents(
  entries: OutboxEntry[],
  createEntry: OutboxEntry,
): OutboxEntry[] {
  const laterEntries = entries
    .slice(entries.indexOf(createEntry) + 1)
    .filter(entry => hasSameTarget(entry, createEntry));
  const deleteIndex = laterEntries.findIndex(isDelete);
  return deleteIndex < 0
    ? laterEntries
    : laterEntries.slice(0, deleteIndex + 1);
}

function isDelete(entry: OutboxEntry): boolean {
  return entry.mutation.type === 'delete';
}

function hasSameTarget(first: OutboxEntry, second: OutboxEntry): boolean {
  return getPath(first.mutation) === getPath(second.mutation);
}
