import { DAY_MS } from '@morocota/core';
import {
  arrayRemove,
  arrayUnion,
  doc,
  increment,
  writeBatch,
  type FieldValue,
  type Firestore,
} from 'firebase/firestore/lite';
import { toApiError, type ApiErrorCode } from './apiError';
import { areValuesEqual } from './areValuesEqual';
import { fetchDocument, type Fields } from './documents';
import type { UserConnection } from './userConnection';

export type DocumentTarget = { collection: string; documentId: string };

/** Only the changed fields, so that changes from another device survive. */
export type DocumentChanges = {
  fields?: Fields;
  increments?: Record<string, number>;
  /** Per array field, one element to append unless an equal one is present. */
  arrayAppends?: Fields;
  /** Per array field, one element to remove, compared by value. */
  arrayRemovals?: Fields;
};

/** For a write that is right only if no other device has changed the document. */
export type Precondition = {
  expectedFields: Fields;
  /** `omitFields` sends the rest of an update, without its `fields`. */
  onConflict: 'reject' | 'omitFields';
};

/** A write to one document, as JSON. `fields` never contains `id`. */
export type Mutation = DocumentTarget & {
  /** A fixed ID makes every repetition of the mutation a no-op. */
  id?: string;
  preconditions?: Precondition[];
} & (
    | { type: 'create' | 'set'; fields: Fields }
    | ({ type: 'update' } & DocumentChanges)
    | { type: 'delete' }
  );

const REJECTION_CAUSES = [
  'permission-denied',
  'not-found',
  'invalid-argument',
] as const satisfies ApiErrorCode[];

export type RejectionCause = (typeof REJECTION_CAUSES)[number];

export type CommitResult =
  | {
      status: 'applied';
      /** Only after a conflict: the stored fields, or null if the document is gone. */
      mergedFields?: Fields | null;
    }
  | { status: 'rejected'; cause: RejectionCause };

const RECEIPT_LIFETIME_MS = 90 * DAY_MS;

/**
 * Applies `mutation` at most once per `mutationId`. Throws an ApiError if the
 * outcome is unknown, in which case the caller repeats the call.
 */
export async function commitMutation(
  connection: UserConnection,
  mutationId: string,
  mutation: Mutation,
  now: Date,
): Promise<CommitResult> {
  const { userId } = connection;
  const receiptPath = `appliedMutations/${userId}_${mutationId}`;
  const expiresAt = new Date(now.getTime() + RECEIPT_LIFETIME_MS);
  const checkedMutation = await checkPreconditions(connection, mutation);
  const cause =
    checkedMutation === null
      ? 'permission-denied'
      : await getRejectionCause(
          connection.run(firestore =>
            createBatch(firestore, checkedMutation)
              .set(doc(firestore, receiptPath), { userId, expiresAt })
              .commit(),
          ),
        );
  // A replay is refused too, because its receipt exists.
  if (
    cause === null ||
    (await fetchDocument(connection, receiptPath)) !== null
  ) {
    return checkedMutation === mutation
      ? { status: 'applied' }
      : {
          status: 'applied',
          mergedFields: await fetchDocument<Fields>(
            connection,
            getPath(mutation),
          ),
        };
  }
  const isDeleted = await isTargetDeleted(connection, mutation, cause);
  return { status: 'rejected', cause: isDeleted ? 'not-found' : cause };
}

/** Returns the mutation to send, or null if a conflict rejects it. */
async function checkPreconditions(
  connection: UserConnection,
  mutation: Mutation,
): Promise<Mutation | null> {
  if (mutation.preconditions === undefined) {
    return mutation;
  }
  const document = await fetchDocument<Fields>(connection, getPath(mutation));
  const conflicts = mutation.preconditions.filter(
    ({ expectedFields }) =>
      document !== null &&
      !areValuesEqual(document, { ...document, ...expectedFields }),
  );
  if (conflicts.length === 0) {
    return mutation;
  }
  const canOmitFields = conflicts.every(
    ({ onConflict }) => onConflict === 'omitFields',
  );
  return canOmitFields && mutation.type === 'update'
    ? { ...mutation, fields: {} }
    : null;
}

/** Resolves null if `commit` succeeds, and rethrows an error that is no rejection. */
async function getRejectionCause(
  commit: Promise<void>,
): Promise<RejectionCause | null> {
  try {
    await commit;
    return null;
  } catch (error) {
    const { code } = toApiError(error);
    const cause = REJECTION_CAUSES.find(candidate => candidate === code);
    if (cause === undefined) {
      throw error;
    }
    return cause;
  }
}

// The rules deny an update of an absent document before Firestore can report
// not-found.
async function isTargetDeleted(
  connection: UserConnection,
  mutation: Mutation,
  cause: RejectionCause,
): Promise<boolean> {
  if (mutation.type !== 'update' || cause !== 'permission-denied') {
    return false;
  }
  try {
    return (await fetchDocument(connection, getPath(mutation))) === null;
  } catch (error) {
    if (toApiError(error).code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

export function getPath({ collection, documentId }: DocumentTarget): string {
  return `${collection}/${documentId}`;
}

function createBatch(
  firestore: Firestore,
  mutation: Mutation,
): ReturnType<typeof writeBatch> {
  const batch = writeBatch(firestore);
  const reference = doc(firestore, getPath(mutation));
  switch (mutation.type) {
    case 'create':
    case 'set':
      return batch.set(reference, mutation.fields);
    case 'update':
      return batch.update(reference, {
        ...mutation.fields,
        ...createTransforms(mutation.increments, increment),
        ...createTransforms(mutation.arrayAppends, arrayUnion),
        ...createTransforms(mutation.arrayRemovals, arrayRemove),
      });
    case 'delete':
      return batch.delete(reference);
  }
}

function createTransforms<Operand>(
  operands: Record<string, Operand> | undefined,
  createTransform: (operand: Operand) => FieldValue,
): Record<string, FieldValue> {
  return Object.fromEntries(
    Object.entries(operands ?? {}).map(([field, operand]) => [
      field,
      createTransform(operand),
    ]),
  );
}
