import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, tw, type ColorName } from '../../theme';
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

const TRIGGER_DISTANCE = 72;

/** Releasing a swipe triggers its action. The child must offer accessibility actions. */
export default function SwipeRow({ leading, trailing, children }: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? leading : trailing).onTrigger();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => renderAction(leading)}
      renderRightActions={() => renderAction(trailing)}
      onSwipeableWillOpen={handleOpen}
      childrenContainerStyle={tw`bg-background`}
    >
      {children}
    </Swipeable>
  );
}

function renderAction({ icon: Icon, label, color }: SwipeAction): ReactElement {
  return (
    <View
      aria-hidden
      style={tw`my-px min-w-22 items-center justify-center px-2 bg-${color}`}
    >
      <Icon size={20} color={colors.background} />
      <StyledText variant="caption" color="background" weight="semibold">
        {label}
      </StyledText>
    </View>
  );
}
