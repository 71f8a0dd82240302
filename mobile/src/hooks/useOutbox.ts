import type { Outbox } from '../store/outbox/outbox';
import type { OutboxEntry } from '../store/outbox/outboxEntries';
import { useUserData } from './useAppData';
import { useObservable } from './useObservable';

export type { Mutation, RejectionCause } from '../api/mutations';
export type { SyncStatus } from '../store/documents/collectionState';
export type { SubmitResult } from '../store/outbox/outbox';
export type { OutboxEntry };

/** The same object for the whole session. */
export function useOutbox(): Outbox {
  return useUserData().outbox;
}

/** Pending and rejected entries, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return useObservable(useUserData().outboxEntries).value;
}
