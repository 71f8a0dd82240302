import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, tw } from '../../theme';
import OptionRow, { type Option } from './OptionRow';
import type { OptionSheetProps } from './OptionSheet';
import StyledText from './StyledText';
import TextField from './TextField';

export type OptionSearch<Value extends string> = {
  placeholder: string;
  matchesQuery: (value: Value, query: string) => boolean;
};

type Props<Value extends string> = OptionSheetProps<Value> & {
  search?: OptionSearch<Value>;
  /** The edge that a list wider than its control shares with it. */
  align: 'left' | 'right';
};

// Dropdown adds Android's status bar height to a position that includes it.
const STATUS_BAR_CORRECTION = { top: -(StatusBar.currentHeight ?? 0) };

/**
 * The open list of a Select, anchored to its parent. Dropdown's own trigger
 * and rows have no accessibility role or state, so both are replaced.
 */
export default function OptionList<Value extends string>({
  label,
  options,
  value,
  search,
  align,
  onChange,
  onClose,
}: Props<Value>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [query, setQuery] = useState('');
  useEffect(() => dropdownRef.current?.open(), []);
  const matchingOptions = useMemo(
    () =>
      options.filter(
        option => search?.matchesQuery(option.value, query) ?? true,
      ),
    [options, search, query],
  );

  return (
    <Dropdown
      ref={dropdownRef}
      data={matchingOptions}
      labelField="label"
      valueField="value"
      value={value}
      // Reached only through a disabled row, which passes the press on.
      onChange={onClose}
      onBlur={onClose}
      // A searchable list opens at the top of the screen, clear of the keyboard.
      mode={search ? 'modal' : 'default'}
      search={search !== undefined}
      inverted={false}
      autoScroll={false}
      activeColor={colors['accent-tint']}
      backgroundColor={colors.scrim}
      style={tw`absolute inset-y-0 ${align}-0 w-full min-w-52`}
      selectedTextStyle={tw`hidden`}
      placeholderStyle={tw`hidden`}
      iconStyle={tw`hidden`}
      containerStyle={[
        tw`overflow-hidden rounded-lg border border-field bg-raised`,
        search
          ? [tw`mb-auto max-h-96`, { marginTop: insets.top }]
          : STATUS_BAR_CORRECTION,
      ]}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: label,
        ListEmptyComponent: (
          <StyledText color="secondary" style={tw`p-4`}>
            {t('common.noMatches')}
          </StyledText>
        ),
      }}
      renderInputSearch={() => (
        <View style={tw`p-2`}>
          <TextField
            isLabelHidden
            label={search?.placeholder ?? label}
            placeholder={search?.placeholder}
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      renderItem={(option: Option<Value>) => (
        <OptionRow
          option={option}
          value={value}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}
