import {
  findQuickAmountPosition,
  isSameMoney,
  type Money,
  type ParseResult,
  type QuickAmount,
} from '@morocota/core';
import type { OwnedDocument } from '../api/documents';
import {
  buildSaveQuickAmountMutation,
  buildDeleteQuickAmountMutation,
  QUICK_AMOUNTS_COLLECTION,
} from '../api/quickAmountMutations';
import { selectDocuments } from './documents/collectionState';
import { createSerialQueue } from './serialQueue';
import type { UserData } from './userData';

export type QuickAmountStore = {
  /** Resolves the new position, or the reason why there is none. */
  add: (money: Money) => Promise<ParseResult<number>>;
  remove: (money: Money) => Promise<void>;
  /** Discards rejected writes, and repeats `add` where another device took the position. */
  resolveConflicts: () => Promise<ParseResult<number>[]>;
};

export function createQuickAmountStore(userData: UserData): QuickAmountStore {
  const { userId, outbox, outboxEntries } = userData;
  const cache = userData.getCollection(QUICK_AMOUNTS_COLLECTION);
  // Each operation must see the result of the previous one to pick a position.
  const runInOrder = createSerialQueue();

  async function listQuickAmounts(): Promise<QuickAmount[]> {
    await cache.restore();
    return selectDocuments(
      cache.getValue().documents,
    ) as OwnedDocument<QuickAmount>[];
  }

  async function add(money: Money): Promise<ParseResult<number>> {
    const position = findQuickAmountPosition(await listQuickAmounts(), money);
    if (position.ok) {
      await outbox.enqueue(
        buildSaveQuickAmountMutation({
          ...money,
          userId,
          position: position.value,
        }),
      );
    }
    return position;
  }

  // Two offline devices can save one amount in two positions.
  async function remove(money: Money): Promise<void> {
    for (const quickAmount of await listQuickAmounts()) {
      if (isSameMoney(quickAmount, money)) {
        await outbox.enqueue(buildDeleteQuickAmountMutation(quickAmount));
      }
    }
  }

  async function resolveConflicts(): Promise<ParseResult<number>[]> {
    await cache.refreshList({ collection: QUICK_AMOUNTS_COLLECTION });
    const rejectedEntries = outboxEntries
      .getValue()
      .value.filter(
        ({ mutation, rejection }) =>
          rejection !== null &&
          mutation.collection === QUICK_AMOUNTS_COLLECTION,
      );
    const results = [];
    for (const { id, mutation } of rejectedEntries) {
      await outbox.discard(id);
      // Saving again after any other rejection would repeat it forever.
      const isPositionTaken = cache
        .getValue()
        .documents.get(mutation.documentId);
      if (mutation.type === 'create' && isPositionTaken) {
        results.push(
          await runInOrder(() => add(mutation.fields as QuickAmount)),
        );
      }
    }
    return results;
  }

  return {
    add: money => runInOrder(() => add(money)),
    remove: money => runInOrder(() => remove(money)),
    resolveConflicts,
  };
}
