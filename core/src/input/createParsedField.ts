import Joi from 'joi';
import type { ParseResult } from './parseResult';

/**
 * Wraps a text parser as a joi field. The field's output is the parsed value,
 * and its error message is the parser's `errorCode`.
 */
export function createParsedField<T>(
  parseText: (text: string) => ParseResult<T>,
): Joi.AnySchema<T> {
  return Joi.any<T>()
    .required()
    .custom((text: unknown, helpers) => {
      if (typeof text !== 'string') {
        return helpers.error('any.invalid');
      }
      const result = parseText(text);
      return result.ok
        ? result.value
        : helpers.message({ custom: result.errorCode });
    });
}
