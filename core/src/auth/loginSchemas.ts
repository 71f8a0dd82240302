import Joi from 'joi';
import { createParsedField } from '../input/createParsedField';
import { parseEmail } from '../input/email';
import { LANGUAGES } from '../users/language';
import type { RequestLoginRequest, VerifyLoginRequest } from './login';
import { parseLoginCode } from './loginCode';

export function createSignInFormSchema(): Joi.ObjectSchema<{ email: string }> {
  return Joi.object<{ email: string }>({
    email: createParsedField(parseEmail),
  });
}

export function createRequestLoginSchema(): Joi.ObjectSchema<RequestLoginRequest> {
  return Joi.object<RequestLoginRequest>({
    email: createParsedField(parseEmail),
    language: Joi.valid(...LANGUAGES).required(),
  });
}

export function createVerifyLoginSchema(): Joi.ObjectSchema<VerifyLoginRequest> {
  return Joi.object<VerifyLoginRequest>({
    email: createParsedField(parseEmail),
    language: Joi.valid(...LANGUAGES).required(),
    code: createParsedField(parseLoginCode),
  });
}
