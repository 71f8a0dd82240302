import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, tw, type ColorName } from '../../theme';
import StyledText from './StyledText';
import Touchable from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const VARIANTS: Record<ButtonVariant, { classes: string; color: ColorName }> = {
  primary: { classes: 'min-h-12 px-3 bg-accent', color: 'background' },
  secondary: {
    classes: 'min-h-12 px-3 bg-raised border border-line',
    color: 'primary',
  },
  destructive: { classes: 'min-h-12 px-3 bg-decrease', color: 'background' },
  link: { classes: 'min-h-11 min-w-11', color: 'accent' },
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props) {
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        tw`flex-row items-center justify-center gap-2 rounded-lg py-2 ${classes}`,
        isDisabled && tw`opacity-40`,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && Icon && <Icon size={18} color={colors[color]} />}
      <StyledText
        color={color}
        weight="semibold"
        align="center"
        style={[tw`shrink`, variant !== 'link' && tw`text-[15px]`]}
      >
        {label}
      </StyledText>
    </Touchable>
  );
}
