import type { RefreshControlProps } from 'react-native';
import { colors } from '../../theme';

export const REFRESH_COLORS: Partial<RefreshControlProps> = {
  tintColor: colors.accent,
  colors: [colors.accent],
  progressBackgroundColor: colors.raised,
};
