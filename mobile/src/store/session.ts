import {
  isSessionRevoked,
  signInToFirebase,
  signOutOfFirebase,
} from '../api/authentication';
import { deletePushToken } from '../api/notifications';
import { createUserConnection } from '../api/userConnection';
import type { KeyValueStorage, Services } from '../services/services';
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

/** `locked`: requested from the Lock screen, by someone who may not be the user. */
type SignOutCause = SignOutReason | 'locked';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; signOutReason: SignOutReason | null }
  | { status: 'signedIn'; userData: UserData };

export type Session = Observable<SessionState> & {
  /** Resumes the stored session, without a network call. */
  restore: () => Promise<void>;
  signInWithToken: (token: string) => Promise<void>;
  /** Removes the user's local data. `revoked` and `locked` keep the outbox. Never rejects. */
  signOut: (cause?: SignOutCause) => Promise<void>;
  /** Signs out if the server denies the session. Never rejects. */
  check: () => Promise<void>;
};

type SessionSettings = Omit<UserDataSettings, 'userId' | 'onAccessDenied'> & {
  services: Pick<Services, 'push'>;
};

// Short, because the next sign-in waits for the sign-out to finish.
const UNREGISTER_TIMEOUT_MS = 3_000;

export function createSession(settings: SessionSettings): Session {
  const { firebase, storage, push } = settings.services;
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

  async function endSession(cause: SignOutCause | null): Promise<void> {
    const signOutReason = cause === 'locked' ? null : cause;
    state.setValue({ status: 'signedOut', signOutReason });
    if (lastUserData !== null) {
      const { userId } = lastUserData;
      const keepsOutbox = cause === 'revoked' || cause === 'locked';
      await lastUserData.close();
      await push.setEnabled(false).catch(logFailure);
      await removeUserKeys(storage, userId, keepsOutbox).catch(logFailure);
      await writeUserId(storage, null).catch(logFailure);
      // After a revocation or a deletion the server has removed the token.
      if (signOutReason === null) {
        await unregisterDevice(userId).catch(() => {});
      }
    }
    await signOutOfFirebase(firebase).catch(logFailure);
  }

  async function unregisterDevice(userId: string): Promise<void> {
    const timeoutMs = UNREGISTER_TIMEOUT_MS;
    const connection = createUserConnection({ firebase, userId, timeoutMs });
    await deletePushToken(connection, await push.getToken());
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
    activeCheck ??= endSessionIfRevoked().finally(() => {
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
          // Also completes a sign-out that the end of the process interrupted.
          await endSession(null);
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

    signOut: cause => runTransition(() => endSession(cause ?? null)),
  };
}

async function removeUserKeys(
  storage: KeyValueStorage,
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

function logFailure(error: unknown): void {
  console.warn('A sign-out step failed.', error);
}
