import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  getFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export type FirebaseClient = {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
};

export type FirebaseClientSettings = {
  options: FirebaseOptions;
  functionsRegion: string;
  authPersistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
};

export function createFirebaseClient({
  options,
  functionsRegion,
  authPersistence,
  appName,
}: FirebaseClientSettings): FirebaseClient {
  // Firestore would write each failed request, with client names and phones,
  // to the device log.
  setLogLevel('silent');
  const app = initializeApp(options, { name: appName ?? 'morocota' });
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
