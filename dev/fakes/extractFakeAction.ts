import type {
  AssistantAction,
  ConvertAction,
  Currency,
  DraftAction,
  RateAction,
} from '@morocota/core';

type Keywords<T> = [value: T, pattern: RegExp][];

const CURRENCY_KEYWORDS: Keywords<Currency> = [
  ['USDT', /\busdt\b/i],
  ['USD', /\$|\b(usd|d[oó]lar(es)?|dollars?|verdes?)\b/i],
  ['EUR', /€|\b(eur|euros?)\b/i],
  ['VES', /\b(bs|bolos|bol[ií]var(es|s)?)\b/i],
];
const RATE_TYPE_KEYWORDS: Keywords<'BCV' | 'P2P' | 'AVG'> = [
  ['BCV', /\b(bcv|oficial|official)\b/i],
  ['P2P', /\b(p2p|binance)\b/i],
  ['AVG', /\b(promedio|average)\b/i],
];
const SOURCE_KEYWORDS: Keywords<RateAction['sources'][number]> = [
  ['GAP', /\b(brecha|gap)\b/i],
  ['AVG', /\b(promedio|average)\b/i],
  ['P2P_USDT', /\b(usdt|p2p|binance)\b/i],
  ['BCV_EUR', /\beuros?\b/i],
  ['BCV_USD', /\b(d[oó]lar|dollar|bcv)\b/i],
];

const PAYMENT_REPORT = /\b(abon[oó]|pag[oó]|paid)(\s|$)/i;
const ADVICE = /\b(compro|vendo|conviene|subir|bajar|should i|forecast)\b/i;
const CHARGE = /\b(c[oó]br\w+|charge|bill|request)\b/i;
const RATE_QUESTION = /\b(tasas?|rates?)\b/i;
const PHONE = /\b04\d{2}-?\d{3}-?\d{4}\b/;
const AMOUNT = /\d+([.,]\d+)*/;
const CLIENT_LABEL =
  /\s(?:a|to) (?:the )?(?!bill|request|tasa)(\p{L}[\p{L} .]*?)(?= (?:por|for) | ?[\d$€,]|$)/iu;
const CONCEPT = /\s(?:por|for) (?:(?:el|la|los|las|un|una|an?|the) )?(.+)/i;

/** Keyword matching in place of the model, for a few common phrasings. */
export function extractFakeAction(
  text: string,
  previousAction: AssistantAction | null,
): AssistantAction {
  if (PAYMENT_REPORT.test(text)) {
    return { type: 'unknown', reason: 'partial_payment_unsupported' };
  }
  if (ADVICE.test(text)) {
    return { type: 'unknown', reason: 'financial_advice' };
  }
  if (CHARGE.test(text)) {
    return extractDraft(text);
  }
  const sources = findKeywords(text, SOURCE_KEYWORDS);
  if (RATE_QUESTION.test(text) && !AMOUNT.test(text)) {
    return {
      type: 'rate',
      sources: sources[0]
        ? [sources[0]]
        : ['BCV_USD', 'BCV_EUR', 'P2P_USDT', 'AVG'],
    };
  }
  const followUp = previousAction && extractFollowUp(text, previousAction);
  if (followUp) {
    return followUp;
  }
  if (AMOUNT.test(text)) {
    return extractConversion(text);
  }
  return sources[0]
    ? { type: 'rate', sources: [sources[0]] }
    : { type: 'unknown', reason: 'other' };
}

function extractDraft(text: string): DraftAction {
  const textWithoutPhone = text.replace(PHONE, '').trim();
  return {
    type: 'draft_request',
    amount: AMOUNT.exec(textWithoutPhone)?.[0] ?? null,
    currency: findKeywords(text, CURRENCY_KEYWORDS)[0] ?? null,
    rateType: findKeywords(text, RATE_TYPE_KEYWORDS)[0] ?? null,
    clientLabel: CLIENT_LABEL.exec(textWithoutPhone)?.[1] ?? null,
    clientPhone: PHONE.exec(text)?.[0] ?? null,
    concept: CONCEPT.exec(textWithoutPhone)?.[1] ?? null,
  };
}

function extractConversion(text: string): ConvertAction {
  const [from = null, to = null] = findKeywords(text, CURRENCY_KEYWORDS);
  return {
    type: 'convert',
    amount: AMOUNT.exec(text)?.[0] ?? null,
    from,
    to,
    rateType: findKeywords(text, RATE_TYPE_KEYWORDS)[0] ?? null,
    customRate: null,
  };
}

/** Completes or varies `previous`; null if `text` is a new request. */
function extractFollowUp(
  text: string,
  previous: AssistantAction,
): AssistantAction | null {
  const { amount, from: currency } = extractConversion(text);
  if (previous.type === 'draft_request') {
    if (previous.amount === null && amount !== null) {
      return { ...previous, amount, currency: currency ?? previous.currency };
    }
    if (previous.amount !== null && previous.currency === null && currency) {
      return { ...previous, currency };
    }
    if (
      previous.amount !== null &&
      previous.clientLabel === null &&
      amount === null
    ) {
      return { ...previous, clientLabel: text.replace(/^(a|to) /i, '') };
    }
  }
  if (previous.type === 'convert' && amount === null && currency !== null) {
    return previous.from === 'VES'
      ? { ...previous, to: currency }
      : { ...previous, from: currency, to: null };
  }
  return null;
}

/** Returns the values whose pattern matches, in order of position in `text`. */
function findKeywords<T>(text: string, keywords: Keywords<T>): T[] {
  return keywords
    .map(([value, pattern]) => ({ value, index: text.search(pattern) }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)
    .map(({ value }) => value);
}
