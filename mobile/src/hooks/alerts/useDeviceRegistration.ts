import type { PushToken } from '@morocota/core';
import { useEffect } from 'react';
import { getPushTokenId } from '../../api/notifications';
import { useOutbox } from '../useOutbox';
import { useServices } from '../useServices';
import { useStoredValue, type StoredValueDefinition } from '../useStoredValue';
import { useUserId } from '../useUserId';

// Both this value and the token document are removed when the session ends.
const IS_REGISTERED: StoredValueDefinition<boolean> = {
  key: 'isPushTokenRegistered',
  version: 1,
  defaultValue: false,
  scope: 'user',
};

/** Writes this device's `pushTokens` document, once per session, when `isNeeded`. */
export function useDeviceRegistration(isNeeded: boolean): void {
  const { push, clock } = useServices();
  const userId = useUserId();
  const { enqueue } = useOutbox();
  const {
    value: isRegistered,
    isLoading,
    setValue,
  } = useStoredValue(IS_REGISTERED);
  const shouldRegister = isNeeded && !isLoading && !isRegistered;

  useEffect(() => {
    async function registerDevice(): Promise<void> {
      const token = await push.getToken();
      const createdAt = clock.getNow().toISOString();
      await enqueue({
        type: 'set',
        collection: 'pushTokens',
        documentId: getPushTokenId(userId, token),
        fields: { userId, token, createdAt } satisfies PushToken,
      });
      await setValue(true);
    }

    if (shouldRegister) {
      registerDevice().catch(error =>
        console.warn('Push registration failed until the next launch.', error),
      );
    }
  }, [shouldRegister, push, clock, userId, enqueue, setValue]);
}
