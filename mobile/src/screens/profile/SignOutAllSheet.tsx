import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import OfflineBanner from '../../components/common/OfflineBanner';
import { useEndSession } from '../../hooks/account/useEndSession';
import { useIsOnline } from '../../hooks/useIsOnline';

type Props = { onClose: () => void };

/** Needs no warning about pending writes: a revoked session keeps its outbox. */
export default function SignOutAllSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const revocation = useEndSession('signOutAllDevices');

  return (
    <ConfirmSheet
      isVisible
      title={t('account.signOutAll.title')}
      message={t('account.signOutAll.message')}
      confirm={{
        label: t('account.signOutAll.confirm'),
        isBusy: revocation.isPending,
        onPress: () => revocation.mutate(),
      }}
      // The sheet stays open during the call, so that a failure is seen.
      onClose={() => !revocation.isPending && onClose()}
    >
      {!isOnline && <OfflineBanner message={t('account.signOutAll.offline')} />}
      {revocation.isError && (
        <Banner tone="error" message={t('account.signOutAll.failed')} />
      )}
    </ConfirmSheet>
  );
}
