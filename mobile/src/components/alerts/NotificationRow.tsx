import {
  formatDay,
  getCaracasDay,
  type AlertNotification,
  type RateMove,
} from '@morocota/core';
import type { LucideIcon } from 'lucide-react-native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { colors, tw } from '../../theme';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';

type Props = { notification: AlertNotification; onPress: () => void };

export default function NotificationRow({ notification, onPress }: Props) {
  const language = useLanguage();
  const { title, body, move, createdAt } = notification;
  const { Icon, color } = selectIcon(move);
  return (
    <Touchable onPress={onPress} style={tw`flex-row gap-3 py-3`}>
      <Icon size={20} color={color} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-baseline gap-2`}>
          <StyledText weight="semibold" style={tw`flex-1`}>
            {title}
          </StyledText>
          <StyledText variant="caption" color="tertiary">
            {formatDay(getCaracasDay(createdAt), 'short', language)}
          </StyledText>
        </View>
        <StyledText variant="caption" color="secondary">
          {body}
        </StyledText>
      </View>
    </Touchable>
  );
}

function selectIcon(move: RateMove | null): {
  Icon: LucideIcon;
  color: string;
} {
  if (move === null) {
    return { Icon: Sunrise, color: colors.accent };
  }
  return move.value > move.baseline
    ? { Icon: TrendingUp, color: colors.increase }
    : { Icon: TrendingDown, color: colors.decrease };
}
