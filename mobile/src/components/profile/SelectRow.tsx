import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { tw } from '../../theme';
import MenuRow from '../common/MenuRow';
import Select, { type SelectProps } from '../common/Select';

type Props<Value extends string> = SelectProps<Value> & { icon: LucideIcon };

/** A MenuRow that opens a dropdown. */
export default function SelectRow<Value extends string>({
  icon,
  ...selectProps
}: Props<Value>) {
  const { label, options, value } = selectProps;
  return (
    <Select {...selectProps} style={tw`gap-3`}>
      <View style={tw`flex-1`}>
        <MenuRow
          icon={icon}
          label={label}
          value={options.find(option => option.value === value)?.label}
          accessory={null}
        />
      </View>
    </Select>
  );
}
