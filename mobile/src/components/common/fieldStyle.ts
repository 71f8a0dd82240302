import type { TextInputProps, ViewStyle } from 'react-native';
import { colors, tw } from '../../theme';

export const INPUT_APPEARANCE: TextInputProps = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.tertiary,
  selectionColor: colors['accent-line'],
  cursorColor: colors.accent,
  maxFontSizeMultiplier: 2,
};

/** Returns the frame that text fields and select fields share. */
export function getFieldStyle(isActive: boolean, hasError: boolean): ViewStyle {
  const activeColor = isActive ? 'accent' : 'field';
  const borderColor = hasError ? 'decrease' : activeColor;
  return tw`min-h-12 rounded-lg border bg-surface px-3.5 border-${borderColor}`;
}
