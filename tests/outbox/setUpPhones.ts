import { createQuote } from '@morocota/core';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createEmulatorClient } from '../../dev/createEmulatorClient';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { startNetworkProxy } from '../../dev/network/startNetworkProxy';
import {
  createAccount,
  type Account,
  type AccountSeed,
} from '../../dev/seed/createAccount';
import { buildCreateMutation } from '../../mobile/src/api/requestMutations';
import { selectDocuments } from '../../mobile/src/store/documents/collectionState';
import { selectNextEntry } from '../../mobile/src/store/outbox/outboxEntries';
import { createSession } from '../../mobile/src/store/session';
import { buildRequest } from '../fixtures/requestFixtures';
import { admin, readDocument } from '../support/server';
import { createProcessStorage } from './createProcessStorage';

export const NOW = '2027-01-11T14:00:00.000Z';

export const PENDING_LIST = {
  collection: 'requests',
  name: 'pending',
  filters: [['status', '==', 'pending']],
} as const;
export const PAID_LIST = {
  collection: 'requests',
  name: 'paid',
  filters: [['paidAt', '>=', '2027-01-01T04:00:00.000Z']],
} as const;

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Call once at the top of a test file. Phones are closed after each test. */
export function setUpPhones() {
  const phones: Phone[] = [];

  const closePhones = () =>
    Promise.all(phones.splice(0).map(phone => phone.close()));
  afterEach(closePhones);

  const seedAccount = (seed: AccountSeed = {}) =>
    createAccount(admin, seed, new Date(NOW));

  async function addPhone(account: Account) {
    const phone = await startPhone(account);
    phones.push(phone);
    return phone;
  }

  /** A signed-in phone that has cached its account's one pending request. */
  async function startWithRequest() {
    const account = await seedAccount({
      requests: [{ clientLabel: 'Carlos M.', amount: 20, rateUsed: 950.7704 }],
    });
    const phone = await addPhone(account);
    return { account, phone, requestId: account.requestIds[0] };
  }

  return {
    admin,
    seedAccount,
    addPhone,
    closePhones,

    startWithRequest,

    async startTwoPhones() {
      const started = await startWithRequest();
      return { ...started, otherPhone: await addPhone(started.account) };
    },

    readRequest: (requestId: string) => readDocument(`requests/${requestId}`),
  };
}

export function buildNewRequestMutation(userId: string, overrides = {}) {
  const { id, ...fields } = buildRequest({
    id: randomUUID(),
    userId,
    ...overrides,
  });
  return buildCreateMutation(id, fields);
}

/** A BCV quote for `amount` USD. */
export function buildQuote(amount: number, rateValue: number) {
  const price = { amount, currency: 'USD', rateType: 'BCV' };
  return createQuote(
    price,
    { value: rateValue, valueDate: '2027-01-11' },
    new Date(NOW),
  );
}

export async function sendMutation(phone: Phone, mutation) {
  await phone.outbox.enqueue(mutation);
  await phone.synchronize();
}

export async function waitUntil(isDone: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + 30_000;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out waiting for ${isDone}.`);
    }
    await sleep(10);
  }
}

/** The app's store without React, behind a fault proxy of its own. */
async function startPhone(account: Account) {
  const network = await startNetworkProxy();
  const storage = createFakeStorage();
  const clock = createFakeClock(NOW);
  const push = { getToken: async () => 'device-1', setEnabled: async () => {} };
  const firebase = createEmulatorClient({
    authPersistence: inMemoryPersistence,
    appName: randomUUID(),
    proxyPort: network.port,
  });
  let processStorage;
  let session;

  async function launch(timeoutMs?: number) {
    processStorage = createProcessStorage(storage);
    const services = { firebase, storage: processStorage, clock, push };
    session = createSession({ services, isOnline: () => true, timeoutMs });
    await session.restore();
    await getUserData()?.getCollection('requests').restore();
  }

  function terminate() {
    processStorage.crash();
    getUserData()?.outbox.stop();
  }

  const getUserData = () => session.getValue().userData;
  const getRequestCache = () => getUserData().getCollection('requests');
  const getEntries = () => getUserData().outboxEntries.getValue().value;

  async function refresh() {
    await getRequestCache().refreshList(PENDING_LIST);
    await getRequestCache().refreshList(PAID_LIST);
  }

  await launch();
  await session.signInWithToken(account.token);
  await refresh();

  return {
    network,
    storage,
    clock,
    getUserData,
    getRequestCache,
    getEntries,
    refresh,
    get session() {
      return session;
    },
    get outbox() {
      return getUserData().outbox;
    },
    getRequest: (id: string) =>
      getRequestCache().getValue().documents.get(id) ?? null,
    getRequests: () => selectDocuments(getRequestCache().getValue().documents),
    getSyncStatus: (id: string) =>
      getRequestCache().getValue().syncStatuses.get(id) ?? 'synced',
    crashAfterWrites: (writeCount: number) =>
      processStorage.crashAfterWrites(writeCount),

    /** Enqueues `mutations` without a connection, and stays offline. */
    async enqueueOffline(...mutations) {
      network.setIsOnline(false);
      for (const mutation of mutations) {
        await this.outbox.enqueue(mutation);
      }
      await this.outbox.drain();
    },

    /** Reconnects, and sends every entry that can be sent. */
    async synchronize() {
      network.setIsOnline(true);
      await waitUntil(async () => {
        await this.outbox.drain();
        return selectNextEntry(getEntries()) === null;
      });
    },

    /** Ends the process without warning and launches again on the same storage. */
    async restart(timeoutMs?: number) {
      terminate();
      await launch(timeoutMs);
    },

    async close() {
      terminate();
      await network.close();
      await deleteApp(firebase.auth.app);
    },
  };
}
