import { View } from 'react-native';
import { tw } from '../../theme';
import StyledText from './StyledText';

export type BadgeTone =
  'neutral' | 'accent' | 'increase' | 'decrease' | 'warning';

type Props = { text: string; tone: BadgeTone; label?: string };

/** Stretches in a column: wrap it in a row, or align the column's items. */
export default function Badge({ text, tone, label }: Props) {
  const isNeutral = tone === 'neutral';
  return (
    <View
      style={[
        tw`max-w-full rounded-md px-1.5 py-0.5`,
        isNeutral ? tw`bg-line` : tw`bg-${tone}-tint`,
      ]}
    >
      <StyledText
        variant="caption"
        weight="semibold"
        color={isNeutral ? 'secondary' : tone}
        accessibilityLabel={label}
      >
        {text}
      </StyledText>
    </View>
  );
}
