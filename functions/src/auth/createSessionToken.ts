import type { User } from '@morocota/core';
import type { Auth } from 'firebase-admin/auth';

/** Returns a custom token. Its first use creates the Auth record. */
export function createSessionToken(
  auth: Auth,
  { userId, sessionVersion }: User,
): Promise<string> {
  return auth.createCustomToken(userId, { sessionVersion });
}
