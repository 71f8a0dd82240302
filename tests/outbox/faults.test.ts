import { DAY_MS } from '@morocota/core';
import {
  buildDeleteMutation,
  buildMarkPaidMutation,
  buildRecordSendMutation,
} from '../../mobile/src/api/requestMutations';
import { readUserDocuments } from '../support/server';
import {
  buildNewRequestMutation,
  NOW,
  setUpPhones,
  waitUntil,
} from './setUpPhones';

const { startWithRequest, readRequest } = setUpPhones();

describe('a restart', () => {
  test('right after Save creates the request once', async () => {
    const { account, phone } = await startWithRequest();
    const create = buildNewRequestMutation(account.userId);

    await phone.outbox.enqueue(create);
    await phone.restart();
    await phone.synchronize();

    expect(await readRequest(create.documentId)).toEqual(create.fields);
    expect(phone.getEntries()).toEqual([]);
    expect(
      await readUserDocuments('appliedMutations', account.userId),
    ).toHaveLength(1);
  });

  test('without a connection still shows the saved request as pending', async () => {
    const { account, phone } = await startWithRequest();
    const create = buildNewRequestMutation(account.userId);

    await phone.enqueueOffline(create);
    await phone.restart();

    expect(phone.getRequest(create.documentId)).toMatchObject(create.fields);
    expect(phone.getSyncStatus(create.documentId)).toBe('pending');
  });

  test.each([
    ['before the cache is stored', 0],
    ['before the entry is removed', 1],
  ])(
    'after the commit but %s counts a send once',
    async (_title, writeCount) => {
      const { phone, requestId } = await startWithRequest();
      await phone.enqueueOffline(buildRecordSendMutation(requestId, NOW));

      const crash = phone.crashAfterWrites(writeCount);
      phone.network.setIsOnline(true);
      phone.outbox.drain();
      await crash;
      await phone.restart();

      expect(phone.getEntries()).toHaveLength(1);
      expect(phone.getRequest(requestId).sentCount).toBe(1);
      await phone.synchronize();
      expect(phone.getRequest(requestId).sentCount).toBe(1);
      expect((await readRequest(requestId)).sentCount).toBe(1);
    },
  );
});

describe('a lost acknowledgement', () => {
  async function startWithLostAcknowledgement() {
    const { phone, requestId } = await startWithRequest();
    const restoreNetwork = phone.network.intercept(':commit', 'dropResponse');
    await phone.outbox.enqueue(buildRecordSendMutation(requestId, NOW));
    await phone.outbox.drain();
    expect((await readRequest(requestId)).sentCount).toBe(1);
    expect(phone.getEntries()).toHaveLength(1);
    return { phone, requestId, restoreNetwork };
  }

  test('does not apply the write again', async () => {
    const { phone, requestId, restoreNetwork } =
      await startWithLostAcknowledgement();

    restoreNetwork();
    await phone.synchronize();

    expect((await readRequest(requestId)).sentCount).toBe(1);
    expect(phone.getEntries()).toEqual([]);
  });

  test('does not show the write twice after a refresh', async () => {
    const { phone, requestId } = await startWithLostAcknowledgement();

    await phone.refresh();

    expect(phone.getRequest(requestId).sentCount).toBe(1);
  });

  test('is retried without any user action', async () => {
    const { phone, requestId, restoreNetwork } =
      await startWithLostAcknowledgement();

    restoreNetwork();
    await waitUntil(() => phone.getEntries().length === 0);

    expect(phone.getSyncStatus(requestId)).toBe('synced');
  });
});

