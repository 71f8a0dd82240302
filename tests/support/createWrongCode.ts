/** Returns a 6-digit code that differs from `code`, and is distinct per `offset`. */
export function createWrongCode(code: string, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}
