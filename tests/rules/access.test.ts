import {
  createUserFields,
  expectAllowed,
  expectDenied,
  OWNER_ID,
  setUpRules,
  type Database,
  type Fields,
} from './setUpRules';
import {
  ALERT_SETTING,
  PAYMENT_PROFILE,
  PUSH_TOKEN,
  QUICK_AMOUNT,
  RECEIPT,
  REQUEST,
} from './validDocuments';

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];

type AccessCase = {
  path: string;
  fields: Fields;
  ownerMay: readonly Operation[];
  /** Every signed-in user has the owner's access. */
  isShared?: boolean;
};

const OWNED = { userId: OWNER_ID };

const CASES: AccessCase[] = [
  {
    path: 'users/ana',
    fields: createUserFields(OWNER_ID),
    ownerMay: ['get', 'update'],
  },
  {
    path: 'paymentProfiles/ana',
    fields: PAYMENT_PROFILE,
    ownerMay: ['get', 'create', 'update', 'delete'],
  },
  {
    path: 'quickAmounts/ana_0',
    fields: QUICK_AMOUNT,
    ownerMay: ['get', 'list', 'create', 'delete'],
  },
  { path: 'requests/request-1', fields: REQUEST, ownerMay: OPERATIONS },
  {
    path: 'alertSettings/ana_BCV_USD',
    fields: ALERT_SETTING,
    ownerMay: ['get', 'list', 'create', 'update'],
  },
  { path: 'pushTokens/ana_device-1', fields: PUSH_TOKEN, ownerMay: OPERATIONS },
  {
    path: 'appliedMutations/ana_mutation-1',
    fields: RECEIPT,
    ownerMay: ['get', 'create'],
  },
  { path: 'alertStates/ana_BCV_USD', fields: OWNED, ownerMay: ['get', 'list'] },
  {
    path: 'notifications/notification-1',
    fields: OWNED,
    ownerMay: ['get', 'list'],
  },
  {
    path: 'rateSummaries/latest',
    fields: OWNED,
    ownerMay: ['get'],
    isShared: true,
  },
  {
    path: 'rateHistory/2027',
    fields: OWNED,
    ownerMay: ['get'],
    isShared: true,
  },
  {
    path: 'rateSnapshots/snapshot-1',
    fields: OWNED,
    ownerMay: ['get', 'list'],
    isShared: true,
  },
  { path: 'config/app', fields: OWNED, ownerMay: ['get'], isShared: true },
  { path: 'loginChallenges/ana', fields: OWNED, ownerMay: [] },
  { path: 'loginSendCounts/ana', fields: OWNED, ownerMay: [] },
  { path: 'assistantUsage/ana', fields: OWNED, ownerMay: [] },
  { path: 'accountDeletions/ana', fields: OWNED, ownerMay: [] },
  { path: 'undeclaredCollection/ana', fields: OWNED, ownerMay: [] },
];

const rules = setUpRules();

describe.each(CASES)('$path', ({ path, fields, ownerMay, isShared }) => {
  function runOperation(database: Database, operation: Operation) {
    const document = database.doc(path);
    switch (operation) {
      case 'get':
        return document.get({ source: 'server' });
      case 'list':
        return document.parent
          .where('userId', '==', OWNER_ID)
          .get({ source: 'server' });
      case 'create':
        return document.set(fields);
      case 'update':
        return document.update(fields);
      case 'delete':
        return document.delete();
    }
  }

  async function isAllowed(database: Database, operation: Operation) {
    try {
      await runOperation(database, operation);
      return true;
    } catch (error) {
      expect(error).toMatchObject({ code: 'permission-denied' });
      return false;
    }
  }

  async function listAllowedOperations(
    database: Database,
    overrides: Record<string, null> = {},
  ) {
    const allowedOperations: Operation[] = [];
    for (const operation of OPERATIONS) {
      await rules.seed({
        [path]: operation === 'create' ? null : fields,
        ...overrides,
      });
      if (await isAllowed(database, operation)) {
        allowedOperations.push(operation);
      }
    }
    return allowedOperations;
  }

  test(`the owner may ${ownerMay.join(', ') || 'do nothing'}`, async () => {
    expect(await listAllowedOperations(rules.getOwner())).toEqual(ownerMay);
  });

  test(`another user may ${isShared ? 'only read' : 'do nothing'}`, async () => {
    expect(await listAllowedOperations(rules.getOtherUser())).toEqual(
      isShared ? ownerMay : [],
    );
  });

  test('a signed-out caller may do nothing', async () => {
    expect(await listAllowedOperations(rules.getSignedOutCaller())).toEqual([]);
  });

  test('a revoked session may do nothing', async () => {
    expect(await listAllowedOperations(rules.getRevokedOwner())).toEqual([]);
  });

  test('a deleted user may do nothing', async () => {
    expect(
      await listAllowedOperations(rules.getOwner(), { 'users/ana': null }),
    ).toEqual([]);
  });

  if (ownerMay.includes('create')) {
    test.each(['role', 'plan'])('a create with the field %s is denied', field =>
      expectDenied(
        rules
          .getOwner()
          .doc(path)
          .set({ ...fields, [field]: 'x' }),
      ),
    );

    test('a create that lacks any one field is denied', async () => {
      for (const field of Object.keys(fields)) {
        const otherFields = { ...fields };
        delete otherFields[field];
        await expectDenied(rules.getOwner().doc(path).set(otherFields));
      }
    });
  }

  if (ownerMay.includes('update')) {
    test.each([{ role: 'admin' }, { plan: 'pro' }, { userId: 'beto' }])(
      'an update with %j is denied',
      async changes => {
        await rules.seed({ [path]: fields });
        await expectDenied(rules.getOwner().doc(path).update(changes));
      },
    );

    test('another user cannot take the document over', async () => {
      await rules.seed({ [path]: fields });
      await expectDenied(
        rules.getOtherUser().doc(path).update({ userId: 'beto' }),
      );
    });
  }

  if (!isShared && ownerMay.includes('list')) {
    test('a list without the userId filter is denied', () =>
      expectDenied(
        rules.getOwner().doc(path).parent.get({ source: 'server' }),
      ));
  }
});

test('a token without sessionVersion is denied', () =>
  expectDenied(rules.getOwnerWithoutClaim().doc('users/ana').get()));

// The outbox reads these after a denial, to find its cause.
test.each([
  'appliedMutations/ana_absent',
  'requests/absent',
  'quickAmounts/ana_5',
  'alertSettings/ana_AVG',
  'paymentProfiles/ana',
])('the owner may get the absent document %s', path =>
  expectAllowed(rules.getOwner().doc(path).get()),
);

test.each(['requests/absent', 'quickAmounts/ana_5', 'pushTokens/ana_absent'])(
  'the owner may delete the absent document %s',
  path => expectAllowed(rules.getOwner().doc(path).delete()),
);

test('a revoked session may not get an absent request', () =>
  expectDenied(rules.getRevokedOwner().doc('requests/absent').get()));
