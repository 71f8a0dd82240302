import type { Session, SessionState, SignOutReason } from '../store/session';
import { useAppData } from './useAppData';
import { useObservable } from './useObservable';

type SessionResult = Pick<Session, 'signInWithToken' | 'signOut'> & {
  status: SessionState['status'];
  userId: string | null;
  signOutReason: SignOutReason | null;
};

export function useSession(): SessionResult {
  const { session } = useAppData();
  const state = useObservable(session);
  return {
    status: state.status,
    userId: state.status === 'signedIn' ? state.userData.userId : null,
    signOutReason: state.status === 'signedOut' ? state.signOutReason : null,
    signInWithToken: session.signInWithToken,
    signOut: session.signOut,
  };
}
