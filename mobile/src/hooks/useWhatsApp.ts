import { createWhatsAppUrl } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/common/toastContext';
import { useServices } from './useServices';

type WhatsApp = {
  /** Resolves true if WhatsApp opened or the share sheet was used. Never rejects. */
  sendText: (text: string, phone: string | null) => Promise<boolean>;
};

// A browser accepts any wa.me link, so only the scheme reveals a missing app.
const WHATSAPP_PROBE_URL = 'whatsapp://send';

export function useWhatsApp(): WhatsApp {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();

  async function sendText(
    text: string,
    phone: string | null,
  ): Promise<boolean> {
    try {
      if (!(await sharing.canOpenUrl(WHATSAPP_PROBE_URL))) {
        return await sharing.openShareSheet(text);
      }
      await sharing.openUrl(createWhatsAppUrl(text, phone));
      return true;
    } catch {
      showToast({ message: t('common.shareFailed'), isError: true });
      return false;
    }
  }

  return { sendText };
}
