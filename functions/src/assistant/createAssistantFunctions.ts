import { onCall } from 'firebase-functions/https';
import { requireSession } from '../auth/requireSession';
import type { ServerDependencies } from '../serverDependencies';
import { replyToMessage } from './replyToMessage';

// Below the app's callable timeout, so the user receives the fallback reply.
const MODEL_TIMEOUT_MS = 10_000;

export function createAssistantFunctions(dependencies: ServerDependencies) {
  const { firestore, region, secrets } = dependencies;
  return {
    assistantReply: onCall(
      { region, secrets: secrets.assistant },
      async ({ auth, data }) =>
        replyToMessage(
          { ...dependencies, modelTimeoutMs: MODEL_TIMEOUT_MS },
          await requireSession(firestore, auth),
          data,
        ),
    ),
  };
}
