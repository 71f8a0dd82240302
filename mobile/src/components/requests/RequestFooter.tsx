import { isCollectible, type PaymentRequest } from '@morocota/core';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import { useIsNarrowScreen } from './useIsNarrowScreen';

type Props = {
  request: PaymentRequest;
  isSending: boolean;
  onSend: () => void;
  onMarkPaid: () => void;
  onDone: () => void;
};

export default function RequestFooter({
  request,
  isSending,
  onSend,
  onMarkPaid,
  onDone,
}: Props) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  // Reopen is in the content: here, a double tap would also hit the button that replaces it.
  if (request.status === 'paid') {
    return <Button label={t('requests.done')} onPress={onDone} />;
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={MessageCircle}
        label={t(request.sentCount === 0 ? 'requests.send' : 'requests.resend')}
        isDisabled={!isCollectible(request)}
        isBusy={isSending}
        onPress={onSend}
      />
      <Button
        icon={isNarrowScreen ? undefined : Check}
        label={t('requests.markPaid')}
        onPress={onMarkPaid}
      />
    </ButtonRow>
  );
}
