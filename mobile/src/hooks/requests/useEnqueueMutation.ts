import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast, type Toast } from '../../components/common/toastContext';
import { useOutbox, type Mutation } from '../useOutbox';

type EnqueueMutation = (mutation: Mutation, toast?: Toast) => Promise<boolean>;

/**
 * Returns `enqueue` for one-tap actions. It shows `toast` and resolves true once
 * the mutation is stored, and reports a storage failure itself.
 */
export function useEnqueueMutation(): EnqueueMutation {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  const showToast = useToast();
  return useCallback(
    async (mutation, toast) => {
      try {
        await enqueue(mutation);
      } catch {
        showToast({ message: t('requests.sync.error.storage'), isError: true });
        return false;
      }
      if (toast !== undefined) {
        showToast(toast);
      }
      return true;
    },
    [enqueue, showToast, t],
  );
}
