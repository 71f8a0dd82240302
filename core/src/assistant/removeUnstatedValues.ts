import { parseCustomRate } from '../input/parseNumber';
import { createSearchKey } from '../input/text';
import type { AssistantAction } from './assistantAction';

const SIGNIFICANT_PHONE_DIGIT_COUNT = 10;
const WORD_SEPARATORS = /[\s.,;:!?¡¿"“”()]+/;
const NUMBERS = /\d+(?:[.,]\d+)*/g;

/**
 * Sets a label, concept, phone or custom rate to null unless it occurs in
 * `userTexts`, so the model cannot put its own prose, phone or rate on a card.
 */
export function removeUnstatedValues(
  action: AssistantAction,
  userTexts: string[],
): AssistantAction {
  const userText = userTexts.join(' ');
  switch (action.type) {
    case 'convert':
      return {
        ...action,
        customRate: keepStatedRate(action.customRate, userText),
      };
    case 'draft_request':
      return {
        ...action,
        clientLabel: keepStatedWords(action.clientLabel, userText),
        concept: keepStatedWords(action.concept, userText),
        clientPhone: keepStatedPhone(action.clientPhone, userText),
      };
    default:
      return action;
  }
}

function keepStatedWords(text: string | null, userText: string): string | null {
  const userSearchKey = createSearchKey(userText);
  return text !== null &&
    splitWords(text).every(word => userSearchKey.includes(word))
    ? text
    : null;
}

/** Compares the last digits only, because `0414` and `+58 414` are equivalent. */
function keepStatedPhone(
  phone: string | null,
  userText: string,
): string | null {
  return phone !== null &&
    extractDigits(userText).includes(
      extractDigits(phone).slice(-SIGNIFICANT_PHONE_DIGIT_COUNT),
    )
    ? phone
    : null;
}

function keepStatedRate(rate: string | null, userText: string): string | null {
  if (rate === null) {
    return null;
  }
  const isStated = (userText.match(NUMBERS) ?? []).some(numberText =>
    isSameRate(numberText, rate),
  );
  return isStated ? rate : null;
}

function isSameRate(firstText: string, secondText: string): boolean {
  const first = parseCustomRate(firstText);
  const second = parseCustomRate(secondText);
  return first.ok && second.ok
    ? first.value === second.value
    : firstText === secondText;
}

function splitWords(text: string): string[] {
  return createSearchKey(text).split(WORD_SEPARATORS);
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}
