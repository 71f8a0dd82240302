import { getBalance } from '@morocota/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import {
  buildAddPaymentMutation,
  buildAppendPaymentMutation,
  buildCreateMutation,
  buildDeleteMutation,
  buildEditMutation,
  buildMarkPaidMutation,
  buildRecordSendMutation,
  buildRemovePaymentMutation,
  buildReopenMutation,
  buildRequoteMutation,
} from '../../mobile/src/api/requestMutations';
import { buildPayment, buildRequest } from '../fixtures/requestFixtures';
import { readUserDocuments } from '../support/server';
import { buildQuote, NOW, setUpPhones, type Phone } from './setUpPhones';

const { seedAccount, addPhone, closePhones } = setUpPhones();

// The model is an array of requests, changed in place with no queue, cache or
// network. Each action changes it and returns the mutation that the app would
// send, or null if the app would not offer the action.
const USER_ACTIONS = {
  send(request) {
    request.sentCount += 1;
    request.lastSentAt = NOW;
    return buildRecordSendMutation(request.id, NOW);
  },
  toggleStatus(request) {
    const { paidAt } = request;
    const isPaid = request.status === 'paid';
    request.status = isPaid ? 'pending' : 'paid';
    request.paidAt = isPaid ? null : NOW;
    return isPaid
      ? buildReopenMutation(request.id, paidAt)
      : buildMarkPaidMutation(request.id, NOW);
  },
  edit(request, value) {
    request.concept = `Concept ${value}`;
    return buildEditMutation(request.id, { concept: request.concept }, null);
  },
  requote(request, value) {
    if (request.status === 'paid') {
      return null;
    }
    const quote = buildQuote(request.amount, 1000 + value);
    const mutation = buildRequoteMutation(request, quote);
    Object.assign(request, quote);
    return mutation;
  },
  editPrice(request, value) {
    if (request.status === 'paid') {
      return null;
    }
    const quote = buildQuote(20 + value, request.rateUsed);
    Object.assign(request, quote);
    return buildEditMutation(request.id, {}, quote);
  },
  settleBalance(request) {
    const { amountBs } = getBalance(request);
    if (request.status === 'paid' || amountBs === 0) {
      return null;
    }
    const payment = buildPayment({
      id: randomUUID(),
      amountBs,
      rateUsed: request.rateUsed,
    });
    const mutation = buildAddPaymentMutation(request, payment);
    Object.assign(request, {
      status: 'paid',
      paidAt: payment.paidAt,
      payments: [...request.payments, payment],
    });
    return mutation;
  },
  addPayment(request, value) {
    if (request.status === 'paid') {
      return null;
    }
    const payment = buildPayment({ id: randomUUID(), amountBs: 1 + value });
    request.payments.push(payment);
    return buildAppendPaymentMutation(request, payment);
  },
  removePayment(request, value) {
    if (request.status === 'paid' || request.payments.length === 0) {
      return null;
    }
    const [payment] = request.payments.splice(
      value % request.payments.length,
      1,
    );
    return buildRemovePaymentMutation(request.id, payment);
  },
  delete(request, _value, model) {
    model.splice(model.indexOf(request), 1);
    return buildDeleteMutation(request.id);
  },
};

const EVENTS = {
  goOffline: (phone: Phone) => phone.network.setIsOnline(false),
  goOnline: (phone: Phone) => phone.network.setIsOnline(true),
  restart: (phone: Phone) => phone.restart(),
  drain: (phone: Phone) => phone.outbox.drain(),
  refresh: (phone: Phone) => phone.refresh().catch(() => {}),
  refreshInBackground(phone: Phone) {
    phone.refresh().catch(() => {});
  },
  async loseAcknowledgementAndRefresh(phone: Phone) {
    const restoreNetwork = phone.network.intercept(':commit', 'dropResponse');
    phone.network.setIsOnline(true);
    await phone.outbox.drain();
    await phone.refresh().catch(() => {});
    restoreNetwork();
  },
  async crashWhileSending(phone: Phone, value: number) {
    const crash = phone.crashAfterWrites(value % 4);
    phone.network.setIsOnline(true);
    await Promise.race([crash, phone.outbox.drain()]);
    await phone.restart();
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    // A send is the one write that a repetition would visibly corrupt.
    name: fc.constantFrom(
      'create',
      'send',
      'send',
      ...Object.keys(USER_ACTIONS),
      ...Object.keys(EVENTS),
    ),
    value: fc.nat(99),
  }),
  { minLength: 20, maxLength: 40 },
);

function applyUserAction(model, userId: string, name: string, value: number) {
  if (name === 'create' || model.length === 0) {
    const { id, ...fields } = buildRequest({ id: randomUUID(), userId });
    model.push({ ...fields, id, payments: [] });
    return buildCreateMutation(id, fields);
  }
  return USER_ACTIONS[name](model[value % model.length], value, model);
}

function sortById(requests) {
  return [...requests].sort((first, second) =>
    first.id.localeCompare(second.id),
  );
}

test(
  'the phone at every step, and the server at the end, agree with the model',
  () =>
    fc.assert(
      fc
        .asyncProperty(stepsArbitrary, async steps => {
          const account = await seedAccount();
          const phone = await addPhone(account);
          const model = [];
          let mutationCount = 0;

          for (const { name, value } of steps) {
            if (name in EVENTS) {
              await EVENTS[name](phone, value);
            } else {
              const mutation = applyUserAction(
                model,
                account.userId,
                name,
                value,
              );
              if (mutation !== null) {
                await phone.outbox.enqueue(mutation);
                mutationCount += 1;
              }
            }
            expect(sortById(phone.getRequests())).toEqual(sortById(model));
          }
          await phone.synchronize();

          expect(phone.getEntries()).toEqual([]);
          expect(sortById(phone.getRequests())).toEqual(sortById(model));
          expect(
            sortById(await readUserDocuments('requests', account.userId)),
          ).toEqual(sortById(model));
          expect(
            await readUserDocuments('appliedMutations', account.userId),
          ).toHaveLength(mutationCount);
        })
        .afterEach(async () => {
          await closePhones();
        }),
      { seed: 20270111, numRuns: 25, endOnFailure: true },
    ),
  300_000,
);
