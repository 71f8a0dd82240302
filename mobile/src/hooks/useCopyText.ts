import { useTranslation } from 'react-i18next';
import { useToast } from '../components/common/toastContext';
import { useServices } from './useServices';

/** Returns a function that copies `text` and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  return text => {
    clipboard.copyText(text);
    showToast({ message: t('common.copied') });
  };
}
