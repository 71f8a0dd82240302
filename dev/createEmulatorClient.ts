import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  createFirebaseClient,
  type FirebaseClient,
  type FirebaseClientSettings,
} from '../mobile/src/api/firebaseClient';
import { FUNCTIONS_REGION, LOOPBACK_HOST, PORTS, PROJECT_ID } from './settings';

type Settings = Pick<FirebaseClientSettings, 'authPersistence' | 'appName'> & {
  host?: string;
  /** Sends the requests of all three services through a network proxy. */
  proxyPort?: number;
};

/** Returns the app's Firebase client, connected to the emulators. */
export function createEmulatorClient({
  host = LOOPBACK_HOST,
  proxyPort,
  ...clientSettings
}: Settings): FirebaseClient {
  const client = createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'emulator' },
    functionsRegion: FUNCTIONS_REGION,
    ...clientSettings,
  });
  connectAuthEmulator(
    client.auth,
    `http://${host}:${proxyPort ?? PORTS.auth}`,
    {
      disableWarnings: true,
    },
  );
  connectFirestoreEmulator(
    client.firestore,
    host,
    proxyPort ?? PORTS.firestore,
  );
  connectFunctionsEmulator(
    client.functions,
    host,
    proxyPort ?? PORTS.functions,
  );
  return client;
}
