import { createVerifyLoginSchema, type VerifyLoginReply } from '@morocota/core';
import { finishDeletionsForEmail } from '../account/accountDeletion';
import { parseCallableData } from '../parseCallableData';
import type { ServerDependencies } from '../serverDependencies';
import { createSessionToken } from './createSessionToken';
import { getOrCreateUser } from './getOrCreateUser';
import { getChallengeReference } from './loginChallenge';
import { hashCode, hashEmail } from './loginHashes';
import { redeemCode } from './redeemCode';

type Dependencies = Pick<
  ServerDependencies,
  'firestore' | 'auth' | 'getNow' | 'getLoginHashKey'
>;

/** Exchanges a login code for a custom token, creating the account if needed. */
export async function verifyLogin(
  dependencies: Dependencies,
  data: unknown,
): Promise<VerifyLoginReply> {
  const { firestore, auth, getNow, getLoginHashKey } = dependencies;
  const { email, language, code } = parseCallableData(
    createVerifyLoginSchema(),
    data,
  );
  const hashKey = getLoginHashKey();
  const emailHash = hashEmail(hashKey, email);

  const refusal = await redeemCode(
    getChallengeReference(firestore, emailHash),
    hashCode(hashKey, email, code),
    getNow(),
  );
  if (refusal !== null) {
    return refusal;
  }

  await finishDeletionsForEmail(dependencies, emailHash);
  const user = await getOrCreateUser(dependencies, email, language);
  return { status: 'verified', token: await createSessionToken(auth, user) };
}
