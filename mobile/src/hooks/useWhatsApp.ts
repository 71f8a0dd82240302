import { createWhatsAppUrl } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/common/toastContext';
import { useServices } from './useServices';

type WhatsApp = {
  /** `recordSend` is not called if the user dismisses the share sheet. Never rejects. */
  sendText: (
    text: string,
    phone: string | null,
    recordSend?: () => Promise<unknown>,
  ) => Promise<void>;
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
    recordSend?: () => Promise<unknown>,
  ): Promise<void> {
    try {
      if (await sharing.canOpenUrl(WHATSAPP_PROBE_URL)) {
        // Android may end the process as soon as WhatsApp opens.
        await recordSend?.();
        await sharing.openUrl(createWhatsAppUrl(text, phone));
      } else if (await sharing.openShareSheet(text)) {
        await recordSend?.();
      }
    } catch {
      showToast({ message: t('common.shareFailed'), isError: true });
    }
  }

  return { sendText };
}
