import type { RateType } from '../rates/rateTypes';
import type { Language } from './language';

/** `users/{userId}`. Instants are ISO 8601 strings in UTC. */
export type User = {
  userId: string;
  email: string;
  createdAt: string;
  onboardedAt: string | null;
  defaultRate: RateType;
  /** Language of the text that the server writes for this user. */
  language: Language;
  sessionVersion: number;
  sessionsRevokedAt: string | null;
};

/** `config/app` */
export type AppConfig = { latestVersion: string; minVersion: string };
