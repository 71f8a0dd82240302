import { useTranslation } from 'react-i18next';
import { useOutbox, type Mutation } from '../useOutbox';
import { describeRejection } from './describeRejection';

/**
 * `isMerged`: the server kept another device's values in place of some of the
 * write's. `errorMessage` is text for the user.
 */
export type SaveResult =
  { ok: true; isMerged: boolean } | { ok: false; errorMessage: string };

/** Returns `submit` for forms: it never rejects, and a queued write is a success. */
export function useSubmitMutation(): (
  mutation: Mutation,
) => Promise<SaveResult> {
  const { t } = useTranslation();
  const { submit } = useOutbox();
  return async mutation => {
    try {
      const result = await submit(mutation);
      return result.status === 'rejected'
        ? {
            ok: false,
            errorMessage: describeRejection(mutation, result.cause, t),
          }
        : { ok: true, isMerged: 'mergedFields' in result };
    } catch {
      return { ok: false, errorMessage: t('requests.sync.error.storage') };
    }
  };
}
