import { useTranslation } from 'react-i18next';
import {
  PAYMENT_PROFILES_COLLECTION,
  REQUESTS_COLLECTION,
} from '../../api/requestMutations';
import { useToast } from '../../components/common/toastContext';
import type { RejectedChange } from '../../components/requests/RejectedChangeCard';
import { useOutbox, useOutboxEntries } from '../useOutbox';
import { describeRejectedEntry } from './describeRejectedEntry';

type RejectedChanges = {
  changes: RejectedChange[];
  retryChange: (entryId: string) => void;
  discardChange: (entryId: string) => void;
};

const COLLECTIONS = [REQUESTS_COLLECTION, PAYMENT_PROFILES_COLLECTION];

/** The rejected request and payment profile writes; `documentId` selects one document's. */
export function useRejectedChanges(documentId?: string): RejectedChanges {
  const { t } = useTranslation();
  const { retry, discard } = useOutbox();
  const entries = useOutboxEntries();
  const showToast = useToast();
  const changes = entries
    .filter(({ mutation }) =>
      documentId === undefined
        ? COLLECTIONS.includes(mutation.collection)
        : mutation.documentId === documentId,
    )
    .flatMap(entry =>
      entry.rejection ? describeRejectedEntry(entry, entry.rejection, t) : [],
    );

  function showStorageError(): void {
    showToast({ message: t('requests.sync.error.storage'), isError: true });
  }

  return {
    changes,
    retryChange: entryId => retry(entryId).catch(showStorageError),
    discardChange: entryId => discard(entryId).catch(showStorageError),
  };
}
