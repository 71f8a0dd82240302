import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { tw } from '../../theme';

/** `style` gives the size of the content that is loading. */
type Props = { style: StyleProp<ViewStyle> };

const PULSE_DURATION_MS = 800;

export default function Placeholder({ style }: Props) {
  const opacity = useSharedValue(0.9);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return <Animated.View style={[tw`rounded-md bg-line`, style, pulseStyle]} />;
}
