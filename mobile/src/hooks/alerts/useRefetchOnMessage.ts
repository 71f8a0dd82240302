import { useEffect } from 'react';
import { useServices } from '../useServices';

/** Calls `refetch` on mount and after each notification that this device displays. */
export function useRefetchOnMessage(refetch: () => void): void {
  const { push } = useServices();
  useEffect(() => {
    refetch();
    return push.onMessage(() => refetch());
  }, [push, refetch]);
}
