import { getCaracasDay } from '../time/caracasTime';
import { DAILY_MESSAGE_LIMIT, type AssistantResponse } from './assistantReply';
import { MAX_HISTORY_LENGTH, type AssistantExchange } from './assistantRequest';

const MAX_STORED_MESSAGE_COUNT = 50;

export type UserMessage = {
  id: string;
  role: 'user';
  text: string;
  createdAt: string;
};

/** Follows the message that it answers. A draft is saved under `id`. */
export type AssistantMessage = AssistantResponse & {
  id: string;
  role: 'assistant';
  createdAt: string;
  /** Stays true after the saved request is deleted. */
  isDraftSaved: boolean;
};

export type ChatMessage = UserMessage | AssistantMessage;

/** A retried message keeps its ID, and moves to the end. */
export function appendMessage(
  messages: ChatMessage[],
  message: ChatMessage,
): ChatMessage[] {
  return [...removeMessage(messages, message.id), message].slice(
    -MAX_STORED_MESSAGE_COUNT,
  );
}

export function removeMessage(
  messages: ChatMessage[],
  messageId: string,
): ChatMessage[] {
  return messages.filter(({ id }) => id !== messageId);
}

export function markDraftSaved(
  messages: ChatMessage[],
  messageId: string,
): ChatMessage[] {
  return messages.map(message =>
    message.id === messageId ? { ...message, isDraftSaved: true } : message,
  );
}

/** Returns the last exchanges for which the model gave an action. */
export function selectHistory(messages: ChatMessage[]): AssistantExchange[] {
  return messages
    .flatMap((message, index) => {
      const next = messages[index + 1];
      return message.role === 'user' &&
        next?.role === 'assistant' &&
        next.action
        ? { text: message.text, action: next.action }
        : [];
    })
    .slice(-MAX_HISTORY_LENGTH);
}

/** Returns the count that the server last reported, if that was today in Caracas. */
export function getRemainingMessageCount(
  messages: ChatMessage[],
  now: Date,
): number {
  const lastReply = messages
    .filter(message => message.role === 'assistant')
    .pop();
  return lastReply && getCaracasDay(lastReply.createdAt) === getCaracasDay(now)
    ? lastReply.remainingMessageCount
    : DAILY_MESSAGE_LIMIT;
}
