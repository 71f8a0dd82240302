import type { Language, User } from '@morocota/core';
import type { ServerDependencies } from '../serverDependencies';

/**
 * Returns the account of `email`, creating it with a new ID if there is none.
 * The lookup uses `users`, since a client can edit its own Auth record.
 */
export function getOrCreateUser(
  { firestore, getNow }: Pick<ServerDependencies, 'firestore' | 'getNow'>,
  email: string,
  language: Language,
): Promise<User> {
  const users = firestore.collection('users');
  return firestore.runTransaction(async transaction => {
    const matches = await transaction.get(users.where('email', '==', email));
    const existingUser = matches.docs[0]?.data() as User | undefined;
    if (existingUser !== undefined) {
      return existingUser;
    }
    const reference = users.doc();
    const user: User = {
      userId: reference.id,
      email,
      createdAt: getNow().toISOString(),
      onboardedAt: null,
      defaultRate: 'BCV',
      language,
      sessionVersion: 1,
      sessionsRevokedAt: null,
    };
    transaction.create(reference, user);
    return user;
  });
}
