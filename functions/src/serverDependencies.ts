import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Expression, SecretParam } from 'firebase-functions/params';

export type MailSettings = { smtpUrl: string; fromAddress: string };

export type RateSourceSettings = {
  bcvUrl: string;
  bcvIntermediateUrl: string;
  p2pUrl: string;
};

export type GeminiSettings = {
  apiKey: string;
  model: string;
  /** Null selects the SDK's default endpoint. */
  baseUrl: string | null;
};

/** Settings are getters because a secret is readable only during an invocation. */
export type ServerDependencies = {
  firestore: Firestore;
  auth: Auth;
  getNow: () => Date;
  region: string | Expression<string>;
  /** Region of the rate fetch, separate because Binance may block some regions. */
  rateSourceRegion: string | Expression<string>;
  secrets: { login: SecretParam[]; assistant: SecretParam[] };
  getMailSettings: () => MailSettings;
  /** HMAC key for login codes and e-mail addresses. */
  getLoginHashKey: () => string;
  getRateSourceSettings: () => RateSourceSettings;
  getGeminiSettings: () => GeminiSettings;
};
