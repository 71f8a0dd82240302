import {
  buildDeleteMutation,
  buildMarkPaidMutation,
  buildReopenMutation,
} from '../../mobile/src/api/requestMutations';
import { NOW, PENDING_LIST, setUpPhones, type Phone } from './setUpPhones';

const { admin, startWithRequest, seedAccount, addPhone } = setUpPhones();

const OLDER_PAGES = {
  collection: 'requests',
  filters: [['paidAt', '<', '2027-01-01T04:00:00.000Z']],
  orderField: 'paidAt',
  pageSize: 2,
} as const;

/** Reads the pending list now. The returned function delivers the response. */
async function startDelayedRefresh(phone: Phone) {
  const { connection } = phone.getUserData();
  const { run } = connection;
  let refresh;
  const deliverResponse = await new Promise<() => void>(notifyResponse => {
    jest.spyOn(connection, 'run').mockImplementationOnce(async operation => {
      const response = await run(operation);
      await new Promise(notifyResponse);
      return response;
    });
    refresh = phone.getRequestCache().refreshList(PENDING_LIST);
  });
  return async () => {
    deliverResponse();
    await refresh;
  };
}

/** Three requests, all paid at the same instant of last month. */
async function startWithOlderRequests() {
  const request = {
    clientLabel: 'Ana',
    amount: 5,
    rateUsed: 900,
    paidAt: '2026-12-10T14:00:00.000Z',
  };
  const account = await seedAccount({ requests: [request, request, request] });
  return { account, phone: await addPhone(account) };
}

describe('a response that arrives late', () => {
  test('does not undo an applied mark paid', async () => {
    const { phone, requestId } = await startWithRequest();
    const finishRefresh = await startDelayedRefresh(phone);
    await phone.outbox.enqueue(buildMarkPaidMutation(requestId, NOW));
    await phone.synchronize();

    await finishRefresh();

    expect(phone.getRequest(requestId).status).toBe('paid');
  });

  test('does not restore a deleted request', async () => {
    const { phone, requestId } = await startWithRequest();
    const finishRefresh = await startDelayedRefresh(phone);
    await phone.outbox.enqueue(buildDeleteMutation(requestId));
    await phone.synchronize();

    await finishRefresh();

    expect(phone.getRequest(requestId)).toBeNull();
  });

  test('does not replace a newer response', async () => {
    const { phone, requestId } = await startWithRequest();
    const finishRefresh = await startDelayedRefresh(phone);
    await admin.firestore.doc(`requests/${requestId}`).delete();
    await phone.refresh();

    await finishRefresh();

    expect(phone.getRequest(requestId)).toBeNull();
  });
});

test('a refresh keeps the identity of an unchanged request', async () => {
  const { phone, requestId } = await startWithRequest();
  const request = phone.getRequest(requestId);

  await phone.refresh();

  expect(phone.getRequest(requestId)).toBe(request);
});

describe('older pages', () => {
  test('skip no request when paidAt is equal across a page boundary', async () => {
    const { account, phone } = await startWithOlderRequests();
    const cache = phone.getRequestCache();

    const firstPage = await cache.loadPage(OLDER_PAGES, null);
    const secondPage = await cache.loadPage(OLDER_PAGES, firstPage[1]);

    const loadedIds = [...firstPage, ...secondPage].map(({ id }) => id);
    expect(loadedIds.sort()).toEqual([...account.requestIds].sort());
  });

  test('are not stored', async () => {
    const { phone } = await startWithOlderRequests();
    await phone.getRequestCache().loadPage(OLDER_PAGES, null);

    await phone.restart();

    expect(phone.getRequests()).toEqual([]);
  });

  test('a request reopened from one survives an offline restart', async () => {
    const { phone } = await startWithOlderRequests();
    const [request] = await phone.getRequestCache().loadPage(OLDER_PAGES, null);
    await phone.enqueueOffline(buildReopenMutation(request.id, request.paidAt));

    await phone.restart();

    expect(phone.getRequests()).toEqual([
      { ...request, status: 'pending', paidAt: null },
    ]);
  });
});
