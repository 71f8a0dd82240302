import { APP_CONFIG, PORTS } from '../settings';
import { checkPrerequisites, isPortBusy } from './checkPrerequisites';
import { createAdminClient, type AdminClient } from './createAdminClient';
import type { AddCleanup } from './runCommand';
import { startEmulators } from './startEmulators';
import { startFakeServers, type Controls } from './startFakeServers';

export type Stack = { admin: AdminClient; controls: Controls };

/** Starts the emulators and the fake servers. Firestore holds only `config/app`. */
export async function startStack(addCleanup: AddCleanup): Promise<Stack> {
  await checkPrerequisites();
  console.log('Starting the Firebase emulators...');
  await startEmulators(addCleanup);
  const admin = createAdminClient();
  await admin.firestore.doc('config/app').set(APP_CONFIG);
  return { admin, controls: await startFakeServers(admin, addCleanup) };
}

/** Uses the stack of a running `npm run dev`, or else starts one. */
export async function ensureStack(addCleanup: AddCleanup): Promise<void> {
  if (!(await isPortBusy(PORTS.control))) {
    await startStack(addCleanup);
  }
}
