import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { tw } from '../../theme';
import type { PlottedPoint } from './chartGeometry';

type Props = {
  children: ReactNode;
  cursorPoint: PlottedPoint | null;
  /** Receives the finger's position as a fraction of the width, and null on release. */
  onScrub: (x: number | null) => void;
};

// A mostly vertical drag fails the gesture, which leaves it to the list.
const ACTIVATION_OFFSET_X = 6;
const FAILURE_OFFSET_Y = 8;

export default function ScrubArea({ children, cursorPoint, onScrub }: Props) {
  const width = useRef(1);
  const handleMove = ({ x }: { x: number }): void => onScrub(x / width.current);
  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X],
    failOffsetY: [-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y],
    runOnJS: true,
    onBegin: handleMove,
    onUpdate: handleMove,
    onFinalize: () => onScrub(null),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        style={tw`flex-1`}
        onLayout={event => {
          width.current = event.nativeEvent.layout.width;
        }}
      >
        {children}
        {cursorPoint && (
          <View
            style={[
              tw`absolute inset-y-0 w-px items-center bg-secondary`,
              { left: `${cursorPoint.x * 100}%` },
            ]}
          >
            <View
              style={[
                tw`absolute -mb-2 h-4 w-4 rounded-full border-[3px] border-background bg-accent`,
                { bottom: `${cursorPoint.y * 100}%` },
              ]}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
