import {
  acceptValue,
  rejectValue,
  type ParseResult,
} from '../input/parseResult';
import { normalizeText } from '../input/text';

export const LOGIN_CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /(?:^|\D)(\d{3})[ -]?(\d{3})(?!\d)/;

/**
 * Returns the digits of the code field after its text changed from
 * `previousCode` to `text`. A pasted code replaces earlier digits, and typing
 * after a complete code starts a new one.
 */
export function applyCodeInput(previousCode: string, text: string): string {
  const appendedCode = text.startsWith(previousCode)
    ? extractCode(text.slice(previousCode.length))
    : '';
  const isNewCode =
    appendedCode.length === LOGIN_CODE_LENGTH ||
    (previousCode.length === LOGIN_CODE_LENGTH && appendedCode !== '');
  return isNewCode ? appendedCode : extractCode(text);
}

export function parseLoginCode(text: string): ParseResult<string> {
  return text.length === LOGIN_CODE_LENGTH && /^\d+$/.test(text)
    ? acceptValue(text)
    : rejectValue('login_code_invalid');
}

/** A complete code takes precedence over other digits, as in "10 minutes". */
function extractCode(text: string): string {
  const match = COMPLETE_CODE_PATTERN.exec(normalizeText(text));
  return match
    ? `${match[1]}${match[2]}`
    : text.replace(/\D/g, '').slice(0, LOGIN_CODE_LENGTH);
}
