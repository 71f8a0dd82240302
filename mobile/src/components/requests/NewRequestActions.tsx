import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import { useIsKeyboardVisible } from '../forms/useIsKeyboardVisible';

export type NewRequestAction = 'send' | 'save';

type Props = {
  activeAction: NewRequestAction | null;
  isDisabled: boolean;
  onAction: (action: NewRequestAction) => void;
};

const MIN_STACKED_WINDOW_HEIGHT = 700;

/** The two buttons share one row when the keyboard or a short screen needs the space. */
export default function NewRequestActions({
  activeAction,
  isDisabled,
  onAction,
}: Props) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height } = useWindowDimensions();
  const isCompact = isKeyboardVisible || height < MIN_STACKED_WINDOW_HEIGHT;
  const sendButton = (
    <Button
      icon={MessageCircle}
      label={t(isCompact ? 'requests.send' : 'requests.sendViaWhatsApp')}
      isDisabled={isDisabled}
      isBusy={activeAction === 'send'}
      onPress={() => onAction('send')}
    />
  );
  const saveButton = (
    <Button
      variant="secondary"
      label={t('requests.form.saveOnly')}
      isDisabled={isDisabled}
      isBusy={activeAction === 'save'}
      onPress={() => onAction('save')}
    />
  );
  return isCompact ? (
    <ButtonRow>
      {saveButton}
      {sendButton}
    </ButtonRow>
  ) : (
    <>
      {sendButton}
      {saveButton}
    </>
  );
}
