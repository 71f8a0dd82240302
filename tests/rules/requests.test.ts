import { convertToBs } from '@morocota/core';
import fc from 'fast-check';
import {
  expectAllowed,
  expectDenied,
  INSTANT,
  setUpRules,
  type Fields,
} from './setUpRules';
import { REQUEST } from './validDocuments';

const PAID = { status: 'paid', paidAt: INSTANT };
const REQUOTE = { rateUsed: 1000, amountBs: 20000 };

const rules = setUpRules();

function createRequest(changes: Fields) {
  return rules
    .getOwner()
    .collection('requests')
    .add({ ...REQUEST, ...changes });
}

async function updateRequest(storedFields: Fields, changes: Fields) {
  await rules.seed({ 'requests/request-1': { ...REQUEST, ...storedFields } });
  return rules.getOwner().doc('requests/request-1').update(changes);
}

function createPayments(paymentCount: number) {
  return Array.from({ length: paymentCount }, (_, index) => ({
    id: `payment-${index}`,
    amountBs: 100,
    rateUsed: 950.7704,
    paidAt: INSTANT,
    reference: '001234',
  }));
}

describe('create', () => {
  test.each([
    { clientPhone: null, concept: '' },
    { clientLabel: 'ñ'.repeat(60), concept: 'é'.repeat(120) },
    { clientLabel: '💈'.repeat(30) },
    { currency: 'EUR', rateType: 'AVG' },
    { currency: 'USDT', rateType: 'P2P' },
  ])('allows %j', changes => expectAllowed(createRequest(changes)));

  test.each([
    { clientLabel: '' },
    { clientLabel: 'a'.repeat(61) },
    { concept: 'a'.repeat(121) },
    { clientPhone: '02125551234' },
    { currency: 'VES' },
    { rateType: 'CUSTOM' },
    { currency: 'EUR', rateType: 'P2P' },
    { rateValueDate: '08/01/2027' },
    { createdAt: '2027-01-08' },
    { quotedAt: null },
    PAID,
    { sentCount: 1 },
    { payments: createPayments(1) },
  ])('denies %j', changes => expectDenied(createRequest(changes)));
});

describe('amountBs', () => {
  test.each([
    [0.01, 0.0001, 0],
    [0.01, 0.5, 0.01],
    [50, 904.4485, 45222.43],
    [10_000_000, 1_000_000, 10_000_000_000_000],
    [9_999_999.99, 999_999.9999, 9_999_999_989_000],
    [9_999_950, 904.4485, 9_044_439_777.58],
  ])('allows %d × %d = %d', (amount, rateUsed, amountBs) =>
    expectAllowed(createRequest({ amount, rateUsed, amountBs })),
  );

  test.each([
    [20, 950.7704, 19015.4],
    [20, 950.7704, 19015.42],
    [20, 950.7704, '19015.41'],
    [20, 950.7704, NaN],
    [20, 950.7704, Infinity],
    [0.01, 0.0001, -0.001],
    [10_000_000, 1000, 10_000_000_000.01],
    [0, 950.7704, 0],
    [-20, 950.7704, -19015.41],
    [0.005, 1000, 5],
    [10_000_000.01, 1, 10_000_000.01],
    [20, 0, 0],
    [1, 1_000_001, 1_000_001],
  ])('denies %d × %d = %p', (amount, rateUsed, amountBs) =>
    expectDenied(createRequest({ amount, rateUsed, amountBs })),
  );

  test('allows every result of convertToBs', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 1_000_000_000 }),
        fc.bigInt({ min: 1n, max: 10_000_000_000n }),
        (cents, rateUnits) => {
          const amount = cents / 100;
          const rateUsed = Number(rateUnits) / 10_000;
          const amountBs = convertToBs(amount, rateUsed);
          return expectAllowed(createRequest({ amount, rateUsed, amountBs }));
        },
      ),
      { seed: 1, numRuns: 200 },
    ));

  test('denies a new amount with the old amountBs', () =>
    expectDenied(updateRequest({}, { amount: 25 })));
});

describe('status', () => {
  test('allows mark paid', () => expectAllowed(updateRequest({}, PAID)));

  test('allows reopen', () =>
    expectAllowed(updateRequest(PAID, { status: 'pending', paidAt: null })));

  test.each([{ status: 'paid' }, { paidAt: INSTANT }, { status: 'cancelled' }])(
    'denies %j on a pending request',
    changes => expectDenied(updateRequest({}, changes)),
  );

  test('denies a reopen that keeps paidAt', () =>
    expectDenied(updateRequest(PAID, { status: 'pending' })));

  test('allows a requote while pending', () =>
    expectAllowed(updateRequest({}, REQUOTE)));

  test('denies a requote once paid', () =>
    expectDenied(updateRequest(PAID, REQUOTE)));

  test('allows a new label once paid', () =>
    expectAllowed(updateRequest(PAID, { clientLabel: 'Pedro' })));
});

describe('history', () => {
  test('allows sentCount to grow by one', () =>
    expectAllowed(
      updateRequest({ sentCount: 3 }, { sentCount: 4, lastSentAt: INSTANT }),
    ));

  test.each([2, 5])('denies sentCount from 3 to %d', sentCount =>
    expectDenied(updateRequest({ sentCount: 3 }, { sentCount })),
  );

  test('denies a new createdAt', () =>
    expectDenied(updateRequest({}, { createdAt: '2020-01-01T00:00:00.000Z' })));
});

describe('partial payments', () => {
  const [first, second, third] = createPayments(3);

  test('allows the twentieth, together with mark paid', () =>
    expectAllowed(
      updateRequest(
        { payments: createPayments(19), sentCount: 1, lastSentAt: INSTANT },
        { payments: createPayments(20), ...PAID },
      ),
    ));

  test('denies the twenty-first', () =>
    expectDenied(
      updateRequest(
        { payments: createPayments(20) },
        { payments: createPayments(21) },
      ),
    ));

  test('allows removing one', () =>
    expectAllowed(
      updateRequest(
        { payments: [first, second, third] },
        { payments: [first, third] },
      ),
    ));

  test.each([
    ['adding two at once', [], [first, second]],
    ['adding a duplicate', [first], [first, first]],
    ['changing one', [first], [{ ...first, amountBs: 1 }]],
    ['inserting an unchecked value first', [first], ['text', first]],
    ['replacing two with a new one', [first, second], [third]],
  ])('denies %s', (_title, before, after) =>
    expectDenied(updateRequest({ payments: before }, { payments: after })),
  );

  test.each([
    { amountBs: 0 },
    { amountBs: '100' },
    { rateUsed: 0 },
    { paidAt: null },
    { reference: '' },
    { reference: '1'.repeat(31) },
    { role: 'admin' },
  ])('denies a payment with %j', changes =>
    expectDenied(updateRequest({}, { payments: [{ ...first, ...changes }] })),
  );

  test('denies adding one once paid', () =>
    expectDenied(updateRequest(PAID, { payments: [first] })));

  test('denies removing one once paid', () =>
    expectDenied(
      updateRequest({ ...PAID, payments: [first] }, { payments: [] }),
    ));

  test('denies a new currency once there is one', () =>
    expectDenied(updateRequest({ payments: [first] }, { currency: 'USDT' })));
});
