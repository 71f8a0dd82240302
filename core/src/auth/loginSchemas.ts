import Joi from 'joi';
import { createParsedField } from '../input/createParsedField';
import { parseEmail } from '../input/email';
import { LANGUAGES } from '../users/language';
import type { RequestLoginRequest, VerifyLoginRequest } from './login';
import { parseLoginCode } from './loginCode';

const emailField = createParsedField(parseEmail);
const languageField = Joi.valid(...LANGUAGES).required();

export const signInFormSchema = Joi.object<{ email: string }>({
  email: emailField,
});

export const requestLoginSchema = Joi.object<RequestLoginRequest>({
  email: emailField,
  language: languageField,
});

export const verifyLoginSchema = Joi.object<VerifyLoginRequest>({
  email: emailField,
  language: languageField,
  code: createParsedField(parseLoginCode),
});
