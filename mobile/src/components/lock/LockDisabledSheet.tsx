import { useTranslation } from 'react-i18next';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';
import StyledText from '../common/StyledText';

type Props = { isVisible: boolean; onClose: () => void };

export default function LockDisabledSheet({ isVisible, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('lock.autoDisabled.title')}
      onClose={onClose}
      footer={<Button label={t('lock.autoDisabled.close')} onPress={onClose} />}
    >
      <StyledText color="secondary">
        {t('lock.autoDisabled.message')}
      </StyledText>
    </BottomSheet>
  );
}
