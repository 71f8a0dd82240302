import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useContext, useState, type ReactNode } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, tw } from '../../theme';
import { CoverContext } from './coverContext';
import OptionList, { type OptionSearch } from './OptionList';
import type { Option } from './OptionRow';
import OptionSheet from './OptionSheet';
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
  align?: 'left' | 'right';
};

type ListKind = 'dropdown' | 'sheet';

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
  align = 'left',
}: Props<Value>) {
  const isCovered = useContext(CoverContext);
  const [openList, setOpenList] = useState<ListKind | null>(null);
  const selectedOption = options.find(option => option.value === value);
  const selectionText = selectedOption
    ? `${selectedOption.label} ${selectedOption.detail ?? ''}`.trim()
    : placeholder;

  const listProps = {
    label,
    options,
    value,
    onChange,
    onClose: () => setOpenList(null),
  };

  function showList(list: ListKind): void {
    Keyboard.dismiss();
    setOpenList(list);
  }

  return (
    <View>
      {openList === 'dropdown' && !isCovered && (
        <OptionList {...listProps} search={search} align={align} />
      )}
      {openList === 'sheet' && <OptionSheet {...listProps} />}
      <Touchable
        aria-label={selectionText ? `${label}: ${selectionText}` : label}
        aria-expanded={openList !== null}
        disabled={isDisabled}
        onPress={() => showList('dropdown')}
        // VoiceOver reads the whole dropdown as one element, so it gets a sheet.
        onAccessibilityTap={() => !isDisabled && showList('sheet')}
        style={[tw`flex-row items-center gap-1.5`, style]}
      >
        {children}
        {!isDisabled && <ChevronDown size={18} color={colors.secondary} />}
      </Touchable>
    </View>
  );
}
