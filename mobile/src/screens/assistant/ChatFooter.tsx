import {
  MAX_MESSAGE_LENGTH,
  normalizeText,
  parseMessageText,
} from '@morocota/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import MessageField from '../../components/assistant/MessageField';
import ShortcutChips from '../../components/assistant/ShortcutChips';
import Banner from '../../components/common/Banner';
import StyledText from '../../components/common/StyledText';
import type { Chat } from '../../hooks/assistant/useChat';
import { useIsOnline } from '../../hooks/useIsOnline';

type Props = { chat: Chat };

const LOW_MESSAGE_COUNT = 5;

/** Holds the typed text, so that a keystroke does not render the messages. */
export default function ChatFooter({ chat }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const { remainingMessageCount } = chat;
  const isLimitReached = remainingMessageCount === 0;
  const message = parseMessageText(text);
  const isTooLong = !message.ok && message.errorCode === 'message_too_long';
  const hasShortcuts =
    isOnline && !isLimitReached && text === '' && chat.messages.length > 0;

  async function handleSend(): Promise<void> {
    if (!message.ok || !chat.canSend) {
      return;
    }
    // On a small phone the keyboard would hide the amount of the reply's card.
    Keyboard.dismiss();
    setText('');
    if (!(await chat.sendText(message.value))) {
      setText(laterText => `${text} ${laterText}`.trim());
    }
  }

  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          message={t('assistant.offline')}
        />
      )}
      {isOnline && isLimitReached && (
        <Banner
          tone="warning"
          icon={Hourglass}
          title={`${t('assistant.limitTitle')}.`}
          message={t('assistant.limitMessage')}
        />
      )}
      {!isLimitReached && remainingMessageCount <= LOW_MESSAGE_COUNT && (
        <StyledText variant="caption" color="warning" align="center">
          {t('assistant.remaining', { count: remainingMessageCount })}
        </StyledText>
      )}
      {hasShortcuts && (
        <ShortcutChips isDisabled={!chat.canSend} onSelect={chat.sendText} />
      )}
      <MessageField
        text={text}
        error={
          isTooLong
            ? t('assistant.tooLong', {
                maxLength: MAX_MESSAGE_LENGTH,
                length: normalizeText(text).length,
              })
            : null
        }
        canSend={message.ok && chat.canSend}
        onChangeText={setText}
        onSend={handleSend}
      />
    </>
  );
}
