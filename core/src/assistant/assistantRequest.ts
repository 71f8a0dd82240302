import Joi from 'joi';
import { createParsedField } from '../input/createParsedField';
import {
  acceptValue,
  rejectValue,
  type ParseResult,
} from '../input/parseResult';
import { normalizeText } from '../input/text';
import {
  createAssistantActionSchema,
  MAX_MESSAGE_LENGTH,
  type AssistantAction,
} from './assistantAction';

export const MAX_HISTORY_LENGTH = 4;

/** An earlier message and the action that the model extracted from it. */
export type AssistantExchange = { text: string; action: AssistantAction };

/** Input of the `assistantReply` callable. `history` is oldest first. */
export type AssistantRequest = { text: string; history: AssistantExchange[] };

export function createAssistantRequestSchema(): Joi.ObjectSchema<AssistantRequest> {
  return Joi.object<AssistantRequest>({
    text: createParsedField(parseMessageText),
    history: Joi.array()
      .items(
        Joi.object({
          text: createParsedField(parseMessageText),
          action: createAssistantActionSchema(),
        }),
      )
      .max(MAX_HISTORY_LENGTH)
      .required(),
  });
}

export function parseMessageText(text: string): ParseResult<string> {
  const messageText = normalizeText(text);
  if (messageText === '') {
    return rejectValue('message_required');
  }
  return messageText.length > MAX_MESSAGE_LENGTH
    ? rejectValue('message_too_long')
    : acceptValue(messageText);
}
