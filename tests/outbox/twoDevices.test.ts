import { getBalance } from '@morocota/core';
import {
  buildAddPaymentMutation,
  buildDeleteMutation,
  buildEditMutation,
  buildMarkPaidMutation,
  buildRecordSendMutation,
  buildRemovePaymentMutation,
  buildReopenMutation,
  buildRequoteMutation,
} from '../../mobile/src/api/requestMutations';
import { buildPayment } from '../fixtures/requestFixtures';
import {
  buildNewRequestMutation,
  buildQuote,
  NOW,
  setUpPhones,
  waitUntil,
  type Phone,
} from './setUpPhones';

const { startWithRequest, addPhone, readRequest } = setUpPhones();

async function startTwoPhones() {
  const { account, phone, requestId } = await startWithRequest();
  return { account, phone, otherPhone: await addPhone(account), requestId };
}

async function send(phone: Phone, mutation) {
  await phone.outbox.enqueue(mutation);
  await phone.synchronize();
}

/** Applies `mutation` on the server while its entry stays pending. */
async function sendWithoutAcknowledgement(phone: Phone, mutation) {
  const restoreNetwork = phone.network.intercept(':commit', 'dropResponse');
  await phone.outbox.enqueue(mutation);
  await phone.outbox.drain();
  phone.network.setIsOnline(false);
  restoreNetwork();
}

describe('a replay', () => {
  test('of a create does not reopen a request that another device paid', async () => {
    const { account, phone, otherPhone } = await startTwoPhones();
    const create = buildNewRequestMutation(account.userId);
    await sendWithoutAcknowledgement(phone, create);
    await send(otherPhone, buildMarkPaidMutation(create.documentId, NOW));

    await phone.synchronize();

    expect((await readRequest(create.documentId)).status).toBe('paid');
    await waitUntil(
      () => phone.getRequest(create.documentId).status === 'paid',
    );
    expect(phone.getEntries()).toEqual([]);
  });

  test('of a reopen does not reopen a request that another device paid', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await send(phone, buildMarkPaidMutation(requestId, NOW));
    await sendWithoutAcknowledgement(phone, buildReopenMutation(requestId));
    await send(otherPhone, buildMarkPaidMutation(requestId, NOW));

    await phone.synchronize();

    expect((await readRequest(requestId)).status).toBe('paid');
  });

  test('of a create does not restore a request that another device deleted', async () => {
    const { account, phone, otherPhone } = await startTwoPhones();
    const create = buildNewRequestMutation(account.userId);
    await sendWithoutAcknowledgement(phone, create);
    await send(otherPhone, buildDeleteMutation(create.documentId));

    await phone.synchronize();

    expect(await readRequest(create.documentId)).toBeNull();
    await waitUntil(() => phone.getRequest(create.documentId) === null);
    expect(phone.getEntries()).toEqual([]);
  });

  test('of an update is no error after another device deleted the request', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await sendWithoutAcknowledgement(
      phone,
      buildRecordSendMutation(requestId, NOW),
    );
    await send(otherPhone, buildDeleteMutation(requestId));

    await phone.synchronize();

    expect(phone.getEntries()).toEqual([]);
  });
});

describe('an offline write', () => {
  test("keeps another device's change to other fields", async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(
      buildEditMutation(requestId, { concept: 'Barba' }, null),
    );
    await send(otherPhone, buildMarkPaidMutation(requestId, NOW));

    await phone.synchronize();

    expect(await readRequest(requestId)).toMatchObject({
      concept: 'Barba',
      status: 'paid',
    });
  });

  test('to a request that another device deleted is rejected as not-found', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(buildMarkPaidMutation(requestId, NOW));
    await send(otherPhone, buildDeleteMutation(requestId));

    await phone.synchronize();

    expect(await readRequest(requestId)).toBeNull();
    expect(phone.getEntries()).toMatchObject([
      { rejection: 'not-found', baseDocument: { clientLabel: 'Carlos M.' } },
    ]);
  });

  test('of a payment to a request that another device paid stays as rejected', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(
      buildAddPaymentMutation(phone.getRequest(requestId), buildPayment()),
    );
    await send(otherPhone, buildMarkPaidMutation(requestId, NOW));

    await phone.synchronize();

    expect(phone.getSyncStatus(requestId)).toBe('rejected');
    expect(phone.getRequest(requestId).payments).toEqual([]);
  });

  test('that marks an already paid request paid keeps the first paidAt', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(
      buildMarkPaidMutation(requestId, '2027-02-01T14:00:00.000Z'),
    );
    await send(otherPhone, buildMarkPaidMutation(requestId, NOW));

    await phone.synchronize();

    expect((await readRequest(requestId)).paidAt).toBe(NOW);
    expect(phone.getEntries()).toEqual([]);
    await waitUntil(() => phone.getRequest(requestId).paidAt === NOW);
  });

  test('that deletes an already deleted request succeeds', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(buildDeleteMutation(requestId));
    await send(otherPhone, buildDeleteMutation(requestId));

    await phone.synchronize();

    expect(phone.getEntries()).toEqual([]);
  });
});

