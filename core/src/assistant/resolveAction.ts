import { convertAmount, type ConversionInput } from '../calculator/conversion';
import { parseAmount, parseCustomRate } from '../input/parseNumber';
import { parseOptionalPhone } from '../input/phone';
import { parseClientLabel, parseConcept } from '../input/text';
import type { ForeignCurrency } from '../money/currency';
import { getRateGap } from '../rates/currentRates';
import { getPairedRateType, getRateKey } from '../rates/ratePairing';
import type { CurrentRates, Rate, RateType } from '../rates/rateTypes';
import { getCaracasDay } from '../time/caracasTime';
import type {
  AssistantAction,
  ConvertAction,
  DraftAction,
  RateAction,
} from './assistantAction';
import {
  createInvalidReply,
  createSentenceReply,
  type AssistantReply,
  type ConversionRate,
  type TextReply,
} from './assistantReply';

type ActionContext = { rates: CurrentRates; defaultRate: RateType; now: Date };

/** Validates `action` with the forms' parsers and computes from `context.rates`. */
export function resolveAction(
  action: AssistantAction,
  context: ActionContext,
): AssistantReply {
  switch (action.type) {
    case 'rate':
      return resolveRateQuestion(action, context.rates);
    case 'convert':
      return resolveConversion(action, context);
    case 'draft_request':
      return resolveDraft(action, context);
    case 'clarify':
    case 'unknown':
      return createSentenceReply(action.reason);
  }
}

function resolveRateQuestion(
  { sources }: RateAction,
  rates: CurrentRates,
): AssistantReply {
  const rateKeys = sources.flatMap(source =>
    source === 'GAP' ? (['BCV_USD', 'P2P_USDT'] as const) : source,
  );
  const availableRates = [...new Set(rateKeys)].flatMap(
    key => rates[key] ?? [],
  );
  const isGapRequested = sources.includes('GAP');
  const gap =
    isGapRequested && rates.BCV_USD && rates.P2P_USDT
      ? getRateGap(rates.BCV_USD.value, rates.P2P_USDT.value)
      : null;
  return availableRates.length === 0 || (isGapRequested && gap === null)
    ? createSentenceReply('rates_unavailable')
    : { type: 'rates', rates: availableRates, gap };
}

function resolveConversion(
  action: ConvertAction,
  context: ActionContext,
): AssistantReply {
  if (action.amount === null) {
    return createSentenceReply('missing_amount');
  }
  const amount = parseAmount(action.amount);
  if (!amount.ok) {
    return createInvalidReply(amount.errorCode);
  }
  if (action.from === null) {
    return createSentenceReply('missing_currency');
  }
  const isFromBs = action.from === 'VES';
  const target = action.to ?? (isFromBs ? 'USD' : 'VES');
  const currency = isFromBs ? target : action.from;
  if (currency === 'VES' || (!isFromBs && target !== 'VES')) {
    return createSentenceReply('conversion_needs_bs');
  }
  const selection = selectConversionRate(action, currency, context);
  if ('type' in selection) {
    return selection;
  }
  const input: ConversionInput = {
    amount: amount.value,
    direction: isFromBs ? 'fromBs' : 'toBs',
    currency,
  };
  const conversion = convertAmount(input, selection.rateUsed);
  return { type: 'conversion', ...input, ...selection, conversion };
}

function resolveDraft(
  action: DraftAction,
  context: ActionContext,
): AssistantReply {
  const { currency, rateType } = action;
  if (action.amount === null) {
    return createSentenceReply('missing_amount');
  }
  const amount = parseAmount(action.amount);
  if (!amount.ok) {
    return createInvalidReply(amount.errorCode);
  }
  if (currency === null) {
    return createSentenceReply('missing_currency');
  }
  if (currency === 'VES') {
    return createSentenceReply('ambiguous_currency');
  }
  if (rateType === 'CUSTOM') {
    return createSentenceReply('draft_custom_rate');
  }
  if (action.clientLabel === null) {
    return createSentenceReply('missing_client_label');
  }
  const clientLabel = parseClientLabel(action.clientLabel);
  if (!clientLabel.ok) {
    return createInvalidReply(clientLabel.errorCode);
  }
  const clientPhone = parseOptionalPhone(action.clientPhone ?? '');
  if (!clientPhone.ok) {
    return createInvalidReply(clientPhone.errorCode);
  }
  const concept = parseConcept(action.concept ?? '');
  if (!concept.ok) {
    return createInvalidReply(concept.errorCode);
  }
  const selection = selectStoredRate(rateType, currency, context);
  if ('type' in selection) {
    return selection;
  }
  return {
    type: 'draft',
    details: {
      clientLabel: clientLabel.value,
      clientPhone: clientPhone.value,
      concept: concept.value,
    },
    price: { amount: amount.value, currency, rateType: selection.rateType },
    rate: selection.rate,
  };
}

function selectConversionRate(
  { rateType, customRate }: ConvertAction,
  currency: ForeignCurrency,
  context: ActionContext,
): ConversionRate | TextReply {
  if (rateType !== 'CUSTOM') {
    const selection = selectStoredRate(rateType, currency, context);
    return 'type' in selection
      ? selection
      : {
          rateType: selection.rateType,
          rateUsed: selection.rate.value,
          rateValueDate: selection.rate.valueDate,
          isStale: selection.rate.isStale,
        };
  }
  if (customRate === null) {
    return createSentenceReply('missing_custom_rate');
  }
  const rateValue = parseCustomRate(customRate);
  return rateValue.ok
    ? {
        rateType,
        rateUsed: rateValue.value,
        rateValueDate: getCaracasDay(context.now),
        isStale: false,
      }
    : createInvalidReply(rateValue.errorCode);
}

function selectStoredRate(
  statedRateType: RateType | null,
  currency: ForeignCurrency,
  { rates, defaultRate }: ActionContext,
): { rateType: RateType; rate: Rate } | TextReply {
  const rateType = statedRateType ?? getPairedRateType(currency, defaultRate);
  const rateKey = getRateKey(currency, rateType);
  if (rateKey === null) {
    return createSentenceReply('currency_rate_mismatch');
  }
  const rate = rates[rateKey];
  return rate === null
    ? createSentenceReply('rates_unavailable')
    : { rateType, rate };
}
