import {
  acceptValue,
  rejectValue,
  type ParseResult,
} from '../input/parseResult';
import { normalizeText } from '../input/text';

export const LOGIN_CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /(?:^|\D)(\d{3})[ -]?(\d{3})(?!\d)/;

/**
 * Returns the digits for the code field. A complete code inside pasted text
 * takes precedence over other digits, such as those of "10 minutes".
 */
export function extractLoginCode(text: string): string {
  const match = COMPLETE_CODE_PATTERN.exec(normalizeText(text));
  return match
    ? `${match[1]}${match[2]}`
    : text.replace(/\D/g, '').slice(0, LOGIN_CODE_LENGTH);
}

export function parseLoginCode(text: string): ParseResult<string> {
  return text.length === LOGIN_CODE_LENGTH && /^\d+$/.test(text)
    ? acceptValue(text)
    : rejectValue('login_code_invalid');
}
