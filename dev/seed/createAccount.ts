import {
  convertToBs,
  getCaracasDay,
  type Currency,
  type PaymentProfile,
  type PaymentRequest,
  type User,
} from '@morocota/core';
import { randomUUID } from 'node:crypto';
import { createSessionToken } from '../../functions/src/auth/createSessionToken';
import type { AdminClient } from '../stack/createAdminClient';
import { writeDocuments } from './writeDocuments';

/** `amountBs` is computed. The other defaults make a pending BCV request in USD. */
export type RequestSeed = Pick<
  PaymentRequest,
  'clientLabel' | 'amount' | 'rateUsed'
> &
  Partial<Omit<PaymentRequest, 'id' | 'userId'>>;

export type AccountSeed = {
  /** By default the user has a unique e-mail address and is onboarded. */
  user?: Partial<User>;
  paymentProfile?: Omit<PaymentProfile, 'userId'>;
  quickAmounts?: { amount: number; currency: Currency }[];
  requests?: RequestSeed[];
  /** Any other documents, by path. */
  getDocuments?: (userId: string) => Record<string, object>;
};

export type Account = User & {
  /** For `signInWithCustomToken`. */
  token: string;
  /** In the order of the seed's `requests`. */
  requestIds: string[];
};

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createAccount(
  { firestore, auth }: AdminClient,
  seed: AccountSeed,
  now: Date,
): Promise<Account> {
  const { paymentProfile, quickAmounts = [], requests = [] } = seed;
  const user: User = {
    userId: firestore.collection('users').doc().id,
    email: createUniqueEmail(),
    createdAt: now.toISOString(),
    onboardedAt: now.toISOString(),
    defaultRate: 'BCV',
    language: 'es',
    sessionVersion: 1,
    sessionsRevokedAt: null,
    ...seed.user,
  };
  const { userId } = user;
  const documents: Record<string, object> = {
    [`users/${userId}`]: user,
    ...seed.getDocuments?.(userId),
  };
  if (paymentProfile) {
    documents[`paymentProfiles/${userId}`] = { ...paymentProfile, userId };
  }
  quickAmounts.forEach((quickAmount, position) => {
    documents[`quickAmounts/${userId}_${position}`] = {
      ...quickAmount,
      userId,
      position,
    };
  });
  const requestIds = requests.map(request => {
    const requestId = randomUUID();
    documents[`requests/${requestId}`] = createRequestDocument(
      userId,
      request,
      now,
    );
    return requestId;
  });
  await writeDocuments(firestore, documents);
  return { ...user, token: await createSessionToken(auth, user), requestIds };
}

function createRequestDocument(
  userId: string,
  seed: RequestSeed,
  now: Date,
): Omit<PaymentRequest, 'id'> {
  const createdAt = seed.createdAt ?? now.toISOString();
  return {
    userId,
    clientPhone: null,
    concept: '',
    currency: 'USD',
    rateType: 'BCV',
    rateValueDate: getCaracasDay(createdAt),
    amountBs: convertToBs(seed.amount, seed.rateUsed),
    quotedAt: createdAt,
    status: seed.paidAt ? 'paid' : 'pending',
    createdAt,
    paidAt: null,
    sentCount: 0,
    lastSentAt: null,
    payments: [],
    ...seed,
  };
}
