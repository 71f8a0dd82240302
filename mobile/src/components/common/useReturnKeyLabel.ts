import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

/**
 * Returns the title of the button that replaces the return key of an iOS number
 * pad. React Native's default title is always English.
 */
export function useReturnKeyLabel(
  returnKeyType: TextInputProps['returnKeyType'],
): string {
  const { t } = useTranslation();
  return t(returnKeyType === 'next' ? 'common.next' : 'common.done');
}
