import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ButtonRow from './ButtonRow';
import StyledText from './StyledText';

type Props = {
  isVisible: boolean;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirm: ComponentProps<typeof Button>;
  onClose: () => void;
  children?: ReactNode;
};

export default function ConfirmSheet({
  isVisible,
  title,
  message,
  confirm,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.dismiss')}
            onPress={onClose}
          />
          <Button {...confirm} />
        </ButtonRow>
      }
    >
      <StyledText color="secondary">{message}</StyledText>
      {children}
    </BottomSheet>
  );
}
