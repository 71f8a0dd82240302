import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions } from 'react-native';
import { tw } from '../../theme';
import IconCircle from '../common/IconCircle';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';

type Props = {
  icon: LucideIcon;
  text: string;
  /** Read by screen readers instead of `text`. */
  label?: string;
  onPress: () => void;
  isDisabled?: boolean;
};

const MIN_WIDTH = 68;

export default function ShortcutButton({
  icon,
  text,
  label,
  onPress,
  isDisabled = false,
}: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        tw`grow items-center gap-1.5`,
        { flexBasis: MIN_WIDTH * fontScale },
        isDisabled && tw`opacity-40`,
      ]}
    >
      <IconCircle icon={icon} />
      <StyledText variant="caption" weight="medium" align="center">
        {text}
      </StyledText>
    </Touchable>
  );
}
