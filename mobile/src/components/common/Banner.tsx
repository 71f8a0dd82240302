import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Text, View } from 'react-native';
import { colors, tw } from '../../theme';
import Button from './Button';
import StyledText from './StyledText';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  tone: 'warning' | 'error' | 'info';
  message: string;
  /** Drawn in bold before the message. */
  title?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
};

const TONES = {
  warning: { tint: 'warning', textColor: 'warning' },
  error: { tint: 'decrease', textColor: 'decrease' },
  info: { tint: 'accent', textColor: 'primary' },
} as const;

export default function Banner({
  tone,
  message,
  title,
  icon: Icon = CircleAlert,
  action,
}: Props) {
  const { tint, textColor } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      style={tw`min-h-11 flex-row items-center gap-2.5 rounded-lg px-3 bg-${tint}-tint`}
    >
      <Icon size={18} color={colors[tint]} />
      <StyledText color={textColor} style={tw`flex-1 py-2.5 text-[13px]`}>
        {title !== undefined && <Text style={tw`font-semibold`}>{title} </Text>}
        <Text>{message}</Text>
      </StyledText>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={action.onPress}
          style={tw`max-w-2/5`}
        />
      )}
    </View>
  );
}
