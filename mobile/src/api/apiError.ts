export type ApiErrorCode =
  | 'unavailable'
  | 'timeout'
  | 'unauthenticated'
  | 'permission-denied'
  | 'not-found'
  | 'invalid-argument';

// Firestore Lite derives its code from the HTTP status, so it reports an
// invalid argument (400) as failed-precondition.
const CODES_BY_FIREBASE_CODE: Record<string, ApiErrorCode> = {
  'deadline-exceeded': 'timeout',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'not-found': 'not-found',
  'invalid-argument': 'invalid-argument',
  'failed-precondition': 'invalid-argument',
};

/** `unavailable` covers a dropped connection and a server failure alike. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { code, message } = error as { code?: unknown; message: string };
  const firebaseCode = String(code).replace('functions/', '');
  return new ApiError(
    CODES_BY_FIREBASE_CODE[firebaseCode] ?? 'unavailable',
    message,
  );
}

export function isAccessDenied(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === 'permission-denied' || code === 'unauthenticated';
}
