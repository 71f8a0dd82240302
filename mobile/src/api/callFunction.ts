import { httpsCallable } from 'firebase/functions';
import type { FirebaseClient } from './firebaseClient';
import { runRequest } from './runRequest';

// Allows for a cold start.
const FUNCTION_TIMEOUT_MS = 30_000;

export function callFunction<Request, Reply>(
  firebase: FirebaseClient,
  name: string,
  request: Request,
  timeoutMs: number = FUNCTION_TIMEOUT_MS,
): Promise<Reply> {
  const callable = httpsCallable<Request, Reply>(firebase.functions, name, {
    timeout: timeoutMs,
  });
  return runRequest(async () => (await callable(request)).data, timeoutMs);
}
