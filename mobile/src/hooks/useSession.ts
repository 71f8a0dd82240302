import type { Session, SessionState, SignOutReason } from '../store/session';
import { useAppData } from './useAppData';
import { useObservable } from './useObservable';

type SessionResult = Pick<Session, 'signInWithToken' | 'signOut'> & {
  status: SessionState['status'];

  signOutReason: SignOutReason | null;
};

export function useSession(): SessionResult {
  const { session } = useAppData();
  const state = useObservable(session);
  return {
    status: state.status,

    signOutReason: state.status === 'signedOut' ? state.signOutReason : null,
    signInWithToken: session.signInWithToken,
    signOut: session.signOut,
  };
}
