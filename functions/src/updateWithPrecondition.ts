import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
} from 'firebase-admin/firestore';

/** `fields` are merged into the document; null skips the write. */
export type Transition<Fields, Result> = {
  fields: Partial<Fields> | null;
  result: Result;
};

const MAX_ATTEMPT_COUNT = 100;
const CONFLICT_STATUSES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/**
 * Compare-and-set on `lastUpdateTime`. `getTransition` runs again after each
 * conflict, so it must have no side effect. Unlike a transaction, this holds
 * no lock, so contended counters do not time out.
 */
export async function updateWithPrecondition<
  Fields extends DocumentData,
  Result,
>(
  reference: DocumentReference,
  getTransition: (current: Fields | null) => Transition<Fields, Result>,
): Promise<Result> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const snapshot = await reference.get();
    const current = (snapshot.data() as Fields | undefined) ?? null;
    const { fields, result } = getTransition(current);
    if (fields === null) {
      return result;
    }
    try {
      await (snapshot.exists
        ? reference.update(fields as DocumentData, {
            lastUpdateTime: snapshot.updateTime,
          })
        : reference.create(fields));
      return result;
    } catch (error) {
      if (!CONFLICT_STATUSES.includes((error as { code: GrpcStatus }).code)) {
        throw error;
      }
    }
  }
  throw new Error(
    `Update of ${reference.path} conflicted ${MAX_ATTEMPT_COUNT} times.`,
  );
}
