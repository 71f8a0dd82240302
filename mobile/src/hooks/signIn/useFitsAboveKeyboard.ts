import { Keyboard, useWindowDimensions } from 'react-native';
import { useIsKeyboardVisible } from '../../components/forms/useIsKeyboardVisible';

/** False while the keyboard leaves less than `contentHeight`, scaled by the text size. */
export function useFitsAboveKeyboard(contentHeight: number): boolean {
  const { fontScale } = useWindowDimensions();
  const keyboard = useIsKeyboardVisible() ? Keyboard.metrics() : undefined;
  return (
    keyboard === undefined || contentHeight * fontScale <= keyboard.screenY
  );
}
