import { chromium, type Browser } from 'playwright-core';
import { LOOPBACK_HOST } from '../settings';
import { findExecutable } from '../stack/findExecutable';

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (chromiumPath === null) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return chromiumPath;
}

/** Starts a headless Chromium that can resolve no host but the loopback address. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: getChromiumPath(),
    // Playwright's handler would exit before the caller has stopped the emulators.
    handleSIGINT: false,
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      '--no-proxy-server',
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
    ],
  });
}
