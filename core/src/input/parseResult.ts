export type ParseResult<T> =
  { ok: true; value: T } | { ok: false; errorCode: string };

export function acceptValue<T>(value: T): ParseResult<T> {
  return { ok: true, value };
}

export function rejectValue(errorCode: string): ParseResult<never> {
  return { ok: false, errorCode };
}
