import type { QuickAmount } from '@morocota/core';
import type { DocumentTarget, Mutation } from './mutations';

export const QUICK_AMOUNTS_COLLECTION = 'quickAmounts';

export function buildSaveQuickAmountMutation(
  quickAmount: QuickAmount,
): Mutation {
  const { userId, position, amount, currency } = quickAmount;
  return {
    type: 'create',
    ...getTarget(quickAmount),
    fields: { userId, position, amount, currency },
  };
}

/** Rejected if another device has reused the position. */
export function buildDeleteQuickAmountMutation(
  quickAmount: QuickAmount,
): Mutation {
  const { amount, currency } = quickAmount;
  return {
    type: 'delete',
    ...getTarget(quickAmount),
    preconditions: [
      { expectedFields: { amount, currency }, onConflict: 'reject' },
    ],
  };
}

function getTarget({ userId, position }: QuickAmount): DocumentTarget {
  return {
    collection: QUICK_AMOUNTS_COLLECTION,
    documentId: `${userId}_${position}`,
  };
}
