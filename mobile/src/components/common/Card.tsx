import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { tw } from '../../theme';
import Touchable from './Touchable';

type Props = {
  children: ReactNode;
  /** Draws the gold border of a view's main card. */
  isHighlighted?: boolean;
  onPress?: () => void;
  /** Replaces the content for screen readers when the card is pressable. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Card({
  children,
  isHighlighted = false,
  onPress,
  label,
  style,
}: Props) {
  const cardStyle = [
    tw`rounded-lg border bg-surface p-4`,
    isHighlighted ? tw`border-accent-line` : tw`border-line`,
    style,
  ];
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}
