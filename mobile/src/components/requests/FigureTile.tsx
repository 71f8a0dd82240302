import { View } from 'react-native';
import { tw, type ColorName } from '../../theme';
import AmountText from '../common/AmountText';
import StyledText from '../common/StyledText';

type Props = {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
};

/** A labelled figure that shares a row with another. */
export default function FigureTile({ label, value, caption, color }: Props) {
  return (
    <View
      accessible
      style={tw`flex-1 gap-0.5 rounded-lg bg-raised px-2.5 py-2.5`}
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
