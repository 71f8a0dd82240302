import { hashKey } from '@tanstack/react-query';

/** Compares JSON values. hashKey sorts keys, whose order Firestore does not preserve. */
export function areValuesEqual(first: unknown, second: unknown): boolean {
  return hashKey([first]) === hashKey([second]);
}
