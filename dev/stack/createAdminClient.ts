import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../settings';

export type AdminClient = { app: App; firestore: Firestore; auth: Auth };

/** Returns firebase-admin connected to the emulators. */
export function createAdminClient(projectId = PROJECT_ID): AdminClient {
  // The SDK accepts these settings only through the environment.
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, randomUUID());
  return { app, firestore: getFirestore(app), auth: getAuth(app) };
}
