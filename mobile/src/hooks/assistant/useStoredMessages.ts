import type { ChatMessage } from '@morocota/core';
import { useStoredValue, type StoredValueDefinition } from '../useStoredValue';

const MESSAGES: StoredValueDefinition<ChatMessage[]> = {
  key: 'assistant/messages',
  version: 1,
  defaultValue: [],
  scope: 'user',
};

export function useStoredMessages(): ReturnType<
  typeof useStoredValue<ChatMessage[]>
> {
  return useStoredValue(MESSAGES);
}
