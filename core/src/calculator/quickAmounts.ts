import {
  acceptValue,
  rejectValue,
  type ParseResult,
} from '../input/parseResult';
import type { Money } from './conversion';

export const MAX_QUICK_AMOUNT_COUNT = 12;

/** `quickAmounts/{userId}_{position}` */
export type QuickAmount = Money & { userId: string; position: number };

export function isSameMoney(first: Money, second: Money): boolean {
  return first.amount === second.amount && first.currency === second.currency;
}

/** Returns the lowest free position for `money`, unless it is a duplicate. */
export function findQuickAmountPosition(
  quickAmounts: QuickAmount[],
  money: Money,
): ParseResult<number> {
  const position = Array.from(
    { length: MAX_QUICK_AMOUNT_COUNT },
    (_, index) => index,
  ).find(index =>
    quickAmounts.every(quickAmount => quickAmount.position !== index),
  );
  if (position === undefined) {
    return rejectValue('quick_amount_limit');
  }
  return quickAmounts.some(quickAmount => isSameMoney(quickAmount, money))
    ? rejectValue('quick_amount_duplicate')
    : acceptValue(position);
}
