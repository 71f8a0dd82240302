import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../common/ConfirmSheet';

export type LeaveFormSheetProps = {
  isVisible: boolean;
  onLeave: () => void;
  onClose: () => void;
};

export default function LeaveFormSheet({
  isVisible,
  onLeave,
  onClose,
}: LeaveFormSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('requests.leaveTitle')}
      message={t('requests.leaveMessage')}
      confirm={{
        variant: 'destructive',
        label: t('requests.leave'),
        onPress: onLeave,
      }}
      onClose={onClose}
    />
  );
}
