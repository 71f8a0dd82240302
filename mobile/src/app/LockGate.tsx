import type { ReactNode } from 'react';
import { useSession } from '../hooks/useSession';
import SessionLock from './SessionLock';

type Props = { children: ReactNode };

/** The lock setting belongs to a session, so the sign-in screens have no lock. */
export default function LockGate({ children }: Props) {
  const { status } = useSession();
  return status === 'signedIn' ? (
    <SessionLock>{children}</SessionLock>
  ) : (
    children
  );
}
