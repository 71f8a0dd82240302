import type { FieldValues, FormState } from 'react-hook-form';

// Correct input produces these codes too while it is being typed.
const INCOMPLETE_CODES = ['phone_too_short', 'id_length', 'rif_length'];

/** An empty field is an error after submission, an incomplete one after blur too. */
export function isErrorVisible(
  errorCode: string,
  isTouched: boolean,
  isSubmitted: boolean,
): boolean {
  if (errorCode.endsWith('_required')) {
    return isSubmitted;
  }
  return isSubmitted || isTouched || !INCOMPLETE_CODES.includes(errorCode);
}

/** Only a visible error disables a form's buttons, so the cause is always shown. */
export function hasVisibleError<Input extends FieldValues>({
  errors,
  touchedFields,
  isSubmitted,
}: FormState<Input>): boolean {
  return Object.entries(errors).some(([name, error]) =>
    isErrorVisible(String(error?.message), name in touchedFields, isSubmitted),
  );
}