describe('partial payments', () => {
  const first = buildPayment({ id: 'first', amountBs: 10000 });
  const second = buildPayment({ id: 'second', amountBs: 5000 });

  test('from two devices are both kept', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    const request = phone.getRequest(requestId);
    await phone.enqueueOffline(buildAddPaymentMutation(request, first));
    await otherPhone.enqueueOffline(buildAddPaymentMutation(request, second));

    await Promise.all([phone.synchronize(), otherPhone.synchronize()]);
    await Promise.all([phone.refresh(), otherPhone.refresh()]);

    expect(new Set((await readRequest(requestId)).payments)).toEqual(
      new Set([first, second]),
    );
    expect(getBalance(phone.getRequest(requestId)).amountBs).toBe(4015.41);
    expect(getBalance(otherPhone.getRequest(requestId)).amountBs).toBe(4015.41);
  });

  test("a removal keeps the other device's payment", async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    const request = phone.getRequest(requestId);
    await send(phone, buildAddPaymentMutation(request, first));
    await phone.enqueueOffline(buildRemovePaymentMutation(requestId, first));
    await send(otherPhone, buildAddPaymentMutation(request, second));

    await phone.synchronize();

    expect((await readRequest(requestId)).payments).toEqual([second]);
  });
});

describe('a write from an outdated balance', () => {
  const settlingPayment = buildPayment({ id: 'settling', amountBs: 19015.41 });

  test('that requotes is rejected, and keeps the new amount', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(
      buildRequoteMutation(requestId, buildQuote(20, 1000)),
    );
    await send(
      otherPhone,
      buildEditMutation(requestId, {}, buildQuote(50, 950.7704)),
    );

    await phone.synchronize();

    expect((await readRequest(requestId)).amount).toBe(50);
    expect(phone.getSyncStatus(requestId)).toBe('rejected');
  });

  test('that settles a since raised amount keeps the payment and stays pending', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(
      buildAddPaymentMutation(phone.getRequest(requestId), settlingPayment),
    );
    await send(
      otherPhone,
      buildEditMutation(requestId, {}, buildQuote(50, 950.7704)),
    );

    await phone.synchronize();

    expect(await readRequest(requestId)).toMatchObject({
      status: 'pending',
      payments: [settlingPayment],
    });
    await waitUntil(() => phone.getRequest(requestId).status === 'pending');
  });

  test('that counts on a since removed payment stays pending', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    const first = buildPayment({ id: 'first', amountBs: 10000 });
    const rest = buildPayment({ id: 'rest', amountBs: 9015.41 });
    await send(
      phone,
      buildAddPaymentMutation(phone.getRequest(requestId), first),
    );
    await phone.enqueueOffline(
      buildAddPaymentMutation(phone.getRequest(requestId), rest),
    );
    await send(otherPhone, buildRemovePaymentMutation(requestId, first));

    await phone.synchronize();

    expect(await readRequest(requestId)).toMatchObject({
      status: 'pending',
      payments: [rest],
    });
  });
});

test('sends from two devices are both counted', async () => {
  const { phone, otherPhone, requestId } = await startTwoPhones();
  await phone.enqueueOffline(buildRecordSendMutation(requestId, NOW));
  await send(otherPhone, buildRecordSendMutation(requestId, NOW));

  await phone.synchronize();

  expect((await readRequest(requestId)).sentCount).toBe(2);
});

test('a refresh removes a request that another device deleted', async () => {
  const { phone, otherPhone, requestId } = await startTwoPhones();
  await send(otherPhone, buildDeleteMutation(requestId));

  await phone.refresh();

  expect(phone.getRequests()).toEqual([]);
});
