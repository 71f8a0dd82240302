import type { Language } from '../users/language';

export const LOGIN_CODE_LIFETIME_MINUTES = 10;
export const LOGIN_RESEND_INTERVAL_SECONDS = 60;

/** The request and reply of the `requestLogin` callable. */
export type RequestLoginRequest = { email: string; language: Language };
export type RequestLoginReply =
  | {
      /** `alreadySent`: the last code is newer than the resend interval. */
      status: 'sent' | 'alreadySent' | 'locked' | 'rateLimited';
      /** Time until this address can request another code. */
      retryAfterSeconds: number;
    }
  | { status: 'sendFailed' };

/** The request and reply of the `verifyLogin` callable. */
export type VerifyLoginRequest = RequestLoginRequest & { code: string };
export type VerifyLoginReply =
  | { status: 'verified'; token: string }
  | { status: 'wrongCode'; remainingAttemptCount: number }
  | { status: 'expired' }
  | { status: 'locked'; retryAfterSeconds: number };
