import Joi from 'joi';
import { createParsedField } from '../input/createParsedField';
import { parseAmount } from '../input/parseNumber';
import {
  acceptValue,
  rejectValue,
  type ParseResult,
} from '../input/parseResult';
import { normalizeText } from '../input/text';
import { convertToBs } from '../money/arithmetic';
import type { Currency } from '../money/currency';
import { getBalance } from './balance';
import type { PartialPayment, PaymentRequest } from './paymentRequest';

export const MAX_PAYMENT_COUNT = 20;
const MAX_REFERENCE_LENGTH = 30;

/** `amountBs` is typed in `currency`; the schema converts it. */
export type PaymentFormInput = {
  currency: Currency;
  amountBs: string;
  reference: string;
};

export type PaymentEntry = Pick<PartialPayment, 'amountBs' | 'reference'>;

/** Returns the Bs value of `text`, an amount in Bs or in the request's currency. */
export function parsePaymentBs(
  text: string,
  currency: Currency,
  request: PaymentRequest,
): ParseResult<number> {
  const amount = parseAmount(text);
  if (!amount.ok) {
    return amount;
  }
  const balance = getBalance(request);
  // The foreign balance is rounded: converting it back would miss the Bs balance.
  if (currency !== 'VES' && amount.value === balance.amount) {
    return acceptValue(balance.amountBs);
  }
  const amountBs =
    currency === 'VES'
      ? amount.value
      : convertToBs(amount.value, request.rateUsed);
  return amountBs > balance.amountBs
    ? rejectValue('payment_above_balance')
    : acceptValue(amountBs);
}

export function createPaymentFormSchema(
  request: PaymentRequest,
): Joi.ObjectSchema<PaymentEntry> {
  const createAmountField = (currency: Currency): Joi.AnySchema<number> =>
    createParsedField(text => parsePaymentBs(text, currency, request));
  return Joi.object({
    currency: Joi.valid('VES', request.currency).required(),
    amountBs: Joi.when('currency', {
      is: 'VES',
      then: createAmountField('VES'),
      otherwise: createAmountField(request.currency),
    }),
    reference: createParsedField(parseReference),
  });
}

export function coversBalance(
  request: PaymentRequest,
  amountBs: number,
): boolean {
  return amountBs >= getBalance(request).amountBs;
}

function parseReference(text: string): ParseResult<string | null> {
  const reference = normalizeText(text);
  return reference.length > MAX_REFERENCE_LENGTH
    ? rejectValue('reference_too_long')
    : acceptValue(reference === '' ? null : reference);
}