describe('a server that never responds', () => {
  test('lets a form finish, with its write queued', async () => {
    const { account, phone } = await startWithRequest();
    phone.network.intercept(':commit', 'hang');

    const result = await phone.outbox.submit(
      buildNewRequestMutation(account.userId),
    );

    expect(result).toEqual({ status: 'queued' });
    expect(phone.getEntries()).toHaveLength(1);
  });

  test('times out, and the write is applied once after recovery', async () => {
    const { phone, requestId } = await startWithRequest();
    await phone.restart(1_000);
    const restoreNetwork = phone.network.intercept(':commit', 'hang');

    await phone.outbox.enqueue(buildRecordSendMutation(requestId, NOW));
    await phone.outbox.drain();
    expect((await readRequest(requestId)).sentCount).toBe(0);
    restoreNetwork();
    await phone.synchronize();

    expect((await readRequest(requestId)).sentCount).toBe(1);
  });

  test('fails a read with a timeout and keeps the cache', async () => {
    const { phone, requestId } = await startWithRequest();
    await phone.restart(100);
    phone.network.intercept(':runQuery', 'hang');

    await expect(phone.refresh()).rejects.toMatchObject({ code: 'timeout' });

    expect(phone.getRequest(requestId)).not.toBeNull();
  });
});

test.each([429, 500, 503])('HTTP %d keeps the write pending', async status => {
  const { phone, requestId } = await startWithRequest();
  phone.network.intercept(':commit', { status, body: '{}' });

  await phone.outbox.enqueue(buildRecordSendMutation(requestId, NOW));
  await phone.outbox.drain();

  expect(phone.getSyncStatus(requestId)).toBe('pending');
});

test('a week offline, with a restart every day, applies every write once', async () => {
  const { account, phone, requestId } = await startWithRequest();
  await phone.enqueueOffline(buildDeleteMutation(requestId));
  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    const now = phone.clock.getNow().toISOString();
    const paid = buildNewRequestMutation(account.userId, { createdAt: now });
    const unpaid = buildNewRequestMutation(account.userId, { createdAt: now });
    await phone.enqueueOffline(
      paid,
      unpaid,
      buildRecordSendMutation(paid.documentId, now),
      buildRecordSendMutation(unpaid.documentId, now),
      buildMarkPaidMutation(paid.documentId, now),
    );
    phone.clock.advance(DAY_MS);
    await phone.restart();
  }
  const offlineRequests = phone.getRequests();

  await phone.synchronize();

  const serverRequests = await readUserDocuments('requests', account.userId);
  expect(new Set(serverRequests)).toEqual(new Set(offlineRequests));
  expect(serverRequests.map(({ sentCount }) => sentCount)).toEqual(
    Array(14).fill(1),
  );
  expect(serverRequests.filter(({ status }) => status === 'paid')).toHaveLength(
    7,
  );
  expect(
    await readUserDocuments('appliedMutations', account.userId),
  ).toHaveLength(36);
});

describe('full storage', () => {
  test('rejects enqueue, and neither shows nor sends the write', async () => {
    const { phone, requestId } = await startWithRequest();
    phone.storage.setIsFull(true);

    await expect(
      phone.outbox.enqueue(buildDeleteMutation(requestId)),
    ).rejects.toThrow('Storage is full');
    await phone.outbox.drain();

    expect(phone.getRequest(requestId)).not.toBeNull();
    expect(phone.network.getRequests(':commit')).toEqual([]);
  });

  test('that fits the outbox but not the cache does not block later writes', async () => {
    const { phone, requestId } = await startWithRequest();
    const { setItem } = phone.storage;
    phone.storage.setItem = (key, value) =>
      key.includes('documents/')
        ? Promise.reject(new Error('Storage is full.'))
        : setItem(key, value);
    await phone.enqueueOffline(
      buildRecordSendMutation(requestId, NOW),
      buildMarkPaidMutation(requestId, NOW),
    );

    await phone.synchronize();

    expect(await readRequest(requestId)).toMatchObject({
      sentCount: 1,
      status: 'paid',
    });
  });

  test('after a commit counts a send once', async () => {
    const { phone, requestId } = await startWithRequest();
    await phone.enqueueOffline(buildRecordSendMutation(requestId, NOW));
    phone.storage.setIsFull(true);
    phone.network.setIsOnline(true);
    await phone.outbox.drain();

    phone.storage.setIsFull(false);
    await phone.synchronize();

    expect(phone.getRequest(requestId).sentCount).toBe(1);
    expect((await readRequest(requestId)).sentCount).toBe(1);
  });
});
