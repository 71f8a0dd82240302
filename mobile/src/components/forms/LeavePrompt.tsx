import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import StyledText from '../common/StyledText';
import { useAnnouncement } from '../common/useAnnouncement';

type Props = { onStay: () => void; onLeave: () => void };

/** LeaveFormSheet's question as the footer of a sheet, which avoids nested modals. */
export default function LeavePrompt({ onStay, onLeave }: Props) {
  const { t } = useTranslation();
  useAnnouncement(t('requests.leaveTitle'));
  return (
    <>
      <StyledText variant="heading">{t('requests.leaveTitle')}</StyledText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('requests.keepEditing')}
          onPress={onStay}
        />
        <Button
          variant="destructive"
          label={t('requests.leave')}
          onPress={onLeave}
        />
      </ButtonRow>
    </>
  );
}
