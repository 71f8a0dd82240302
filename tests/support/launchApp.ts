import type { Instant, Language } from '@morocota/core';
import { act } from '@testing-library/react-native';
import { createDeviceFakes } from '../../dev/fakes/createDeviceFakes';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { startNetworkProxy } from '../../dev/network/startNetworkProxy';
import {
  createAccount,
  type Account,
  type AccountSeed,
} from '../../dev/seed/createAccount';
import type { RateFixture, RateValues } from '../../dev/seed/rateFixtures';
import { storeSession } from '../../dev/storeSession';
import type { AppStatus } from '../../mobile/src/services/services';
import { createAppProcess } from './createAppProcess';
import { getDeviceScreen, mountApp, unmountApp } from './mountApp';
import { admin, setRateFixture, setRates } from './server';

type DeviceSettings = {
  /** Default: `en`, the language of the specification's strings. */
  language?: Language;
  /** The clock stays here until it is advanced. Default: the real time. */
  now?: Instant;
  /** Default: an empty, onboarded account. */
  account?: AccountSeed;
  /** Uses another device's account, and leaves the server's rates as they are. */
  existingAccount?: Account;
  /** The account is created all the same. */
  isSignedOut?: boolean;
  /** Values over DEFAULT_RATES, or the server's exact snapshots and history. */
  rates?: RateValues | RateFixture;
};

const cleanups: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(cleanups.splice(0).map(cleanup => cleanup())));

/** Renders the whole app, signed in to a new account, against the emulators. */
export async function launchApp(settings: DeviceSettings = {}) {
  const device = await createDevice(settings);
  await device.launch();
  return device;
}

/** As `launchApp`, but the test calls `launch` once it has prepared the fakes. */
export async function createDevice(settings: DeviceSettings = {}) {
  const { language = 'en', now = new Date() } = settings;
  const account =
    settings.existingAccount ??
    (await seedServer(settings, language, new Date(now)));
  const network = await startNetworkProxy();
  const deviceId = `device-${network.port}`;
  const fakes = {
    ...createDeviceFakes(language),
    clock: createFakeClock(now),
    storage: createFakeStorage(),
  };
  let appProcess = createAppProcess(fakes, network.port);
  cleanups.push(async () => {
    await appProcess.kill();
    await network.close();
  });
  if (!settings.isSignedOut) {
    await storeSession(appProcess.services, account.token);
  }

  async function launch() {
    mountApp(deviceId, appProcess.services);
    await act(async () => {});
  }

  /** Ends the process. The storage, the fakes and a granted permission remain. */
  async function terminate() {
    const hadPermission = await appProcess.services.push.hasPermission();
    const killed = appProcess.kill();
    unmountApp(deviceId);
    await killed;
    appProcess = createAppProcess(fakes, network.port);
    if (hadPermission) {
      appProcess.services.push.setPermission('granted');
    }
  }

  return {
    ...fakes,
    account,
    network,
    get push() {
      return appProcess.services.push;
    },
    /** Queries for this device alone. With one device, use `screen`. */
    get screen() {
      return getDeviceScreen(deviceId);
    },
    launch,
    terminate,
    restart: () => terminate().then(launch),
    /** Cuts or restores the network, and reports that to the app. */
    setIsOnline: async (isOnline: boolean) => {
      network.setIsOnline(isOnline);
      await act(async () => fakes.connectivity.setIsOnline(isOnline));
    },
    advanceClock: async (durationMs: number) => {
      await act(async () => fakes.clock.advance(durationMs));
    },
    setAppStatus: async (status: AppStatus) => {
      await act(async () => fakes.appState.setStatus(status));
    },
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

async function seedServer(
  { rates = {}, account }: DeviceSettings,
  language: Language,
  now: Date,
) {
  await ('snapshots' in rates
    ? setRateFixture(rates, now)
    : setRates(rates, now));
  return createAccount(
    admin,
    { ...account, user: { language, ...account?.user } },
    now,
  );
}
