import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tw } from '../../theme';
import StyledText from './StyledText';
import Touchable from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  value?: string;
  onPress?: () => void;
  /** Replaces the chevron, for example with a Toggle; null removes it. */
  accessory?: ReactNode;
  isDestructive?: boolean;
};

const ROW_STYLE = tw`min-h-13 flex-row items-center gap-3`;

export default function MenuRow({
  icon: Icon,
  label,
  value,
  onPress,
  accessory = <ChevronRight size={18} color={colors.secondary} />,
  isDestructive = false,
}: Props) {
  const content = (
    <>
      <Icon
        size={20}
        color={isDestructive ? colors.decrease : colors.secondary}
      />
      <StyledText
        color={isDestructive ? 'decrease' : 'primary'}
        style={tw`flex-1 py-2`}
      >
        {label}
      </StyledText>
      {value !== undefined && (
        <StyledText color="secondary" align="right" style={tw`max-w-2/5`}>
          {value}
        </StyledText>
      )}
      {accessory}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={ROW_STYLE}>
      {content}
    </Touchable>
  ) : (
    <View style={ROW_STYLE}>{content}</View>
  );
}
