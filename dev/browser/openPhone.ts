import type { AppConfig, Language } from '@morocota/core';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Browser, Page, ViewportSize } from 'playwright-core';
import {
  startNetworkProxy,
  type NetworkProxy,
} from '../network/startNetworkProxy';
import { getPhonePath } from '../preview/phoneWindow';
import {
  createAccount,
  type Account,
  type AccountSeed,
} from '../seed/createAccount';
import { createRateDocuments, type RateFixture } from '../seed/rateFixtures';
import { APP_CONFIG } from '../settings';
import type { AdminClient } from '../stack/createAdminClient';
import { REFERENCE_NOW, REFERENCE_RATES } from './referenceRates';

export const STANDARD_SCREEN = { width: 390, height: 844 };
export const SMALL_SCREEN = { width: 320, height: 568 };

export type PhoneHost = {
  browser: Browser;
  previewUrl: string;
  admin: AdminClient;
};

export type PhoneSettings = {
  /** Default: `es`. */
  language?: Language;
  /** The clock stays at this ISO instant. Default: REFERENCE_NOW. */
  now?: string;
  /** Default: an empty, onboarded account. */
  account?: AccountSeed;
  /** The account is created all the same. */
  isSignedOut?: boolean;
  /** Default: REFERENCE_RATES. Without snapshots, the server has no rates. */
  rates?: RateFixture;
  appConfig?: AppConfig;
};

export type Phone = {
  /** `page.evaluate(() => window.fakes.biometrics.setOutcome('failed'))` reaches the fakes. */
  page: Page;
  network: NetworkProxy;
  account: Account;
  firestore: AdminClient['firestore'];
  /** The stacks of the page's uncaught errors. */
  uncaughtErrors: string[];
  launchApp: () => Promise<void>;
  /** Keeps the storage and resets the fakes. Call `launchApp` next. */
  terminateApp: () => Promise<void>;
  setIsOnline: (isOnline: boolean) => Promise<void>;
  setRates: (rates: RateFixture) => void;
  /** Waits until the emulators have answered and short animations have ended. */
  waitUntilIdle: () => Promise<void>;
  close: () => Promise<void>;
};

const ACTION_TIMEOUT_MS = 20_000;
const IDLE_POLL_INTERVAL_MS = 100;
const IDLE_POLL_COUNT = 4;

/** Opens phone.html with its own storage, account and network. The app is not launched yet. */
export async function openPhone(
  { browser, previewUrl, admin }: PhoneHost,
  settings: PhoneSettings,
  viewport: ViewportSize = STANDARD_SCREEN,
): Promise<Phone> {
  const { language = 'es', now = REFERENCE_NOW, account: seed } = settings;
  const account = await createAccount(
    admin,
    { ...seed, user: { language, ...seed?.user } },
    new Date(now),
  );
  const network = await startNetworkProxy();
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
  });
  const uncaughtErrors: string[] = [];
  let isOnline = true;

  function setRates(rates: RateFixture): void {
    network.stubDocuments(createRateDocuments(rates, new Date(now)));
  }

  async function setIsOnline(nextIsOnline: boolean): Promise<void> {
    isOnline = nextIsOnline;
    network.setIsOnline(isOnline);
    await page.evaluate(
      value => window.fakes.connectivity.setIsOnline(value),
      isOnline,
    );
  }

  async function waitUntilIdle(): Promise<void> {
    let idlePollCount = 0;
    while (idlePollCount < IDLE_POLL_COUNT) {
      const requestCount = network.getRequests().length;
      await page.evaluate(() =>
        document.fonts.ready.then(() => new Promise(requestAnimationFrame)),
      );
      await sleep(IDLE_POLL_INTERVAL_MS);
      const isIdle =
        network.countActiveRequests() === 0 &&
        network.getRequests().length === requestCount;
      idlePollCount = isIdle ? idlePollCount + 1 : 0;
    }
  }

  setRates(settings.rates ?? REFERENCE_RATES);
  network.stubDocuments({ 'config/app': settings.appConfig ?? APP_CONFIG });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error =>
    uncaughtErrors.push(error.stack || error.message),
  );
  await page.goto(
    previewUrl +
      getPhonePath({ language, now, proxyPort: String(network.port) }),
  );
  if (uncaughtErrors.length > 0) {
    await Promise.all([page.close(), network.close()]);
    throw new Error(`phone.html did not load: ${uncaughtErrors[0]}`);
  }
  if (!settings.isSignedOut) {
    await page.evaluate(token => window.signIn(token), account.token);
  }

  return {
    page,
    network,
    account,
    firestore: admin.firestore,
    uncaughtErrors,
    launchApp: async () => {
      await page.evaluate(() => window.launchApp());
      await waitUntilIdle();
    },
    terminateApp: async () => {
      await page.reload();
      await setIsOnline(isOnline);
    },
    setIsOnline,
    setRates,
    waitUntilIdle,
    close: async () => {
      await page.close();
      await network.close();
    },
  };
}
