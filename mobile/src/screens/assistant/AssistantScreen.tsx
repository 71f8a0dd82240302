import { useTranslation } from 'react-i18next';
import AssistantWarning from '../../components/assistant/AssistantWarning';
import ConsentCard from '../../components/assistant/ConsentCard';
import ExampleList from '../../components/assistant/ExampleList';
import { useChat } from '../../hooks/assistant/useChat';
import { useConsent } from '../../hooks/assistant/useConsent';
import type { TabScreenProps } from '../../navigation/routes';
import TabScreenLayout from '../TabScreenLayout';
import ChatFooter from './ChatFooter';
import MessageList from './MessageList';

export default function AssistantScreen({
  navigation,
}: TabScreenProps<'Assistant'>) {
  const { t } = useTranslation();
  const consent = useConsent();
  const chat = useChat();
  const isChatVisible = consent.hasConsent && !chat.isLoading;

  return (
    <TabScreenLayout
      title={t('common.tabs.Assistant')}
      isScrollable={false}
      footer={isChatVisible && <ChatFooter chat={chat} />}
    >
      <AssistantWarning />
      {!consent.isLoading && !consent.hasConsent && (
        <ConsentCard
          onAccept={consent.giveConsent}
          onOpenPrivacy={() => navigation.navigate('Privacy')}
        />
      )}
      {isChatVisible &&
        (chat.messages.length === 0 ? (
          <ExampleList onSelect={chat.sendText} />
        ) : (
          <MessageList chat={chat} />
        ))}
    </TabScreenLayout>
  );
}
