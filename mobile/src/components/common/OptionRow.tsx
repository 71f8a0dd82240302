import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { colors, tw } from '../../theme';
import StyledText from './StyledText';
import Touchable from './Touchable';

export type Option<Value extends string> = {
  value: Value;
  label: string;
  /** A short figure or code at the right. */
  detail?: string;
  /** A line under the label, such as the reason why the option is disabled. */
  note?: string;
  isDisabled?: boolean;
};

type Props<Value extends string> = {
  option: Option<Value>;
  /** The current selection. */
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
};

export default function OptionRow<Value extends string>({
  option,
  value,
  onChange,
  onClose,
}: Props<Value>) {
  const isSelected = option.value === value;

  function handlePress(): void {
    onClose();
    if (!isSelected) {
      onChange(option.value);
    }
  }

  const labelColor = isSelected ? 'accent' : 'primary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={option.isDisabled}
      onPress={handlePress}
      style={tw`min-h-12 flex-row items-center gap-2 px-3.5 py-2`}
    >
      <View style={tw`flex-1`}>
        <StyledText
          weight="semibold"
          color={option.isDisabled ? 'tertiary' : labelColor}
        >
          {option.label}
        </StyledText>
        {option.note !== undefined && (
          <StyledText variant="caption" color="secondary">
            {option.note}
          </StyledText>
        )}
      </View>
      {option.detail !== undefined && (
        <StyledText color="secondary">{option.detail}</StyledText>
      )}
      <View style={tw`w-4.5`}>
        {isSelected && <Check size={18} color={colors.accent} />}
      </View>
    </Touchable>
  );
}
