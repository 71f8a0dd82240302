import {
  createAssistantRequestSchema,
  createSentenceReply,
  getCurrentRates,
  removeUnstatedValues,
  resolveAction,
  type AssistantAction,
  type AssistantRequest,
  type AssistantResponse,
  type User,
} from '@morocota/core';
import { warn } from 'firebase-functions/logger';
import { fetchRateSnapshots } from '../rates/fetchRateSnapshots';
import { parseCallableData } from '../parseCallableData';
import type { ServerDependencies } from '../serverDependencies';
import { consumeMessageQuota } from './consumeMessageQuota';
import { requestGeminiAction } from './requestGeminiAction';

type Dependencies = Pick<
  ServerDependencies,
  'firestore' | 'getNow' | 'getGeminiSettings'
> & { modelTimeoutMs: number };

export async function replyToMessage(
  dependencies: Dependencies,
  user: User,
  data: unknown,
): Promise<AssistantResponse> {
  const { firestore, getNow } = dependencies;
  const request = parseCallableData(createAssistantRequestSchema(), data);

  const remainingMessageCount = await consumeMessageQuota(
    firestore,
    user.userId,
    getNow(),
  );
  if (remainingMessageCount === null) {
    const reply = createSentenceReply('limit_reached');
    return { reply, action: null, remainingMessageCount: 0 };
  }

  const [action, snapshots] = await Promise.all([
    extractAction(dependencies, request),
    fetchRateSnapshots(firestore),
  ]);
  const now = getNow();
  const reply =
    action === null
      ? createSentenceReply('model_failure')
      : resolveAction(action, {
          rates: getCurrentRates(snapshots, now),
          now,
          defaultRate: user.defaultRate,
        });
  return { reply, action, remainingMessageCount };
}

/** Returns null if the model is slow, unreachable, refuses or replies invalidly. */
async function extractAction(
  { getGeminiSettings, modelTimeoutMs }: Dependencies,
  request: AssistantRequest,
): Promise<AssistantAction | null> {
  try {
    const action = await requestGeminiAction(
      request,
      getGeminiSettings(),
      modelTimeoutMs,
    );
    const userTexts = [...request.history, request].map(({ text }) => text);
    return removeUnstatedValues(action, userTexts);
  } catch (error) {
    warn(`Gemini request failed: ${error}`);
    return null;
  }
}
