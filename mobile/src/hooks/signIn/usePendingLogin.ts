import { LOGIN_CODE_LIFETIME_MINUTES, MINUTE_MS } from '@morocota/core';
import { useCallback } from 'react';
import { useServices } from '../useServices';
import { useStoredValue, type StoredValueDefinition } from '../useStoredValue';

type PendingLogin = { email: string; validUntilMs: number };

type PendingLoginResult = {
  /** The address whose code is still valid, if any. */
  pendingEmail: string | null;
  setPendingEmail: (email: string | null) => void;
};

const PENDING_LOGIN: StoredValueDefinition<PendingLogin | null> = {
  key: 'pendingLogin',
  version: 1,
  defaultValue: null,
  scope: 'device',
};

/** Android may kill the app while its user reads the code in a mail app. */
export function usePendingLogin(): PendingLoginResult {
  const { clock } = useServices();
  const { value, setValue } = useStoredValue(PENDING_LOGIN);
  const setPendingEmail = useCallback(
    (email: string | null) => {
      const validUntilMs =
        clock.getNow().getTime() + LOGIN_CODE_LIFETIME_MINUTES * MINUTE_MS;
      // Sign-in works without the stored value.
      setValue(email === null ? null : { email, validUntilMs }).catch(() => {});
    },
    [clock, setValue],
  );
  const isValid =
    value !== null && clock.getNow().getTime() < value.validUntilMs;
  return { pendingEmail: isValid ? value.email : null, setPendingEmail };
}
