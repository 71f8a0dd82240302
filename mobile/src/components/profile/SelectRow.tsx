import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import MenuRow from '../common/MenuRow';
import OptionSheet from '../common/OptionSheet';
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

  return (
    <>
      <Touchable
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
      >
        <MenuRow icon={icon} label={label} value={selectedLabel} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
