import { useEffect } from 'react';
import { useRecentRequests } from '../hooks/requests/useRecentRequests';
import {
  useStoredValue,
  type StoredValueDefinition,
} from '../hooks/useStoredValue';

const IS_PREFETCHED: StoredValueDefinition<boolean> = {
  scope: 'user',
  key: 'areRequestsPrefetched',
  version: 1,
  defaultValue: false,
};

/**
 * Caches the requests once after sign-in, so that their first use can be
 * offline. Later launches read that cache only when a screen needs it.
 */
export default function RequestPrefetch() {
  const {
    value: isPrefetched,
    isLoading,
    setValue,
  } = useStoredValue(IS_PREFETCHED);
  return isLoading || isPrefetched ? null : (
    <RequestLoader setIsPrefetched={setValue} />
  );
}

type LoaderProps = {
  setIsPrefetched: (isPrefetched: boolean) => Promise<void>;
};

function RequestLoader({ setIsPrefetched }: LoaderProps) {
  const { isLoaded } = useRecentRequests();
  useEffect(() => {
    if (isLoaded) {
      // After a failure, the next launch repeats the prefetch.
      setIsPrefetched(true).catch(() => {});
    }
  }, [isLoaded, setIsPrefetched]);
  return null;
}
