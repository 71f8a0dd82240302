import {
  capitalizeText,
  formatDay,
  getCaracasDay,
  type ChatMessage,
} from '@morocota/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChatScroll from '../../components/assistant/ChatScroll';
import TypingIndicator from '../../components/assistant/TypingIndicator';
import UserBubble from '../../components/assistant/UserBubble';
import Button from '../../components/common/Button';
import StyledText from '../../components/common/StyledText';
import type { Chat } from '../../hooks/assistant/useChat';
import { useLanguage } from '../../i18n/useLanguage';
import { tw } from '../../theme';
import ReplyMessage from './ReplyMessage';

type Props = { chat: Chat };

export default function MessageList({ chat }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { messages, pendingMessageId, canSend } = chat;
  const days = messages.map(({ createdAt }) => getCaracasDay(createdAt));
  const retryText = getRetryText(messages);

  return (
    <ChatScroll lastMessageId={messages[messages.length - 1]?.id}>
      {messages.map((message, index) => (
        <Fragment key={message.id}>
          {days[index] !== days[index - 1] && (
            <StyledText variant="caption" color="tertiary" align="center">
              {capitalizeText(
                formatDay(getCaracasDay(message.createdAt), 'long', language),
              )}
            </StyledText>
          )}
          {message.role === 'user' ? (
            <UserBubble
              text={message.text}
              hasFailed={
                message.id !== pendingMessageId &&
                messages[index + 1]?.role !== 'assistant'
              }
              canRetry={canSend}
              onRetry={() => chat.retryMessage(message)}
            />
          ) : (
            <View style={tw`w-78 max-w-11/12`}>
              <ReplyMessage message={message} />
            </View>
          )}
        </Fragment>
      ))}
      {retryText !== null && canSend && (
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => chat.sendText(retryText)}
          style={tw`-mt-3 self-start px-3.5`}
        />
      )}
      {pendingMessageId !== null && <TypingIndicator />}
    </ChatScroll>
  );
}

/** Returns the last user text if the chat ends with the fallback reply to it. */
function getRetryText(messages: ChatMessage[]): string | null {
  const [question, answer] = messages.slice(-2);
  const isFallback =
    answer?.role === 'assistant' &&
    answer.reply.type === 'sentence' &&
    answer.reply.key === 'model_failure';
  return isFallback && question?.role === 'user' ? question.text : null;
}
