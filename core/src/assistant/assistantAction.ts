import Joi from 'joi';
import { FOREIGN_CURRENCIES, type Currency } from '../money/currency';
import { RATE_KEYS, RATE_CHOICES, type RateChoice } from '../rates/rateTypes';

export const MAX_MESSAGE_LENGTH = 500;

export const ACTION_SOURCES = [...RATE_KEYS, 'GAP'] as const;
export const ACTION_CURRENCIES = [...FOREIGN_CURRENCIES, 'VES'] as const;
export const CLARIFY_REASONS = [
  'missing_amount',
  'missing_client_label',
  'missing_currency',
  'ambiguous_currency',
  'currency_rate_mismatch',
] as const;
export const UNKNOWN_REASONS = [
  'partial_payment_unsupported',
  'financial_advice',
  'unsupported_currency',
  'past_rate_unsupported',
  'other',
] as const;

export type ClarifyReason = (typeof CLARIFY_REASONS)[number];
export type UnknownReason = (typeof UNKNOWN_REASONS)[number];

export type RateAction = {
  type: 'rate';
  sources: (typeof ACTION_SOURCES)[number][];
};
export type ConvertAction = {
  type: 'convert';
  amount: string | null;
  from: Currency | null;
  to: Currency | null;
  rateType: RateChoice | null;
  customRate: string | null;
};
export type DraftAction = {
  type: 'draft_request';
  amount: string | null;
  currency: Currency | null;
  rateType: RateChoice | null;
  clientLabel: string | null;
  clientPhone: string | null;
  concept: string | null;
};

/** What the model extracts. Null marks a value that the user did not state. */
export type AssistantAction =
  | RateAction
  | ConvertAction
  | DraftAction
  | { type: 'clarify'; reason: ClarifyReason }
  | { type: 'unknown'; reason: UnknownReason };

/** Checks the shape and drops other keys, such as a rate or total from the model. */
export function createAssistantActionSchema(): Joi.AlternativesSchema<AssistantAction> {
  const optionalText = Joi.string()
    .max(MAX_MESSAGE_LENGTH)
    .empty(Joi.valid('', null))
    .default(null);
  const optionalCurrency = optionalText.valid(...ACTION_CURRENCIES);
  const optionalRateType = optionalText.valid(...RATE_CHOICES);

  return Joi.alternatives<AssistantAction>(
    Joi.object({
      type: Joi.valid('rate').required(),
      sources: Joi.array()
        .items(Joi.valid(...ACTION_SOURCES))
        .min(1)
        .max(ACTION_SOURCES.length)
        .required(),
    }),
    Joi.object({
      type: Joi.valid('convert').required(),
      amount: optionalText,
      from: optionalCurrency,
      to: optionalCurrency,
      rateType: optionalRateType,
      customRate: optionalText,
    }),
    Joi.object({
      type: Joi.valid('draft_request').required(),
      amount: optionalText,
      currency: optionalCurrency,
      rateType: optionalRateType,
      clientLabel: optionalText,
      clientPhone: optionalText,
      concept: optionalText,
    }),
    Joi.object({
      type: Joi.valid('clarify').required(),
      reason: Joi.valid(...CLARIFY_REASONS).required(),
    }),
    Joi.object({
      type: Joi.valid('unknown').required(),
      reason: Joi.valid(...UNKNOWN_REASONS).required(),
    }),
  )
    .required()
    .prefs({ stripUnknown: true });
}
