import type { User } from '@morocota/core';
import { useContext, useSyncExternalStore } from 'react';
import { UserDataContext } from '../store/appData';

/** Null when signed out, and until the user document is first fetched. */
export function useUser(): User | null {
  const userData = useContext(UserDataContext);
  const users = userData?.getCollection('users');
  const user = useSyncExternalStore(
    users?.subscribe ?? subscribeNoop,
    () => userData && users?.getValue().documents.get(userData.userId),
  );
  return (user as User | null | undefined) ?? null;
}

function subscribeNoop(): () => void {
  return () => {};
}
