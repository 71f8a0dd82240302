import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { colors, tw } from '../../theme';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';
import StyledText from '../common/StyledText';

type Props = {
  icon: LucideIcon;
  title: string;
  description: string;
  onPress: () => void;
};

export default function WelcomeCard({
  icon,
  title,
  description,
  onPress,
}: Props) {
  return (
    <Card
      isHighlighted
      onPress={onPress}
      style={tw`flex-row items-center gap-3.5 py-5`}
    >
      <IconCircle icon={icon} size={52} />
      <View style={tw`flex-1 gap-1`}>
        <StyledText variant="heading">{title}</StyledText>
        <StyledText color="secondary">{description}</StyledText>
      </View>
      <ChevronRight size={18} color={colors.secondary} />
    </Card>
  );
}
