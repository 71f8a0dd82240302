import { createHmac, timingSafeEqual } from 'node:crypto';

/** Identifies an address in server documents without storing it. */
export function hashEmail(hashKey: string, email: string): string {
  return hashText(hashKey, `email:${email}`);
}

/** The key prevents a reader of the database from trying all 10^6 codes. */
export function hashCode(hashKey: string, email: string, code: string): string {
  return hashText(hashKey, `code:${code}:${email}`);
}

export function areHashesEqual(hash: string, otherHash: string): boolean {
  return timingSafeEqual(Buffer.from(hash), Buffer.from(otherHash));
}

function hashText(hashKey: string, text: string): string {
  return createHmac('sha256', hashKey).update(text).digest('hex');
}
