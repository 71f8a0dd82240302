import { HttpsError } from 'firebase-functions/https';
import type Joi from 'joi';

/** Returns the schema's output for `data`, or throws `invalid-argument`. */
export function parseCallableData<T>(
  schema: Joi.ObjectSchema<T>,
  data: unknown,
): T {
  const result = schema.required().validate(data);
  if (result.error) {
    throw new HttpsError('invalid-argument', result.error.message);
  }
  return result.value;
}
