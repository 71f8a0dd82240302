import { MONEY_DECIMALS, RATE_DECIMALS } from '../money/arithmetic';
import { acceptValue, rejectValue, type ParseResult } from './parseResult';
import { normalizeText } from './text';

export const MAX_AMOUNT = 10_000_000;
const MAX_CUSTOM_RATE = 1_000_000;

type NumberParts = { integer: string; fraction: string; isGrouped: boolean };
type NumberField = { name: string; maxValue: number; maxDecimals: number };

const AMOUNT_FIELD: NumberField = {
  name: 'amount',
  maxValue: MAX_AMOUNT,
  maxDecimals: MONEY_DECIMALS,
};
const RATE_FIELD: NumberField = {
  name: 'rate',
  maxValue: MAX_CUSTOM_RATE,
  maxDecimals: RATE_DECIMALS,
};

const MAX_TEXT_LENGTH = 64;
const CURRENCY_MARK = String.raw`(?:bs\.?[sd]?\.?|ves|usdt?|us\$|\$|eur|€|ref\.?)`;
const SURROUNDING_MARKS = new RegExp(
  `^${CURRENCY_MARK} ?| ?${CURRENCY_MARK}$`,
  'gi',
);

// The grouped forms come first, so `1.500` is 1500. A single comma never
// groups: `1,500` has three decimals.
const GROUPED_FORMATS = [
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*)|\.)?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d*)$/,
  /^([1-9]\d{0,2}(?:,\d{3}){2,})$/,
];
const UNGROUPED_FORMAT = /^(\d*)(?:[.,](\d*))?$/;
const AMBIGUOUS_RATE_FORMAT = /^[1-9]\d{1,2}\.\d{3}$/;

export function parseAmount(text: string): ParseResult<number> {
  return parseNumber(text, AMOUNT_FIELD);
}

export function parseCustomRate(text: string): ParseResult<number> {
  // `950.770` is a plausible rate under either meaning of the dot.
  return AMBIGUOUS_RATE_FORMAT.test(removeCurrencyMarks(text))
    ? rejectValue('rate_ambiguous')
    : parseNumber(text, RATE_FIELD);
}

export function hasGroupingSeparator(text: string): boolean {
  return splitNumber(removeCurrencyMarks(text))?.isGrouped ?? false;
}

function parseNumber(text: string, field: NumberField): ParseResult<number> {
  if (text.trim().length > MAX_TEXT_LENGTH) {
    return rejectValue(`${field.name}_invalid`);
  }
  const numberText = removeCurrencyMarks(text);
  if (numberText === '') {
    return rejectValue(`${field.name}_required`);
  }
  if (/^[-−]/.test(numberText)) {
    return rejectValue(`${field.name}_not_positive`);
  }
  const parts = splitNumber(numberText);
  if (parts === null) {
    return /^[\d., ]+$/.test(numberText)
      ? rejectValue('separators_misplaced')
      : rejectValue(`${field.name}_invalid`);
  }
  if (parts.fraction.length > field.maxDecimals) {
    return rejectValue(`${field.name}_too_many_decimals`);
  }
  const value = Number(`0${parts.integer}.${parts.fraction}0`);
  if (value === 0) {
    return rejectValue(`${field.name}_not_positive`);
  }
  return value > field.maxValue
    ? rejectValue(`${field.name}_above_maximum`)
    : acceptValue(value);
}

function removeCurrencyMarks(text: string): string {
  return normalizeText(text).replace(SURROUNDING_MARKS, '');
}

function splitNumber(text: string): NumberParts | null {
  const groupedFormat = GROUPED_FORMATS.find(format => format.test(text));
  const match = (groupedFormat ?? UNGROUPED_FORMAT).exec(text);
  if (match === null) {
    return null;
  }
  const [, integer = '', fraction = ''] = match;
  return {
    integer: integer.replace(/\D/g, ''),
    fraction,
    isGrouped: groupedFormat !== undefined,
  };
}
