import { Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { tw, type ColorName } from '../../theme';
import StyledText from './StyledText';
import { estimateWidthEm, useFittedFontSize } from './useFittedFontSize';

type Props = {
  /** The formatted figure. */
  text: string;
  /** Drawn smaller, after the figure. */
  unit?: string;
  maxFontSize?: number;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** In a row, pass `flex-1`: the figure shrinks to the container's width. */
  style?: StyleProp<ViewStyle>;
};

const UNIT_SCALE = 0.45;
const MIN_UNIT_FONT_SIZE = 12;
// Wider than UNIT_SCALE, because the unit stops shrinking before the figure.
const UNIT_WIDTH_SCALE = 0.7;

/** A prominent figure that shrinks instead of truncating. */
export default function AmountText({
  text,
  unit,
  maxFontSize = 36,
  color,
  align,
  style,
}: Props) {
  const unitText = unit === undefined ? '' : ` ${unit}`;
  const { fontSize, handleLayout } = useFittedFontSize(
    estimateWidthEm(text) + estimateWidthEm(unitText) * UNIT_WIDTH_SCALE,
    maxFontSize,
  );
  const unitFontSize = Math.max(MIN_UNIT_FONT_SIZE, fontSize * UNIT_SCALE);

  return (
    <View
      style={[tw`self-stretch justify-center`, style]}
      onLayout={handleLayout}
    >
      <StyledText
        variant="display"
        color={color}
        align={align}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.ceil(fontSize * 1.2) }}
      >
        {text}
        <Text
          style={[tw`font-normal text-secondary`, { fontSize: unitFontSize }]}
        >
          {unitText}
        </Text>
      </StyledText>
    </View>
  );
}
