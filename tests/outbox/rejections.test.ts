import {
  buildDeleteMutation,
  buildEditMutation,
  buildMarkPaidMutation,
  buildPaymentProfileMutation,
  buildRecordSendMutation,
} from '../../mobile/src/api/requestMutations';
import { PAYMENT_DETAILS } from '../fixtures/requestFixtures';
import {
  buildNewRequestMutation,
  NOW,
  setUpPhones,
  waitUntil,
} from './setUpPhones';

const { startWithRequest, readRequest } = setUpPhones();

/** A rejected create, followed by a send of the same request. */
async function startWithRejectedCreate() {
  const { account, phone, requestId } = await startWithRequest();
  const create = buildNewRequestMutation(account.userId);
  const createdId = create.documentId;
  await phone.enqueueOffline(create, buildRecordSendMutation(createdId, NOW));
  const allowCommits = phone.network.intercept(':commit', 'deny');
  await phone.synchronize();
  allowCommits();
  return { phone, requestId, createdId, entryId: phone.getEntries()[0].id };
}

describe('a rejected create', () => {
  test('stays visible after a refresh and a restart', async () => {
    const { phone, createdId } = await startWithRejectedCreate();

    await phone.refresh();
    await phone.restart();

    expect(phone.getRequest(createdId)).toMatchObject({
      amountBs: 19015.41,
      sentCount: 1,
    });
    expect(phone.getSyncStatus(createdId)).toBe('rejected');
  });

  test('does not block writes to other requests', async () => {
    const { phone, requestId } = await startWithRejectedCreate();

    await phone.outbox.enqueue(buildMarkPaidMutation(requestId, NOW));
    await phone.synchronize();

    expect((await readRequest(requestId)).status).toBe('paid');
  });

  test('is retried with the writes that depend on it', async () => {
    const { phone, createdId, entryId } = await startWithRejectedCreate();

    await phone.outbox.retry(entryId);
    await phone.synchronize();

    expect((await readRequest(createdId)).sentCount).toBe(1);
    expect(phone.getEntries()).toEqual([]);
  });

  test('is discarded with the writes that depend on it', async () => {
    const { phone, createdId, entryId } = await startWithRejectedCreate();

    await phone.outbox.discard(entryId);

    expect(phone.getRequest(createdId)).toBeNull();
    expect(phone.getEntries()).toEqual([]);
  });

  test('is cancelled by deleting the request', async () => {
    const { phone, createdId } = await startWithRejectedCreate();

    await phone.enqueueOffline(buildDeleteMutation(createdId));

    expect(phone.getEntries()).toEqual([]);
  });
});

test('a rejected update keeps its cause and is not shown as applied', async () => {
  const { phone, requestId } = await startWithRequest();

  await phone.outbox.enqueue(
    buildEditMutation(requestId, { clientLabel: '' }, null),
  );
  await phone.synchronize();

  expect(phone.getEntries()).toMatchObject([
    { rejection: 'permission-denied' },
  ]);
  expect(phone.getRequest(requestId).clientLabel).toBe('Carlos M.');
});

test('a write that Firestore cannot encode is rejected as invalid-argument', async () => {
  const { phone, requestId } = await startWithRequest();

  await phone.outbox.enqueue(
    buildEditMutation(requestId, { concept: [['nested']] }, null),
  );
  await phone.synchronize();

  expect(phone.getEntries()).toMatchObject([{ rejection: 'invalid-argument' }]);
});

test('an HTTP 400 is a rejection', async () => {
  const { phone, requestId } = await startWithRequest();
  phone.network.intercept(':commit', { status: 400, body: '{}' });

  await phone.outbox.enqueue(buildMarkPaidMutation(requestId, NOW));
  await phone.synchronize();

  expect(phone.getEntries()).toMatchObject([{ rejection: 'invalid-argument' }]);
});

test('a saved payment profile supersedes an earlier rejected one', async () => {
  const { account, phone } = await startWithRequest();
  const profile = { ...PAYMENT_DETAILS, userId: account.userId };

  await phone.enqueueOffline(
    buildPaymentProfileMutation({ ...profile, phone: 'invalid' }),
    buildPaymentProfileMutation(profile),
  );
  await phone.synchronize();

  expect(phone.getEntries()).toEqual([]);
});

test('submit returns a rejection to the form and leaves no entry', async () => {
  const { account, phone } = await startWithRequest();

  const result = await phone.outbox.submit(
    buildNewRequestMutation(account.userId, { amountBs: 1 }),
  );

  expect(result).toEqual({ status: 'rejected', cause: 'permission-denied' });
  expect(phone.getEntries()).toEqual([]);
});

describe('a mutation with a fixed ID', () => {
  test('is queued once', async () => {
    const { account, phone } = await startWithRequest();
    const create = buildNewRequestMutation(account.userId);

    await phone.enqueueOffline(create, create);

    expect(phone.getEntries()).toHaveLength(1);
  });

  test('is not applied again after its request is deleted', async () => {
    const { account, phone } = await startWithRequest();
    const create = buildNewRequestMutation(account.userId);
    await phone.enqueueOffline(create, buildDeleteMutation(create.documentId));
    await phone.synchronize();

    await phone.outbox.enqueue(create);
    await phone.synchronize();

    expect(await readRequest(create.documentId)).toBeNull();
    await waitUntil(() => phone.getRequest(create.documentId) === null);
  });
});
