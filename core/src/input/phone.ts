import { acceptValue, rejectValue, type ParseResult } from './parseResult';
import { normalizeText } from './text';

const PHONE_LENGTH = 11;
const PHONE_PUNCTUATION = /[ .()/\u2010-\u2015-]/g;
const COUNTRY_PREFIX = /^(?:\+|00)?580?/;

/** Returns the 11-digit national form of a Venezuelan mobile: `04141234567`. */
export function parsePhone(text: string): ParseResult<string> {
  const compactText = normalizeText(text).replace(PHONE_PUNCTUATION, '');
  if (compactText === '') {
    return rejectValue('phone_required');
  }
  const phone = compactText.replace(COUNTRY_PREFIX, '0').replace(/^4/, '04');
  if (!/^0(4\d*)?$/.test(phone)) {
    return rejectValue('phone_not_mobile');
  }
  if (phone.length < PHONE_LENGTH) {
    return rejectValue('phone_too_short');
  }
  return phone.length > PHONE_LENGTH
    ? rejectValue('phone_too_long')
    : acceptValue(phone);
}

export function parseOptionalPhone(text: string): ParseResult<string | null> {
  return normalizeText(text) === '' ? acceptValue(null) : parsePhone(text);
}

/** `04141234567` → `0414-123-4567` */
export function formatPhone(phone: string): string {
  return `${phone.slice(0, 4)}-${phone.slice(4, 7)}-${phone.slice(7)}`;
}
