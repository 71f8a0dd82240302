import {
  buildAddPaymentMutation,
  buildEditMutation,
  buildMarkPaidMutation,
  buildRemovePaymentMutation,
  buildReopenMutation,
  buildRequoteMutation,
} from '../../mobile/src/api/requestMutations';
import { buildPayment } from '../fixtures/requestFixtures';
import {
  buildQuote,
  NOW,
  sendMutation,
  setUpPhones,
  waitUntil,
} from './setUpPhones';

const LATER = '2027-02-01T14:00:00.000Z';

const { startTwoPhones, readRequest } = setUpPhones();

describe('a write from an outdated balance', () => {
  const settlingPayment = buildPayment({ id: 'settling', amountBs: 19015.41 });

  test('that requotes is rejected, and keeps the new amount', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(
      buildRequoteMutation(phone.getRequest(requestId), buildQuote(20, 1000)),
    );
    await sendMutation(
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
    await sendMutation(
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
    await sendMutation(
      phone,
      buildAddPaymentMutation(phone.getRequest(requestId), first),
    );
    await phone.enqueueOffline(
      buildAddPaymentMutation(phone.getRequest(requestId), rest),
    );
    await sendMutation(
      otherPhone,
      buildRemovePaymentMutation(requestId, first),
    );

    await phone.synchronize();

    expect(await readRequest(requestId)).toMatchObject({
      status: 'pending',
      payments: [rest],
    });
  });

  test('that settles a since raised amount shows as pending as soon as it is applied', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await sendMutation(
      otherPhone,
      buildEditMutation(requestId, {}, buildQuote(50, 950.7704)),
    );

    const result = await phone.outbox.submit(
      buildAddPaymentMutation(phone.getRequest(requestId), settlingPayment),
    );

    expect(result.status).toBe('applied');
    expect(phone.getRequest(requestId)).toMatchObject({
      status: 'pending',
      amount: 50,
      payments: [settlingPayment],
    });
  });

  test('that requotes is rejected, and keeps a later requote', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    const request = phone.getRequest(requestId);
    await phone.enqueueOffline(
      buildRequoteMutation(request, buildQuote(20, 1000)),
    );
    await sendMutation(
      otherPhone,
      buildRequoteMutation(request, {
        ...buildQuote(20, 1100),
        quotedAt: LATER,
      }),
    );

    await phone.synchronize();

    expect((await readRequest(requestId)).amountBs).toBe(22000);
    expect(phone.getSyncStatus(requestId)).toBe('rejected');
  });

  test.each([
    ['a partial', 10000],
    ['a settling', 19015.41],
  ])(
    'that adds %s payment is rejected after a change of currency',
    async (_title, amountBs) => {
      const { phone, otherPhone, requestId } = await startTwoPhones();
      await phone.enqueueOffline(
        buildAddPaymentMutation(
          phone.getRequest(requestId),
          buildPayment({ amountBs }),
        ),
      );
      await sendMutation(
        otherPhone,
        buildEditMutation(
          requestId,
          {},
          { ...buildQuote(20, 1100), currency: 'EUR', rateType: 'BCV' },
        ),
      );

      await phone.synchronize();

      expect(await readRequest(requestId)).toMatchObject({
        currency: 'EUR',
        payments: [],
      });
      expect(phone.getSyncStatus(requestId)).toBe('rejected');
    },
  );
});

describe('a write from an outdated status', () => {
  test('that marks an already paid request paid keeps the first paidAt', async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(buildMarkPaidMutation(requestId, LATER));
    await sendMutation(otherPhone, buildMarkPaidMutation(requestId, NOW));

    await phone.synchronize();

    expect((await readRequest(requestId)).paidAt).toBe(NOW);
    expect(phone.getEntries()).toEqual([]);
    await waitUntil(() => phone.getRequest(requestId).paidAt === NOW);
  });

  test("that marks paid and is undone keeps another device's mark", async () => {
    const { phone, otherPhone, requestId } = await startTwoPhones();
    await phone.enqueueOffline(
      buildMarkPaidMutation(requestId, LATER),
      buildReopenMutation(requestId, LATER),
    );
    await sendMutation(otherPhone, buildMarkPaidMutation(requestId, NOW));

    await phone.synchronize();

    expect(await readRequest(requestId)).toMatchObject({
      status: 'paid',
      paidAt: NOW,
    });
  });
});
