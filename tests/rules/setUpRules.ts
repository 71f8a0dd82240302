import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/app';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK_HOST, PORTS } from '../../dev/settings';

export type Database = ReturnType<RulesTestContext['firestore']>;
export type Fields = Record<string, unknown>;

export const OWNER_ID = 'ana';
export const OTHER_USER_ID = 'beto';
export const INSTANT = '2027-01-08T14:00:00.000Z';

const SESSION_VERSION = 2;

export function createUserFields(userId: string): Fields {
  return {
    userId,
    email: `${userId}@example.com`,
    createdAt: INSTANT,
    onboardedAt: null,
    defaultRate: 'BCV',
    language: 'es',
    sessionVersion: SESSION_VERSION,
    sessionsRevokedAt: null,
  };
}

/**
 * Call once at the top of a test file. Loads firestore.rules into a project of
 * that file's own. Each test starts with only the two user documents.
 */
export function setUpRules() {
  let environment: RulesTestEnvironment;
  const databases = new Map<string, Database>();

  function getDatabase(userId: string | null, claims: Fields = {}): Database {
    const key = JSON.stringify([userId, claims]);
    if (!databases.has(key)) {
      const context =
        userId === null
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(userId, claims);
      databases.set(key, context.firestore());
    }
    return databases.get(key)!;
  }

  /** Writes with the rules disabled. Null deletes the document. */
  function seed(documents: Record<string, Fields | null>): Promise<void> {
    return environment.withSecurityRulesDisabled(async context => {
      const database = context.firestore();
      const batch = database.batch();
      for (const [documentPath, fields] of Object.entries(documents)) {
        if (fields === null) {
          batch.delete(database.doc(documentPath));
        } else {
          batch.set(database.doc(documentPath), fields);
        }
      }
      await batch.commit();
    });
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync(
          path.join(__dirname, '../../firestore.rules'),
          'utf8',
        ),
      },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seed({
      [`users/${OWNER_ID}`]: createUserFields(OWNER_ID),
      [`users/${OTHER_USER_ID}`]: createUserFields(OTHER_USER_ID),
    });
  });
  afterAll(() => environment.cleanup());

  const sessionClaims = { sessionVersion: SESSION_VERSION };
  return {
    seed,
    getOwner: () => getDatabase(OWNER_ID, sessionClaims),
    getOtherUser: () => getDatabase(OTHER_USER_ID, sessionClaims),
    getSignedOutCaller: () => getDatabase(null),
    getRevokedOwner: () =>
      getDatabase(OWNER_ID, { sessionVersion: SESSION_VERSION - 1 }),
    /** A token that verifyLogin did not issue. */
    getOwnerWithoutClaim: () => getDatabase(OWNER_ID),
  };
}

export async function expectAllowed(request: Promise<unknown>): Promise<void> {
  await assertSucceeds(request);
}

export async function expectDenied(request: Promise<unknown>): Promise<void> {
  await assertFails(request);
}
