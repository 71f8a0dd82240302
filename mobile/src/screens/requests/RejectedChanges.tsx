import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import RejectedChangeCard from '../../components/requests/RejectedChangeCard';
import { useRejectedChanges } from '../../hooks/requests/useRejectedChanges';

/** Without `documentId`, lists the changes to every request and to the payment profile. */
type Props = { documentId?: string };

// The next ones appear as these are resolved.
const MAX_VISIBLE_COUNT = 3;

export default function RejectedChanges({ documentId }: Props) {
  const { t } = useTranslation();
  const { changes, retryChange, discardChange } =
    useRejectedChanges(documentId);
  const [discardedEntryId, setDiscardedEntryId] = useState<string | null>(null);

  function handleDiscard(entryId: string): void {
    setDiscardedEntryId(null);
    discardChange(entryId);
  }

  return (
    <>
      {changes.slice(0, MAX_VISIBLE_COUNT).map(change => (
        <RejectedChangeCard
          key={change.entryId}
          change={change}
          onRetry={() => retryChange(change.entryId)}
          onDiscard={() => setDiscardedEntryId(change.entryId)}
        />
      ))}
      {discardedEntryId !== null && (
        <ConfirmSheet
          isVisible
          title={t('requests.sync.discardTitle')}
          message={t('requests.sync.discardMessage')}
          confirm={{
            variant: 'destructive',
            label: t('requests.sync.confirmDiscard'),
            onPress: () => handleDiscard(discardedEntryId),
          }}
          onClose={() => setDiscardedEntryId(null)}
        />
      )}
    </>
  );
}
