import {
  formatCompactMoney,
  isSameMoney,
  type Money,
  type ParseResult,
  type QuickAmount,
} from '@morocota/core';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { QUICK_AMOUNTS_COLLECTION } from '../../api/quickAmountMutations';
import { useToast } from '../../components/common/toastContext';
import { createQuickAmountStore } from '../../store/quickAmountStore';
import { useUserData } from '../useAppData';
import { useOwnedDocuments } from '../useOwnedDocuments';

type QuickAmounts = {
  quickAmounts: QuickAmount[];
  /** Both report their outcome with a toast and never reject. */
  saveQuickAmount: (money: Money) => Promise<void>;
  deleteQuickAmount: (money: Money) => Promise<void>;
};

export function useQuickAmounts(): QuickAmounts {
  const { t } = useTranslation();
  const showToast = useToast();
  const userData = useUserData();
  const store = useMemo(() => createQuickAmountStore(userData), [userData]);
  const { documents, syncStatuses } = useOwnedDocuments<QuickAmount>({
    collection: QUICK_AMOUNTS_COLLECTION,
  });
  const quickAmounts = useMemo(
    () => listDistinctInOrder(documents),
    [documents],
  );

  const rejectedIds = [...syncStatuses.keys()]
    .filter(id => syncStatuses.get(id) === 'rejected')
    .join();
  useEffect(() => {
    if (rejectedIds === '') {
      return;
    }
    store.resolveConflicts().then(
      results => {
        if (results.some(isLimitReached)) {
          showToast({
            message: t('calculator.quickAmountLimit'),
            isError: true,
          });
        }
      },
      error => console.warn(`Saving ${rejectedIds} again failed.`, error),
    );
  }, [rejectedIds, store, showToast, t]);

  const saveQuickAmount = useCallback(
    async (money: Money) => {
      try {
        const result = await store.add(money);
        if (result.ok) {
          showToast({ message: t('calculator.quickAmountSaved') });
        } else if (isLimitReached(result)) {
          showToast({
            message: t('calculator.quickAmountLimit'),
            isError: true,
          });
        } else {
          showToast({
            message: t('calculator.quickAmountDuplicate'),
            isError: true,
          });
        }
      } catch {
        showToast({ message: t('common.saveFailed'), isError: true });
      }
    },
    [store, showToast, t],
  );

  const deleteQuickAmount = useCallback(
    async (money: Money) => {
      const amount = formatCompactMoney(money.amount, money.currency);
      try {
        await store.remove(money);
        showToast({
          message: t('calculator.quickAmountDeleted', { amount }),
          onUndo: () => saveQuickAmount(money),
        });
      } catch {
        showToast({ message: t('common.saveFailed'), isError: true });
      }
    },
    [store, saveQuickAmount, showToast, t],
  );

  return { quickAmounts, saveQuickAmount, deleteQuickAmount };
}

function listDistinctInOrder(quickAmounts: QuickAmount[]): QuickAmount[] {
  return [...quickAmounts]
    .sort((first, second) => first.position - second.position)
    .filter(
      (quickAmount, index, sorted) =>
        sorted.findIndex(other => isSameMoney(other, quickAmount)) === index,
    );
}

function isLimitReached(result: ParseResult<number>): boolean {
  return !result.ok && result.errorCode === 'quick_amount_limit';
}
