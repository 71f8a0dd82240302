import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, MOTION_DURATION_MS, tw, type ColorName } from '../../theme';
import StyledText from '../common/StyledText';

type SwipeAction = {
  icon: LucideIcon;
  label: string;
  color: ColorName;
  onTrigger: () => void;
};

type Props = {
  /** Revealed by a swipe to the right. */
  leading: SwipeAction;
  trailing: SwipeAction;
  children: ReactNode;
};

const ACTION_WIDTH = 96;
const TRIGGER_DISTANCE = 72;
// A mostly vertical drag fails the gesture, which leaves it to the list.
const ACTIVATION_OFFSET_X = 10;
const FAILURE_OFFSET_Y = 10;

/**
 * Releasing a swipe triggers its action. The child must offer accessibility
 * actions. ReanimatedSwipeable is not used: it mounts eight animated views a row.
 */
export default function SwipeRow({ leading, trailing, children }: Props) {
  const offset = useSharedValue(0);
  const [areActionsMounted, setAreActionsMounted] = useState(false);

  function triggerAction(distance: number): void {
    (distance > 0 ? leading : trailing).onTrigger();
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X],
    failOffsetY: [-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setAreActionsMounted, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(clamp(translationX, -ACTION_WIDTH, ACTION_WIDTH));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (!canceled && Math.abs(translationX) >= TRIGGER_DISTANCE) {
        scheduleOnRN(triggerAction, translationX);
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <View style={tw`overflow-hidden`}>
      {areActionsMounted && (
        <View
          aria-hidden
          style={tw`absolute inset-x-0 inset-y-px flex-row justify-between`}
        >
          {renderAction(leading)}
          {renderAction(trailing)}
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[tw`bg-background`, slideStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function renderAction({ icon: Icon, label, color }: SwipeAction): ReactElement {
  return (
    <View
      style={[
        tw`items-center justify-center bg-${color}`,
        { width: ACTION_WIDTH },
      ]}
    >
      <Icon size={20} color={colors.background} />
      <StyledText
        variant="caption"
        color="background"
        weight="semibold"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </StyledText>
    </View>
  );
}
