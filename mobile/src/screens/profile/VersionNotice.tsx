import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import { useToast } from '../../components/common/toastContext';
import { useUpdateStatus } from '../../hooks/account/useUpdateStatus';
import { useServices } from '../../hooks/useServices';

/** `isRequiredOnly` hides the notice unless the app is below `minVersion`. */
type Props = { isRequiredOnly?: boolean };

export default function VersionNotice({ isRequiredOnly = false }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { device, sharing } = useServices();
  const status = useUpdateStatus();

  function handleUpdate(): void {
    sharing
      .openUrl(device.storeUrl)
      .catch(() =>
        showToast({ message: t('account.update.storeFailed'), isError: true }),
      );
  }

  const title = t('account.update.title');
  const action = { label: t('account.update.action'), onPress: handleUpdate };
  if (status === 'required') {
    return (
      <Banner
        tone="warning"
        icon={Download}
        title={`${title}.`}
        message={t('account.update.required')}
        action={action}
      />
    );
  }
  if (status === 'available' && !isRequiredOnly) {
    return (
      <Banner tone="info" icon={Download} message={title} action={action} />
    );
  }
  return null;
}
