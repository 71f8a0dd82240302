import { useWindowDimensions, View } from 'react-native';
import { tw, type ColorName } from '../../theme';
import AmountText from '../common/AmountText';
import StyledText from '../common/StyledText';

type Props = {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
};

const MIN_WIDTH = 110;
const MAX_FONT_SCALE = 2;

/** A labelled figure for a wrapping row: large text gives each tile its own line. */
export default function FigureTile({ label, value, caption, color }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      style={[
        tw`flex-1 gap-0.5 rounded-lg bg-raised p-2.5`,
        { minWidth: MIN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
      ]}
    >
      <StyledText variant="caption" color="secondary">
        {label}
      </StyledText>
      <AmountText text={value} maxFontSize={16} color={color} />
      {caption !== undefined && (
        <StyledText variant="caption" color="tertiary">
          {caption}
        </StyledText>
      )}
    </View>
  );
}
