import Joi from 'joi';
import { acceptValue, rejectValue, type ParseResult } from './parseResult';
import { normalizeText } from './text';

const MAX_EMAIL_LENGTH = 254;

export function parseEmail(text: string): ParseResult<string> {
  const email = normalizeText(text).toLowerCase();
  if (email === '') {
    return rejectValue('email_required');
  }
  // The TLD list is absent from joi's React Native build.
  const { error } = Joi.string()
    .max(MAX_EMAIL_LENGTH)
    .email({ tlds: false, allowUnicode: false })
    .validate(email);
  return error ? rejectValue('email_invalid') : acceptValue(email);
}
