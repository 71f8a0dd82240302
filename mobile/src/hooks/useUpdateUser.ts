import type { User } from '@morocota/core';
import { useCallback } from 'react';
import type { SubmitResult } from '../store/outbox/outbox';
import { useUserData } from './useAppData';

type Preferences = Pick<User, 'onboardedAt' | 'defaultRate' | 'language'>;

/** `useUser` shows the change as soon as it is stored, before the result. */
export function useUpdateUser(): (
  fields: Partial<Preferences>,
) => Promise<SubmitResult> {
  const { outbox, userId } = useUserData();
  return useCallback(
    fields =>
      outbox.submit({
        type: 'update',
        collection: 'users',
        documentId: userId,
        fields,
      }),
    [outbox, userId],
  );
}
