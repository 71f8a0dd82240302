import { deleteApp } from 'firebase-admin/app';
import { startPreviewServer } from '../preview/startPreviewServer';
import { createAdminClient } from '../stack/createAdminClient';
import { launchBrowser } from './launchBrowser';
import type { PhoneHost } from './openPhone';

/** Serves a production build of the preview on a free port, and starts Chromium. */
export async function startPhoneHost(): Promise<
  PhoneHost & { close: () => Promise<void> }
> {
  const preview = await startPreviewServer(0, 'production');
  const browser = await launchBrowser();
  const admin = createAdminClient();
  return {
    browser,
    admin,
    previewUrl: preview.url,
    close: async () => {
      await browser.close();
      await Promise.all([preview.close(), deleteApp(admin.app)]);
    },
  };
}
