import type { Outbox } from '../store/outbox/outbox';
import type { OutboxEntry } from '../store/outbox/outboxEntries';
import { useUserData } from './useAppData';
import { useObservable } from './useObservable';

export type { Mutation, RejectionCause } from '../api/mutations';
export type { SyncStatus } from '../store/documents/collectionState';
export type { SubmitResult } from '../store/outbox/outbox';
export type { OutboxEntry };

type OutboxResult = Pick<Outbox, 'enqueue' | 'submit' | 'retry' | 'discard'> & {
  /** Pending and rejected entries, oldest first. */
  entries: OutboxEntry[];
};

/** The functions keep their identity for the whole session. */
export function useOutbox(): OutboxResult {
  const { outbox, outboxEntries } = useUserData();
  const { enqueue, submit, retry, discard } = outbox;
  const entries = useObservable(outboxEntries).value;
  return { enqueue, submit, retry, discard, entries };
}
