import {
  isSessionRevoked,
  signInToFirebase,
  signOutOfFirebase,
} from '../api/authentication';
import { createObservable, type Observable } from './observable';
import { OUTBOX_FORMAT } from './outbox/outboxEntries';
import { createUserStorage } from './scopedStorage';
import { createSerialQueue } from './serialQueue';
import { readUserId, writeUserId } from './storedUserId';
import {
  createUserData,
  type UserData,
  type UserDataSettings,
} from './userData';

export type SignOutReason = 'revoked' | 'deleted';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; signOutReason: SignOutReason | null }
  | { status: 'signedIn'; userData: UserData };

export type Session = Observable<SessionState> & {
  /** Resumes the stored session, without a network call. */
  restore: () => Promise<void>;
  signInWithToken: (token: string) => Promise<void>;
  /** Removes the user's local data. `revoked` keeps the outbox. */
  signOut: (reason?: SignOutReason) => Promise<void>;
  /** Signs out if the server denies the session. Never rejects. */
  check: () => Promise<void>;
};

type SessionSettings = Omit<UserDataSettings, 'userId' | 'onAccessDenied'>;

export function createSession(settings: SessionSettings): Session {
  const { firebase, storage } = settings.services;
  const state = createObservable<SessionState>({ status: 'loading' });
  const runTransition = createSerialQueue();
  // Outlives its session: a deletion can be confirmed after the revocation
  // that it causes.
  let lastUserData: UserData | null = null;
  let activeCheck: Promise<void> | null = null;

  async function openUserData(userId: string): Promise<UserData> {
    await lastUserData?.close();
    const userData = createUserData({
      ...settings,
      userId,
      onAccessDenied: check,
    });
    lastUserData = userData;
    await userData.restore();
    return userData;
  }

  async function endSession(reason: SignOutReason | null): Promise<void> {
    state.setValue({ status: 'signedOut', signOutReason: reason });
    try {
      if (lastUserData !== null) {
        await lastUserData.close();
        await removeUserKeys(lastUserData.userId, reason === 'revoked');
      }
      await writeUserId(storage, null);
    } finally {
      await signOutOfFirebase(firebase);
    }
  }

  async function removeUserKeys(
    userId: string,
    keepsOutbox: boolean,
  ): Promise<void> {
    const userStorage = createUserStorage(storage, userId);
    const keys = await userStorage.getAllKeys();
    await Promise.all(
      keys
        .filter(key => !(keepsOutbox && key.startsWith(OUTBOX_FORMAT.key)))
        .map(userStorage.removeItem),
    );
  }

  async function endSessionIfRevoked(): Promise<void> {
    const checkedState = state.getValue();
    if (
      checkedState.status === 'signedIn' &&
      (await isSessionRevoked(firebase, checkedState.userData.userId))
    ) {
      await runTransition(async () => {
        if (state.getValue() === checkedState) {
          await endSession('revoked');
        }
      });
    }
  }

  function check(): Promise<void> {
    activeCheck ??= endSessionIfRevoked()
      .catch(error => console.warn('The session check failed.', error))
      .finally(() => {
        activeCheck = null;
      });
    return activeCheck;
  }

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    check,

    restore: () =>
      runTransition(async () => {
        const userId = await readUserId(storage).catch(() => null);
        if (userId === null) {
          state.setValue({ status: 'signedOut', signOutReason: null });
          return;
        }
        const userData = await openUserData(userId);
        state.setValue({ status: 'signedIn', userData });
      }),

    signInWithToken: token =>
      runTransition(async () => {
        const userId = await signInToFirebase(firebase, token);
        await writeUserId(storage, userId);
        const userData = await openUserData(userId);
        // The user document selects the first screen. After a failure,
        // synchronization fetches it.
        await userData
          .getCollection('users')
          .refreshDocument(userId)
          .catch(() => {});
        state.setValue({ status: 'signedIn', userData });
      }),

    signOut: reason => runTransition(() => endSession(reason ?? null)),
  };
}
