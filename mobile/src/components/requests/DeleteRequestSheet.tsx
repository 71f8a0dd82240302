import { formatBs, type PaymentRequest } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../common/ConfirmSheet';

type Props = {
  request: PaymentRequest;
  onConfirm: () => void;
  onClose: () => void;
};

export default function DeleteRequestSheet({
  request,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('requests.deleteTitle')}
      message={t('requests.deleteMessage', {
        amountBs: formatBs(request.amountBs),
        client: request.clientLabel,
      })}
      confirm={{
        variant: 'destructive',
        label: t('common.delete'),
        onPress: handleConfirm,
      }}
      onClose={onClose}
    />
  );
}
