import { isCollectible, type PaymentRequest } from '@morocota/core';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import { useIsNarrowScreen } from './useIsNarrowScreen';

type Props = {
  request: PaymentRequest;
  isSending: boolean;
  onSend: () => void;
  onToggleStatus: () => void;
  onDone: () => void;
};

export default function RequestFooter({
  request,
  isSending,
  onSend,
  onToggleStatus,
  onDone,
}: Props) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  // Reopen is not where Mark paid was, so a double tap cannot undo it.
  if (request.status === 'paid') {
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('requests.reopen')}
          onPress={onToggleStatus}
        />
        <Button label={t('requests.done')} onPress={onDone} />
      </ButtonRow>
    );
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
        onPress={onToggleStatus}
      />
    </ButtonRow>
  );
}
