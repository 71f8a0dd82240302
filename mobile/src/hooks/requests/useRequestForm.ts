import {
  createCurrentQuote,
  formatEditableAmount,
  formatPhone,
  getPairedRateType,
  isBelowPayments,
  isSamePrice,
  parseAmount,
  createRequestFormSchema,
  selectRate,
  type CurrentRates,
  type ForeignCurrency,
  type PaymentRequest,
  type Quote,
  type Rate,
  type RequestFormInput,
  type RequestFormOutput,
} from '@morocota/core';
import { useWatch } from 'react-hook-form';
import { hasVisibleError } from '../../components/forms/errorVisibility';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';
import { useRates } from '../useRates';
import { useUser } from '../useUser';

export type RequestForm = {
  form: SchemaForm<RequestFormInput, RequestFormOutput>;
  rates: CurrentRates;
  /** The current rate for the selected currency and rate type. */
  rate: Rate | null;
  /** The quote on screen, which is the one to save. */
  quote: Quote | null;
  /** True while the price equals that of the edited request. */
  isQuoteKept: boolean;
  isRateMissing: boolean;
  isAmountBelowPayments: boolean;
  isSubmitDisabled: boolean;
  selectCurrency: (currency: ForeignCurrency) => void;
};

/** `editedRequest` is null for a new request. */
export function useRequestForm(
  initialValues: Partial<RequestFormOutput>,
  editedRequest: PaymentRequest | null,
): RequestForm {
  const { rates, now, isLoading } = useRates();
  const defaultRate = useUser()?.defaultRate ?? 'BCV';
  const form = useSchemaForm(
    createRequestFormSchema,
    createFormInput({ rateType: defaultRate, ...initialValues }),
  );
  const [amountText, currency, rateType] = useWatch({
    control: form.control,
    name: ['amount', 'currency', 'rateType'],
  });

  const amount = parseAmount(amountText);
  const price = amount.ok ? { amount: amount.value, currency, rateType } : null;
  const isQuoteKept =
    price !== null &&
    editedRequest !== null &&
    isSamePrice(price, editedRequest);
  const quote = isQuoteKept
    ? editedRequest
    : price && createCurrentQuote(price, rates, now);
  const rate = selectRate(rates, currency, rateType);
  const needsRate = rate === null && !isQuoteKept;
  const isAmountBelowPayments =
    quote !== null &&
    !isQuoteKept &&
    isBelowPayments(quote, editedRequest?.payments ?? []);

  function selectCurrency(nextCurrency: ForeignCurrency): void {
    const options = { shouldDirty: true };
    const pairedRateType = getPairedRateType(nextCurrency, defaultRate);
    form.setValue('currency', nextCurrency, options);
    form.setValue('rateType', pairedRateType, options);
  }

  return {
    form,
    rates,
    rate,
    quote,
    isQuoteKept,
    isRateMissing: needsRate && !isLoading,
    isAmountBelowPayments,
    isSubmitDisabled:
      hasVisibleError(form.formState) || needsRate || isAmountBelowPayments,
    selectCurrency,
  };
}

function createFormInput({
  amount,
  currency = 'USD',
  rateType,
  clientLabel = '',
  clientPhone,
  concept = '',
}: Partial<RequestFormOutput> &
  Pick<RequestFormOutput, 'rateType'>): RequestFormInput {
  return {
    amount: amount === undefined ? '' : formatEditableAmount(amount),
    currency,
    rateType,
    clientLabel,
    clientPhone: clientPhone ? formatPhone(clientPhone) : '',
    concept,
  };
}
