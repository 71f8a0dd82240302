import { useStoredValue, type StoredValueDefinition } from '../useStoredValue';

type LockSetting = {
  isEnabled: boolean;
  isLoading: boolean;
  /** Rejects if storage fails. */
  setIsEnabled: (isEnabled: boolean) => Promise<void>;
  /** Repeats a failed read. */
  reload: () => Promise<void>;
};

// Sign-out clears this value, which recovers a phone that can no longer authenticate.
const LOCK_SETTING: StoredValueDefinition<boolean> = {
  key: 'biometricLock',
  version: 1,
  defaultValue: false,
  scope: 'user',
};

export function useLockSetting(): LockSetting {
  const { value, isLoading, hasFailed, setValue, reload } =
    useStoredValue(LOCK_SETTING);
  return {
    // An unreadable setting must not bypass the lock.
    isEnabled: value || hasFailed,
    isLoading,
    setIsEnabled: setValue,
    reload,
  };
}
