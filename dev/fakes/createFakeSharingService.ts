import type { SharingService } from '../../mobile/src/services/services';

export type FakeSharingService = SharingService & {
  getOpenedUrls: () => string[];
  getSharedTexts: () => string[];
  setIsWhatsAppInstalled: (isInstalled: boolean) => void;
  /** While true, the user dismisses the share sheet without sharing. */
  setIsShareDismissed: (isDismissed: boolean) => void;
};

export function createFakeSharingService(): FakeSharingService {
  const openedUrls: string[] = [];
  const sharedTexts: string[] = [];
  let isWhatsAppInstalled = true;
  let isShareDismissed = false;
  return {
    canOpenUrl: async url =>
      isWhatsAppInstalled || !url.startsWith('whatsapp:'),
    openUrl: async url => {
      openedUrls.push(url);
    },
    openShareSheet: async text => {
      sharedTexts.push(text);
      return !isShareDismissed;
    },
    getOpenedUrls: () => [...openedUrls],
    getSharedTexts: () => [...sharedTexts],
    setIsWhatsAppInstalled: isInstalled => {
      isWhatsAppInstalled = isInstalled;
    },
    setIsShareDismissed: isDismissed => {
      isShareDismissed = isDismissed;
    },
  };
}
