import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { colors, tw } from '../../theme';

type Props = { icon: LucideIcon; size?: number; tone?: 'accent' | 'decrease' };

export default function IconCircle({
  icon: Icon,
  size = 44,
  tone = 'accent',
}: Props) {
  return (
    <View
      style={[
        tw`items-center justify-center rounded-full bg-${tone}-tint`,
        { width: size, height: size },
      ]}
    >
      <Icon size={Math.round(size * 0.46)} color={colors[tone]} />
    </View>
  );
}
