import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/common/toastContext';
import { useUpdateUser } from '../useUpdateUser';

type Preferences = Parameters<ReturnType<typeof useUpdateUser>>[0];

/** Updates the user document and reports a failure in a toast. Never rejects. */
export function useSavePreferences(): (fields: Preferences) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateUser = useUpdateUser();
  return async fields => {
    const isSaved = await updateUser(fields).then(
      result => result.status !== 'rejected',
      () => false,
    );
    if (!isSaved) {
      showToast({ message: t('common.saveFailed'), isError: true });
    }
  };
}
