import type { TFunction } from 'i18next';
import type { Mutation, RejectionCause } from '../useOutbox';

export function describeRejection(
  mutation: Mutation,
  cause: RejectionCause,
  t: TFunction,
): string {
  if (cause === 'not-found') {
    return t('requests.sync.error.deleted');
  }
  // The rules compare an update with the stored request, such as a payment with its status.
  return cause === 'permission-denied' && mutation.type === 'update'
    ? t('requests.sync.error.conflict')
    : t('requests.sync.error.refused');
}
