import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import { useOutboxEntries } from '../../hooks/useOutbox';
import { useSession } from '../../hooks/useSession';

type Props = { onClose: () => void };

export default function SignOutSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const signOutMutation = useMutation({ mutationFn: () => signOut() });
  // A device registration is not a change that the user made.
  const unsavedCount = useOutboxEntries().filter(
    ({ mutation }) => mutation.collection !== 'pushTokens',
  ).length;
  const hasUnsaved = unsavedCount > 0;

  return (
    <ConfirmSheet
      isVisible
      title={t('account.signOut.title')}
      message={t(
        hasUnsaved
          ? 'account.signOut.unsavedMessage'
          : 'account.signOut.message',
      )}
      confirm={{
        variant: hasUnsaved ? 'destructive' : 'primary',
        label: t(
          hasUnsaved
            ? 'account.signOut.confirmUnsaved'
            : 'account.signOut.confirm',
        ),
        isBusy: signOutMutation.isPending,
        onPress: () => signOutMutation.mutate(),
      }}
      onClose={onClose}
    >
      {hasUnsaved && (
        <Banner
          tone="warning"
          message={t('account.signOut.unsaved', { count: unsavedCount })}
        />
      )}
    </ConfirmSheet>
  );
}
