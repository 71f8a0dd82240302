import type { LucideIcon } from 'lucide-react-native';
import type { PressableProps } from 'react-native';
import { colors, tw } from '../../theme';
import StyledText from './StyledText';
import Touchable from './Touchable';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  label: string;
  icon?: LucideIcon;
};

export default function Chip({ label, icon: Icon, ...pressableProps }: Props) {
  return (
    <Touchable
      style={tw`min-h-11 flex-row items-center gap-1.5 rounded-full border border-line bg-surface px-3.5`}
      {...pressableProps}
    >
      {Icon && <Icon size={14} color={colors.tertiary} />}
      <StyledText weight="medium" style={tw`text-[13px]`}>
        {label}
      </StyledText>
    </Touchable>
  );
}
