import type { Conversion, ConversionInput } from '../calculator/conversion';
import type { RateGap } from '../rates/currentRates';
import type { Rate, RateChoice } from '../rates/rateTypes';
import type { Price } from '../requests/createRequest';
import type { RequestDetails } from '../requests/paymentRequest';
import type {
  AssistantAction,
  ClarifyReason,
  UnknownReason,
} from './assistantAction';

export const DAILY_MESSAGE_LIMIT = 30;

export type RatesReply = { type: 'rates'; rates: Rate[]; gap: RateGap | null };

export type ConversionRate = {
  rateType: RateChoice;
  rateUsed: number;
  rateValueDate: string;
  isStale: boolean;
};

export type ConversionReply = ConversionInput &
  ConversionRate & { type: 'conversion'; conversion: Conversion };

export type DraftReply = {
  type: 'draft';
  details: RequestDetails;
  price: Price;
  rate: Rate;
};

/** Selects a sentence in the app's `assistant` catalog. */
export type SentenceKey =
  | ClarifyReason
  | UnknownReason
  | 'conversion_needs_bs'
  | 'missing_custom_rate'
  | 'draft_custom_rate'
  | 'rates_unavailable'
  | 'model_failure'
  | 'limit_reached';

export type TextReply =
  | { type: 'sentence'; key: SentenceKey }
  | { type: 'invalid'; errorCode: string };

export type AssistantReply =
  RatesReply | ConversionReply | DraftReply | TextReply;

/** Output of the `assistantReply` callable. */
export type AssistantResponse = {
  reply: AssistantReply;
  /** Null if the model gave no valid action. */
  action: AssistantAction | null;
  remainingMessageCount: number;
};

export function createSentenceReply(key: SentenceKey): TextReply {
  return { type: 'sentence', key };
}

export function createInvalidReply(errorCode: string): TextReply {
  return { type: 'invalid', errorCode };
}
