import { acceptValue, rejectValue, type ParseResult } from './parseResult';

// Soft hyphen, zero-width space and the direction marks that contact lists
// and WhatsApp put around copied text.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Removes invisible characters and collapses white space, line breaks included. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\u0085]+/g, ' ')
    .trim();
}

/** Returns a comparison key that ignores case, accents and spacing. */
export function createSearchKey(text: string): string {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

const MAX_CLIENT_LABEL_LENGTH = 60;
const MAX_CONCEPT_LENGTH = 120;

export function parseClientLabel(text: string): ParseResult<string> {
  const label = normalizeText(text);
  if (label === '') {
    return rejectValue('client_label_required');
  }
  return label.length > MAX_CLIENT_LABEL_LENGTH
    ? rejectValue('client_label_too_long')
    : acceptValue(label);
}

export function parseConcept(text: string): ParseResult<string> {
  const concept = normalizeText(text);
  return concept.length > MAX_CONCEPT_LENGTH
    ? rejectValue('concept_too_long')
    : acceptValue(concept);
}
