import { MINUTE_MS } from '@morocota/core';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createDeviceFakes } from '../../dev/fakes/createDeviceFakes';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { startNetworkProxy } from '../../dev/network/startNetworkProxy';
import { createAccount } from '../../dev/seed/createAccount';
import {
  createRateDocuments,
  createSnapshots,
} from '../../dev/seed/rateFixtures';
import { storeSession } from '../../dev/storeSession';
import DataProvider from '../../mobile/src/app/DataProvider';
import { usePendingRequests } from '../../mobile/src/hooks/requests/usePendingRequests';
import { useRequest } from '../../mobile/src/hooks/requests/useRequest';
import { useRates } from '../../mobile/src/hooks/useRates';
import { useSession } from '../../mobile/src/hooks/useSession';
import { useUser } from '../../mobile/src/hooks/useUser';
import { createAppProcess } from '../support/createAppProcess';
import { admin, DEFAULT_RATES, firestore } from '../support/server';

const NOW = new Date('2027-01-11T14:00:00.000Z');

let account;
let network;
let fakes;
let appProcess;

beforeEach(async () => {
  const requests = [{ clientLabel: 'Ana', amount: 20, rateUsed: 36.5 }];
  account = await createAccount(admin, { requests }, NOW);
  network = await startNetworkProxy();
  const snapshots = createSnapshots(DEFAULT_RATES, NOW);
  network.stubDocuments(createRateDocuments({ snapshots }, NOW));
  fakes = {
    ...createDeviceFakes('en'),
    clock: createFakeClock(NOW),
    storage: createFakeStorage(),
  };
  appProcess = createAppProcess(fakes, network.port);
  await storeSession(appProcess.services, account.token);
});

afterEach(async () => {
  await appProcess.kill();
  await network.close();
});

async function launchHook(useHook) {
  const { services } = appProcess;
  const wrapper = ({ children }) => (
    <DataProvider services={services}>{children}</DataProvider>
  );
  const rendered = renderHook(useHook, { wrapper });
  await waitFor(() => expect(rendered.result.current).not.toBeNull());
  return rendered;
}

async function launchWithRates() {
  const { result } = await launchHook(useRates);
  await waitFor(() => expect(result.current.rates.BCV_USD?.value).toBe(36.5));
  return result;
}

/** Fills the caches, ends the process and lets its ID token expire. */
async function runFirstLaunch() {
  const { result, unmount } = await launchHook(() => [
    useRates(),
    usePendingRequests(),
  ]);
  await waitFor(() =>
    expect(result.current.map(read => read.isLoading)).toEqual([false, false]),
  );
  await appProcess.kill();
  unmount();
  const authKey = (await fakes.storage.getAllKeys()).find(key =>
    key.startsWith('firebase:authUser'),
  );
  const authUser = JSON.parse(await fakes.storage.getItem(authKey));
  authUser.stsTokenManager.expirationTime = 1;
  await fakes.storage.setItem(authKey, JSON.stringify(authUser));
}

function startNextProcess() {
  appProcess = createAppProcess(fakes, network.port);
}

const countRateReads = () => network.getRequests('rateSummaries').length;
const advanceClock = durationMs =>
  act(async () => fakes.clock.advance(durationMs));

describe('a launch with a cache and an expired ID token', () => {
  beforeEach(runFirstLaunch);

  test('has the user and the rates in its first render, while the network hangs', async () => {
    network.intercept('', 'hang');
    startNextProcess();
    const renders = [];

    await launchHook(() =>
      renders.push([useUser()?.email, useRates().rates.BCV_USD?.value]),
    );

    expect(renders[0]).toEqual([account.email, 36.5]);
  });

  test('does not read the requests cache', async () => {
    startNextProcess();
    const getItem = jest.spyOn(fakes.storage, 'getItem');

    await launchHook(useRates);

    expect(getItem).toHaveBeenCalledWith(
      expect.stringContaining('documents/users'),
    );
    expect(getItem).not.toHaveBeenCalledWith(
      expect.stringContaining('documents/requests'),
    );
  });

  test('stays signed in offline, with the cached requests', async () => {
    network.setIsOnline(false);
    startNextProcess();

    const { result } = await launchHook(() => ({
      ...useSession(),
      ...usePendingRequests(),
    }));
    await waitFor(() => expect(result.current.hasFailed).toBe(true));

    expect(result.current).toMatchObject({
      status: 'signedIn',
      documents: [{ clientLabel: 'Ana' }],
    });
  });

  test('reads from the server once Auth has refreshed the token', async () => {
    await firestore
      .doc(`users/${account.userId}`)
      .update({ defaultRate: 'P2P' });
    startNextProcess();

    const { result } = await launchHook(() => ({ user: useUser() }));

    await waitFor(() => expect(result.current.user?.defaultRate).toBe('P2P'));
  });

  test('signs out if the session was revoked meanwhile', async () => {
    await firestore
      .doc(`users/${account.userId}`)
      .update({ sessionVersion: 2 });
    startNextProcess();

    const { result } = await launchHook(useSession);

    await waitFor(() => expect(result.current.signOutReason).toBe('revoked'));
  });
});

describe('rates', () => {
  test('are not fetched again within five minutes', async () => {
    const result = await launchWithRates();
    await advanceClock(5 * MINUTE_MS - 1);

    expect(await result.current.refresh()).toBe('upToDate');
    expect(countRateReads()).toBe(1);
  });

  test.each([
    ['five minutes pass', 5 * MINUTE_MS],
    ['the clock is set back', -MINUTE_MS],
  ])('are fetched again when %s', async (_title, durationMs) => {
    await launchWithRates();

    await advanceClock(durationMs);

    await waitFor(() => expect(countRateReads()).toBe(2));
  });

  test('are fetched on the fifth tick although the first one was late', async () => {
    fakes.clock.advance(40);
    await launchWithRates();

    await advanceClock(5 * MINUTE_MS - 40);

    await waitFor(() => expect(countRateReads()).toBe(2));
  });

  test('are fetched on the next tick after a failure', async () => {
    const restoreNetwork = network.intercept('rateSummaries', 'fail');
    const { result } = await launchHook(useRates);
    await waitFor(() => expect(result.current.isOffline).toBe(true));
    restoreNetwork();

    await advanceClock(MINUTE_MS);

    await waitFor(() => expect(result.current.isOffline).toBe(false));
    expect(result.current.rates.BCV_USD.value).toBe(36.5);
  });

  test('are fetched even when the device wrongly reports offline', async () => {
    fakes.connectivity.setIsOnline(false);

    const result = await launchWithRates();

    expect(result.current.summary).not.toBeNull();
  });

  test('keep their identity across clock ticks', async () => {
    const result = await launchWithRates();
    const { rates } = result.current;

    await advanceClock(MINUTE_MS);

    expect(result.current.now).toEqual(new Date('2027-01-11T14:01:00.000Z'));
    expect(result.current.rates).toBe(rates);
  });
});

test('an open request is read again when it leaves its list', async () => {
  const [requestId] = account.requestIds;
  const { result } = await launchHook(() => ({
    list: usePendingRequests(),
    detail: useRequest(requestId),
  }));
  await act(() =>
    Promise.all([
      result.current.list.refresh(),
      result.current.detail.refresh(),
    ]),
  );
  await firestore
    .doc(`requests/${requestId}`)
    .update({ status: 'paid', paidAt: NOW.toISOString() });

  await act(() => result.current.list.refresh());

  await waitFor(() =>
    expect(result.current.detail.document?.status).toBe('paid'),
  );
});
