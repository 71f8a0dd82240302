import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type RefCallBack,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateValidationError } from '../../i18n/translateValidationError';
import { isErrorVisible } from './errorVisibility';

type FormFieldProps = {
  ref: RefCallBack;
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/** Returns the props that bind a text input to the form field `name`. */
export function useFormField<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
  name: Path<Input>,
): FormFieldProps {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control, name });
  const { isTouched, error } = fieldState;
  const { isSubmitted } = formState;
  const errorCode = error?.message;
  const isVisible =
    errorCode !== undefined &&
    isErrorVisible(errorCode, isTouched, isSubmitted);
  return {
    ref: field.ref,
    value: field.value,
    error: isVisible ? translateValidationError(errorCode, t) : null,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
