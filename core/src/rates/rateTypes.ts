export const RATE_SOURCES = ['BCV_USD', 'BCV_EUR', 'P2P_USDT'] as const;
export const RATE_KEYS = [...RATE_SOURCES, 'AVG'] as const;
export const RATE_TYPES = ['BCV', 'P2P', 'AVG'] as const;
export const RATE_CHOICES = [...RATE_TYPES, 'CUSTOM'] as const;

/** A rate that the server fetches. */
export type RateSource = (typeof RATE_SOURCES)[number];
/** A rate that the app shows: a source or the derived average. */
export type RateKey = (typeof RATE_KEYS)[number];
/** The user's choice; with a currency it selects a RateKey. */
export type RateType = (typeof RATE_TYPES)[number];
/** A rate type, or the calculator's custom rate. */
export type RateChoice = (typeof RATE_CHOICES)[number];

/** `rateSnapshots/{id}`. `valueBs` has the published precision. */
export type RateSnapshot = {
  id: string;
  source: RateSource;
  valueBs: number;
  valueDate: string;
  publishedAt: string;
  /** The last time that the source confirmed the value. */
  fetchedAt: string;
};

/** Closing value by `YYYY-MM-DD` value date. */
export type DailyCloses = Record<string, number>;
export type ClosesBySource = Record<RateSource, DailyCloses>;

/** Recent snapshots of all sources, and the last 30 closes of each. */
export type RateSummary = { snapshots: RateSnapshot[]; closes: ClosesBySource };

/** A rate ready for calculation: `value` is rounded to 4 decimals. */
export type Rate = {
  key: RateKey;
  value: number;
  valueDate: string;
  fetchedAt: string;
  isStale: boolean;
};

export type CurrentRates = Record<RateKey, Rate | null>;
