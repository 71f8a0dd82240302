import type { QuickAmount } from '@morocota/core';
import type { DocumentTarget, Mutation } from './mutations';

export const QUICK_AMOUNTS_COLLECTION = 'quickAmounts';

export function createQuickAmountMutation(quickAmount: QuickAmount): Mutation {
  const { userId, position, amount, currency } = quickAmount;
  return {
    type: 'create',
    ...getTarget(quickAmount),
    fields: { userId, position, amount, currency },
  };
}

export function deleteQuickAmountMutation(quickAmount: QuickAmount): Mutation {
  return { type: 'delete', ...getTarget(quickAmount) };
}

function getTarget({ userId, position }: QuickAmount): DocumentTarget {
  return {
    collection: QUICK_AMOUNTS_COLLECTION,
    documentId: `${userId}_${position}`,
  };
}
