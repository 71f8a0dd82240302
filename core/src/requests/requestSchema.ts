import Joi from 'joi';
import { createParsedField } from '../input/createParsedField';
import { parseAmount } from '../input/parseNumber';
import { parseOptionalPhone } from '../input/phone';
import { parseClientLabel, parseConcept } from '../input/text';
import { FOREIGN_CURRENCIES } from '../money/currency';
import { RATE_TYPES } from '../rates/rateTypes';
import type { Price } from './createRequest';
import type { RequestDetails } from './paymentRequest';

export type RequestFormInput = Pick<Price, 'currency' | 'rateType'> &
  Record<'amount' | keyof RequestDetails, string>;

export type RequestFormOutput = Price & RequestDetails;

export function createRequestFormSchema(): Joi.ObjectSchema<RequestFormOutput> {
  return Joi.object<RequestFormOutput>({
    amount: createParsedField(parseAmount),
    currency: Joi.valid(...FOREIGN_CURRENCIES).required(),
    rateType: Joi.valid(...RATE_TYPES).required(),
    clientLabel: createParsedField(parseClientLabel),
    clientPhone: createParsedField(parseOptionalPhone),
    concept: createParsedField(parseConcept),
  });
}

const DETAIL_FIELDS = ['clientLabel', 'clientPhone', 'concept'] as const;

export function getChangedDetails(
  before: RequestDetails,
  after: RequestDetails,
): Partial<RequestDetails> {
  return Object.fromEntries(
    DETAIL_FIELDS.filter(field => before[field] !== after[field]).map(field => [
      field,
      after[field],
    ]),
  );
}
