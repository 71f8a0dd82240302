import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS, tw } from '../../theme';
import Touchable from './Touchable';

type Props = {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

const THUMB_TRAVEL = 20;

export default function Toggle({
  label,
  isOn,
  onChange,
  isDisabled = false,
}: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[tw`h-11 justify-center`, isDisabled && tw`opacity-40`]}
    >
      <View
        style={[
          tw`w-[50px] rounded-full p-[3px]`,
          isOn ? tw`bg-accent` : tw`bg-field`,
        ]}
      >
        <Animated.View
          style={[tw`h-6 w-6 rounded-full bg-primary`, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}
