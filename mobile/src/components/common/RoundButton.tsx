import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { colors, tw } from '../../theme';
import Touchable from './Touchable';

type Props = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain' | 'accent';
  isDisabled?: boolean;
};

const VARIANT_CLASSES = {
  outlined: 'bg-surface border border-line',
  plain: '',
  accent: 'bg-accent-tint',
};

function RoundButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        tw`h-11 w-11 items-center justify-center rounded-full ${VARIANT_CLASSES[variant]}`,
        isDisabled && tw`opacity-40`,
      ]}
    >
      <Icon
        size={variant === 'plain' ? 22 : 20}
        color={variant === 'accent' ? colors.accent : colors.primary}
      />
    </Touchable>
  );
}

export default memo(RoundButton);
