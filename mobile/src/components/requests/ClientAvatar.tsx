import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { colors, tw } from '../../theme';
import StyledText from '../common/StyledText';

type Props = { clientLabel: string; isPaid: boolean };

export default function ClientAvatar({ clientLabel, isPaid }: Props) {
  return (
    <View
      style={[
        tw`h-10 w-10 items-center justify-center rounded-full`,
        isPaid ? tw`bg-increase-tint` : tw`bg-raised`,
      ]}
    >
      {isPaid ? (
        <Check size={18} color={colors.increase} />
      ) : (
        <StyledText
          color="secondary"
          weight="semibold"
          allowFontScaling={false}
        >
          {getInitials(clientLabel)}
        </StyledText>
      )}
    </View>
  );
}

function getInitials(label: string): string {
  // Spreading a word iterates code points, so an emoji is not cut in half.
  const initials = label.split(' ', 2).map(word => [...word][0]);
  return initials.join('').toUpperCase();
}
