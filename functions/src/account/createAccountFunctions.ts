import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { requireSession } from '../auth/requireSession';
import type { ServerDependencies } from '../serverDependencies';
import { deleteAccount, sweepAccountDeletions } from './accountDeletion';
import { signOutAllDevices } from './signOutAllDevices';

export function createAccountFunctions(dependencies: ServerDependencies) {
  const { firestore, region, secrets } = dependencies;
  return {
    signOutAllDevices: onCall({ region }, async request => {
      const user = await requireSession(firestore, request.auth);
      await signOutAllDevices(dependencies, user.userId);
    }),
    deleteAccount: onCall({ region, secrets: secrets.login }, async request => {
      const user = await requireSession(firestore, request.auth);
      await deleteAccount(dependencies, user);
    }),
    sweepAccountDeletions: onSchedule(
      { region, schedule: 'every 15 minutes', timeoutSeconds: 540 },
      () => sweepAccountDeletions(dependencies),
    ),
  };
}
