import {
  appendMessage,
  getRemainingMessageCount,
  removeMessage,
  selectHistory,
  type AssistantRequest,
  type AssistantResponse,
  type ChatMessage,
  type UserMessage,
} from '@morocota/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '../../components/common/toastContext';
import { describeReply } from '../../i18n/describeReply';
import { createId } from '../../store/createId';
import { useCallFunction } from '../useCallFunction';
import { useIsOnline } from '../useIsOnline';
import { useNow } from '../useNow';
import { useServices } from '../useServices';
import { useStoredMessages } from './useStoredMessages';

export type Chat = {
  /** A user message that has no reply after it is pending or has failed. */
  messages: ChatMessage[];
  isLoading: boolean;
  pendingMessageId: string | null;
  remainingMessageCount: number;
  canSend: boolean;
  /** Resolves false if the chat did not keep `text`, so the caller must. */
  sendText: (text: string) => Promise<boolean>;
  retryMessage: (message: UserMessage) => Promise<void>;
};

type SendResult = 'answered' | 'failed' | 'notStored' | 'ignored';

export function useChat(): Chat {
  const { t } = useTranslation();
  const showToast = useToast();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const { value: messages, isLoading, updateValue } = useStoredMessages();
  const requestReply = useCallFunction<AssistantRequest, AssistantResponse>(
    'assistantReply',
  );
  const [pendingMessageId, setPendingMessageId] = useState<string | null>(null);
  // State alone would let a second tap through before the next render.
  const isSendingRef = useRef(false);
  const remainingMessageCount = getRemainingMessageCount(messages, useNow());

  function storeMessage(message: ChatMessage): Promise<void> {
    return updateValue(current => appendMessage(current, message));
  }

  async function exchangeMessage(
    id: string,
    text: string,
  ): Promise<SendResult> {
    const createdAt = clock.getNow().toISOString();
    try {
      await storeMessage({ id, role: 'user', text, createdAt });
    } catch {
      showToast({ message: t('common.saveFailed'), isError: true });
      return 'notStored';
    }
    try {
      const history = selectHistory(messages);
      const response = await requestReply({ text, history });
      await storeMessage({
        ...response,
        id: createId(),
        role: 'assistant',
        createdAt,
        isDraftSaved: false,
      });
      AccessibilityInfo.announceForAccessibility(
        describeReply(response.reply, t),
      );
      return 'answered';
    } catch {
      AccessibilityInfo.announceForAccessibility(t('assistant.notSent'));
      return 'failed';
    }
  }

  async function sendMessage(id: string, text: string): Promise<SendResult> {
    if (isSendingRef.current) {
      return 'ignored';
    }
    isSendingRef.current = true;
    setPendingMessageId(id);
    const result = await exchangeMessage(id, text);
    setPendingMessageId(null);
    isSendingRef.current = false;
    return result;
  }

  // The call is attempted offline too, because that report can be wrong.
  async function sendText(text: string): Promise<boolean> {
    const id = createId();
    const result = await sendMessage(id, text);
    if (result === 'failed' && !isOnline) {
      await updateValue(current => removeMessage(current, id)).catch(() => {});
      return false;
    }
    return result !== 'notStored';
  }

  return {
    messages,
    isLoading,
    pendingMessageId,
    remainingMessageCount,
    canSend: pendingMessageId === null && remainingMessageCount > 0,
    sendText,
    retryMessage: async ({ id, text }) => {
      await sendMessage(id, text);
    },
  };
}
