import { Text, type TextProps, type TextStyle } from 'react-native';
import { tw, type ColorName } from '../../theme';

export type TextVariant =
  'display' | 'title' | 'subtitle' | 'heading' | 'body' | 'caption';

type Weight = 'normal' | 'medium' | 'semibold';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
};

const VARIANTS: Record<TextVariant, { weight: Weight; maxScale: number }> = {
  display: { weight: 'semibold', maxScale: 1.3 },
  title: { weight: 'semibold', maxScale: 1.5 },
  subtitle: { weight: 'semibold', maxScale: 1.75 },
  heading: { weight: 'semibold', maxScale: 2 },
  body: { weight: 'normal', maxScale: 2 },
  caption: { weight: 'normal', maxScale: 2 },
};

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export default function StyledText({
  variant = 'body',
  color = 'primary',
  weight = VARIANTS[variant].weight,
  align = 'left',
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      style={[
        tw`text-${variant} text-${color} font-${weight} text-${align}`,
        TABULAR_FIGURES,
        style,
      ]}
      {...textProps}
    />
  );
}
