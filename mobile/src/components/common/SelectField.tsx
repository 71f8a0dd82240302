import { View } from 'react-native';
import { tw } from '../../theme';
import FieldError from './FieldError';
import FieldLabel from './FieldLabel';
import { getFieldStyle } from './fieldStyle';
import Select, { type SelectProps } from './Select';
import StyledText from './StyledText';

type Props<Value extends string> = SelectProps<Value> & {
  error?: string | null;
};

/** A labelled dropdown that matches TextField. */
export default function SelectField<Value extends string>({
  error = null,
  ...selectProps
}: Props<Value>) {
  const { label, options, value, placeholder } = selectProps;
  const selectedOption = options.find(option => option.value === value);
  return (
    <View style={tw`gap-1.5`}>
      <FieldLabel text={label} />
      <Select {...selectProps} style={getFieldStyle(false, error !== null)}>
        <StyledText
          variant="heading"
          weight="normal"
          color={selectedOption ? 'primary' : 'tertiary'}
          style={tw`flex-1 py-2`}
        >
          {selectedOption?.label ?? placeholder}
        </StyledText>
        {selectedOption?.detail !== undefined && (
          <StyledText color="secondary">{selectedOption.detail}</StyledText>
        )}
      </Select>
      <FieldError message={error} />
    </View>
  );
}
