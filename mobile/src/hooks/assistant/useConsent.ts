import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/common/toastContext';
import { useStoredValue, type StoredValueDefinition } from '../useStoredValue';

type Consent = {
  hasConsent: boolean;
  isLoading: boolean;
  giveConsent: () => Promise<void>;
};

const CONSENT: StoredValueDefinition<boolean> = {
  key: 'assistant/consent',
  version: 1,
  defaultValue: false,
  scope: 'user',
};

export function useConsent(): Consent {
  const { t } = useTranslation();
  const showToast = useToast();
  const { value, isLoading, setValue } = useStoredValue(CONSENT);
  return {
    hasConsent: value,
    isLoading,
    giveConsent: () =>
      setValue(true).catch(() =>
        showToast({ message: t('common.saveFailed'), isError: true }),
      ),
  };
}
