import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { tw } from '../../theme';
import FieldError from './FieldError';
import FieldLabel from './FieldLabel';
import { getFieldStyle, INPUT_APPEARANCE } from './fieldStyle';
import { useReturnKeyLabel } from './useReturnKeyLabel';

type Props = TextInputProps & {
  label: string;
  /** Leaves the label to screen readers, for a field whose placeholder explains it. */
  isLabelHidden?: boolean;
  error?: string | null;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  isLabelHidden = false,
  error = null,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyLabel = useReturnKeyLabel(inputProps.returnKeyType);
  return (
    <View style={tw`gap-1.5`}>
      {!isLabelHidden && <FieldLabel text={label} />}
      <TextInput
        {...INPUT_APPEARANCE}
        aria-label={label}
        inputAccessoryViewButtonLabel={returnKeyLabel}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          getFieldStyle(isFocused, error !== null),
          tw`py-2.5 text-[16px] text-primary`,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}
