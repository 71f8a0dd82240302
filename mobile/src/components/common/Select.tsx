import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useContext, useState, type ReactNode } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, tw } from '../../theme';
import { CoverContext } from './coverContext';
import OptionList, { type OptionSearch } from './OptionList';
import type { Option } from './OptionRow';
import Touchable from './Touchable';

export type SelectProps<Value extends string> = {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Names the empty selection. */
  placeholder?: string;
  search?: OptionSearch<Value>;
  isDisabled?: boolean;
};

type Props<Value extends string> = SelectProps<Value> & {
  /** The content of the closed control. */
  children: ReactNode;
  style: StyleProp<ViewStyle>;
};

/** A button named `label: selected option` that opens a dropdown. */
export default function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
  search,
  isDisabled = false,
  children,
  style,
}: Props<Value>) {
  const isCovered = useContext(CoverContext);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const selectionText = selectedOption
    ? `${selectedOption.label} ${selectedOption.detail ?? ''}`.trim()
    : placeholder;

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(selectedValue: Value): void {
    setIsOpen(false);
    if (selectedValue !== value) {
      onChange(selectedValue);
    }
  }

  return (
    <View>
      {isOpen && !isCovered && (
        <OptionList
          label={label}
          options={options}
          value={value}
          search={search}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
      <Touchable
        aria-label={selectionText ? `${label}: ${selectionText}` : label}
        aria-expanded={isOpen}
        disabled={isDisabled}
        onPress={handleOpen}
        style={[tw`flex-row items-center gap-1.5`, style]}
      >
        {children}
        {!isDisabled && <ChevronDown size={18} color={colors.secondary} />}
      </Touchable>
    </View>
  );
}
