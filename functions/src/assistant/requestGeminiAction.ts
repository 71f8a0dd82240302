import { FinishReason, GoogleGenAI, type Content } from '@google/genai';
import {
  createAssistantActionSchema,
  type AssistantAction,
  type AssistantRequest,
} from '@morocota/core';
import type { GeminiSettings } from '../serverDependencies';
import { RESPONSE_SCHEMA } from './responseSchema';
import { SYSTEM_INSTRUCTION } from './systemInstruction';

// An action is about 100 tokens; the model's thinking tokens count too.
const MAX_OUTPUT_TOKENS = 2048;

/**
 * Throws unless Gemini returns a complete, valid action within `timeoutMs`.
 * The errors created here quote no model output, so they are safe to log.
 */
export async function requestGeminiAction(
  request: AssistantRequest,
  { apiKey, model, baseUrl }: GeminiSettings,
  timeoutMs: number,
): Promise<AssistantAction> {
  const client = new GoogleGenAI({
    apiKey,
    // Without `fetch`, the SDK reads an undici global that Jest's sandbox lacks.
    httpOptions: { baseUrl: baseUrl ?? undefined, timeout: timeoutMs, fetch },
  });
  const response = await client.models.generateContent({
    model,
    contents: createContents(request),
    config: {
      systemInstruction: SYSTEM_INSTRUCTION,
      responseMimeType: 'application/json',
      responseJsonSchema: RESPONSE_SCHEMA,
      maxOutputTokens: MAX_OUTPUT_TOKENS,
    },
  });

  // A blocked prompt and a truncated reply both resolve with status 200.
  const finishReason = response.candidates?.[0]?.finishReason;
  if (finishReason !== FinishReason.STOP) {
    const blockReason = response.promptFeedback?.blockReason;
    throw new Error(
      `Expected finishReason STOP, received ${finishReason} with blockReason ${blockReason}.`,
    );
  }
  return parseAction(response.text ?? '');
}

function createContents({ text, history }: AssistantRequest): Content[] {
  return [
    ...history.flatMap(exchange => [
      createContent('user', exchange.text),
      createContent('model', JSON.stringify({ action: exchange.action })),
    ]),
    createContent('user', text),
  ];
}

function createContent(role: 'user' | 'model', text: string): Content {
  return { role, parts: [{ text }] };
}

function parseAction(responseText: string): AssistantAction {
  let action: unknown;
  try {
    action = JSON.parse(responseText).action;
  } catch {
    throw new Error('The response text is not a JSON object.');
  }
  const assistantActionSchema = createAssistantActionSchema();
  const { error, value } = assistantActionSchema.validate(action);
  if (error) {
    throw new Error(
      'The response action does not match assistantActionSchema.',
    );
  }
  return value;
}
