import {
  expectAllowed,
  expectDenied,
  INSTANT,
  setUpRules,
  type Fields,
} from './setUpRules';
import {
  ALERT_SETTING,
  PAYMENT_PROFILE,
  PUSH_TOKEN,
  QUICK_AMOUNT,
  RECEIPT,
} from './validDocuments';

const rules = setUpRules();

function setDocument(path: string, fields: Fields) {
  return rules.getOwner().doc(path).set(fields);
}

describe('users', () => {
  const updateUser = (changes: Fields) =>
    rules.getOwner().doc('users/ana').update(changes);

  test.each([
    { defaultRate: 'AVG' },
    { language: 'en' },
    { onboardedAt: INSTANT },
  ])('allows %j', changes => expectAllowed(updateUser(changes)));

  test.each([
    { defaultRate: 'CUSTOM' },
    { language: 'fr' },
    { onboardedAt: 'yesterday' },
    { email: 'beto@example.com' },
    { sessionVersion: 1 },
    { sessionsRevokedAt: INSTANT },
    { createdAt: '2020-01-01T00:00:00.000Z' },
  ])('denies %j', changes => expectDenied(updateUser(changes)));

  test('a revoked session cannot restore its sessionVersion', () =>
    expectDenied(
      rules.getRevokedOwner().doc('users/ana').update({ sessionVersion: 1 }),
    ));
});

describe('paymentProfiles', () => {
  const setProfile = (changes: Fields) =>
    setDocument('paymentProfiles/ana', { ...PAYMENT_PROFILE, ...changes });

  test.each([
    { idType: 'E', idNumber: '123456' },
    { idType: 'J', idNumber: '070133805' },
    { phone: '04221234567' },
  ])('allows %j', changes => expectAllowed(setProfile(changes)));

  test.each([
    { bankCode: '102' },
    { bankCode: 1020 },
    { bankName: '' },
    { idType: 'G' },
    { idNumber: '12345' },
    { idNumber: '123456789' },
    { idType: 'J', idNumber: '12345678' },
    { phone: '02125551234' },
    { phone: '04141234567\n' },
  ])('denies %j', changes => expectDenied(setProfile(changes)));
});

describe('quickAmounts', () => {
  test('allows the twelfth slot', () =>
    expectAllowed(
      setDocument('quickAmounts/ana_11', { ...QUICK_AMOUNT, position: 11 }),
    ));

  test.each([12, -1, 0.5])('denies position %d', position =>
    expectDenied(
      setDocument(`quickAmounts/ana_${position}`, {
        ...QUICK_AMOUNT,
        position,
      }),
    ),
  );

  test.each(['ana_1', 'beto_0'])('denies position 0 under the ID %s', slotId =>
    expectDenied(setDocument(`quickAmounts/${slotId}`, QUICK_AMOUNT)),
  );

  test.each([{ amount: 0 }, { amount: 1.005 }, { currency: 'COP' }])(
    'denies %j',
    changes =>
      expectDenied(
        setDocument('quickAmounts/ana_0', { ...QUICK_AMOUNT, ...changes }),
      ),
  );
});

describe('alertSettings', () => {
  const setAlert = (changes: Fields) =>
    setDocument('alertSettings/ana_BCV_USD', { ...ALERT_SETTING, ...changes });

  test.each([0.5, 20])('allows thresholdPct %d', thresholdPct =>
    expectAllowed(setAlert({ thresholdPct })),
  );

  test.each([
    { thresholdPct: 0.49 },
    { thresholdPct: 20.01 },
    { thresholdPct: '1' },
    { enabled: 'true' },
    { dailySummary: null },
    { source: 'AVG' },
  ])('denies %j', changes => expectDenied(setAlert(changes)));

  test("denies the owner's setting under another user's ID", () =>
    expectDenied(setDocument('alertSettings/beto_BCV_USD', ALERT_SETTING)));
});

describe('pushTokens', () => {
  test.each(['ana_device-2', 'beto_device-1'])('denies the ID %s', tokenId =>
    expectDenied(setDocument(`pushTokens/${tokenId}`, PUSH_TOKEN)),
  );
});

describe('appliedMutations', () => {
  test.each([{ userId: 'beto' }, { expiresAt: INSTANT }])(
    'denies %j',
    changes =>
      expectDenied(
        setDocument('appliedMutations/ana_1', { ...RECEIPT, ...changes }),
      ),
  );

  test("denies the owner's receipt under another user's ID", () =>
    expectDenied(setDocument('appliedMutations/beto_1', RECEIPT)));
});
