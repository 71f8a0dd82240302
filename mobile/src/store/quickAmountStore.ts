import {
  findQuickAmountPosition,
  isSameMoney,
  type Money,
  type ParseResult,
  type QuickAmount,
} from '@morocota/core';
import type { OwnedDocument } from '../api/documents';
import {
  createQuickAmountMutation,
  deleteQuickAmountMutation,
  QUICK_AMOUNTS_COLLECTION,
} from '../api/quickAmountMutations';
import { selectDocuments } from './documents/collectionState';
import { createSerialQueue } from './serialQueue';
import type { UserData } from './userData';

export type QuickAmountStore = {
  /** Resolves the new position, or the reason why there is none. */
  add: (money: Money) => Promise<ParseResult<number>>;
  remove: (money: Money) => Promise<void>;
  /** Saves again each amount whose position another device took first. */
  resolveConflicts: () => Promise<void>;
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
        createQuickAmountMutation({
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
        await outbox.enqueue(deleteQuickAmountMutation(quickAmount));
      }
    }
  }

  async function resolveConflicts(): Promise<void> {
    await cache.refreshList({ collection: QUICK_AMOUNTS_COLLECTION });
    await runInOrder(async () => {
      for (const { id, mutation, rejection } of outboxEntries.getValue()
        .value) {
        if (
          rejection !== null &&
          mutation.type === 'create' &&
          mutation.collection === QUICK_AMOUNTS_COLLECTION
        ) {
          await outbox.discard(id);
          // After any other rejection, saving again would repeat it forever.
          if (cache.getValue().documents.get(mutation.documentId)) {
            await add(mutation.fields as QuickAmount);
          }
        }
      }
    });
  }

  return {
    add: money => runInOrder(() => add(money)),
    remove: money => runInOrder(() => remove(money)),
    resolveConflicts,
  };
}
