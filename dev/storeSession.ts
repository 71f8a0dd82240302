import type { Services } from '../mobile/src/services/services';
import { createSession } from '../mobile/src/store/session';

/** Signs in before a launch, leaving the storage as the Sign-in screen would. */
export async function storeSession(
  services: Services,
  customToken: string,
): Promise<void> {
  const session = createSession({ services, isOnline: () => true });
  await session.signInWithToken(customToken);
  const state = session.getValue();
  if (state.status === 'signedIn') {
    await state.userData.close();
  }
}
