import type { TFunction } from 'i18next';
import validation from './catalogs/validation';

type ValidationCode = keyof typeof validation.es;

/** Returns the message for a parser's `errorCode`, or null without one. */
export function translateValidationError(
  errorCode: string | null | undefined,
  t: TFunction,
): string | null {
  if (errorCode === null || errorCode === undefined) {
    return null;
  }
  const key =
    errorCode in validation.es ? (errorCode as ValidationCode) : 'unknown';
  return t(`validation.${key}`);
}
