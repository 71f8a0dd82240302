import { View } from 'react-native';
import { tw } from '../../theme';
import BottomSheet from './BottomSheet';
import OptionRow, { type Option } from './OptionRow';

export type OptionSheetProps<Value extends string> = {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  /** Called only for a value other than `value`. */
  onChange: (value: Value) => void;
  onClose: () => void;
};

export default function OptionSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet isVisible title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label} style={tw`-mx-3.5`}>
        {options.map(option => (
          <OptionRow
            key={option.value}
            option={option}
            value={value}
            onChange={onChange}
            onClose={onClose}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
