import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../theme';
import BottomSheet from '../common/BottomSheet';
import MenuRow from '../common/MenuRow';
import OptionRow from '../common/OptionRow';
import type { SelectProps } from '../common/Select';
import Touchable from '../common/Touchable';

type Props<Value extends string> = Omit<SelectProps<Value>, 'search'> & {
  icon: LucideIcon;
};

/** A MenuRow whose options open in a sheet, which fits wherever the row is scrolled. */
export default function SelectRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
  isDisabled,
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;

  function handleSelect(selectedValue: Value): void {
    setIsOpen(false);
    if (selectedValue !== value) {
      onChange(selectedValue);
    }
  }

  return (
    <>
      <Touchable
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
      >
        <MenuRow icon={icon} label={label} value={selectedLabel} />
      </Touchable>
      <BottomSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" aria-label={label} style={tw`-mx-3.5`}>
          {options.map(option => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === value}
              onPress={() => handleSelect(option.value)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
