import { getBalance } from '@morocota/core';
import {
  buildAddPaymentMutation,
  buildDeleteMutation,
  buildEditMutation,
  buildMarkPaidMutation,
  buildRecordSendMutation,
  buildRemovePaymentMutation,
  buildReopenMutation,
} from '../../mobile/src/api/requestMutations';
import { buildPayment } from '../fixtures/requestFixtures';
import {
  buildNewRequestMutation,
  NOW,
  sendMutation,
  setUpPhones,
  waitUntil,
  type Phone,
} from './setUpPhones';

const { startTwoPhones, readRequest } = setUpPhones();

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
    await sendMutation(
      otherPhone,
      buildMarkPaidMutation(create.documentId, NOW),
    );

    await phone.synchronize();

    expect((await readRequest(create.documentId)).status).toBe('paid');
    await waitUntil(
      () => phone.getRequest(create.documentId).status === 'paid',
    );
    expect(phone.getEntries()).toEqual([]);
  });

  test('of a reopen does not reopen a request that another device paid', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await sendMutation(phone, buildMarkPaidMutation(requestId, NOW));
    await sendWithoutAcknowledgement(
      phone,
      buildReopenMutation(requestId, NOW),
    );
    await sendMutation(otherPhone, buildMarkPaidMutation(requestId, NOW));

    await phone.synchronize();

    expect((await readRequest(requestId)).status).toBe('paid');
  });

  test('of a create does not restore a request that another device deleted', async () => {
    const { account, phone, otherPhone } = await startTwoPhones();
    const create = buildNewRequestMutation(account.userId);
    await sendWithoutAcknowledgement(phone, create);
    await sendMutation(otherPhone, buildDeleteMutation(create.documentId));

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
    await sendMutation(otherPhone, buildDeleteMutation(requestId));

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
    await sendMutation(otherPhone, buildMarkPaidMutation(requestId, NOW));

    await phone.synchronize();

    expect(await readRequest(requestId)).toMatchObject({
      concept: 'Barba',
      status: 'paid',
    });
  });

  test('to a request that another device deleted is rejected as not-found', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(buildMarkPaidMutation(requestId, NOW));
    await sendMutation(otherPhone, buildDeleteMutation(requestId));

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
    await sendMutation(otherPhone, buildMarkPaidMutation(requestId, NOW));

    await phone.synchronize();

    expect(phone.getSyncStatus(requestId)).toBe('rejected');
    expect(phone.getRequest(requestId).payments).toEqual([]);
  });

  test('that deletes an already deleted request succeeds', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(buildDeleteMutation(requestId));
    await sendMutation(otherPhone, buildDeleteMutation(requestId));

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
    await sendMutation(phone, buildAddPaymentMutation(request, first));
    await phone.enqueueOffline(buildRemovePaymentMutation(requestId, first));
    await sendMutation(otherPhone, buildAddPaymentMutation(request, second));

    await phone.synchronize();

    expect((await readRequest(requestId)).payments).toEqual([second]);
  });
});

test('sends from two devices are both counted', async () => {
  const { phone, otherPhone, requestId } = await startTwoPhones();
  await phone.enqueueOffline(buildRecordSendMutation(requestId, NOW));
  await sendMutation(otherPhone, buildRecordSendMutation(requestId, NOW));

  await phone.synchronize();

  expect((await readRequest(requestId)).sentCount).toBe(2);
});

test('a refresh removes a request that another device deleted', async () => {
  const { phone, otherPhone, requestId } = await startTwoPhones();
  await sendMutation(otherPhone, buildDeleteMutation(requestId));

  await phone.refresh();

  expect(phone.getRequests()).toEqual([]);
});
