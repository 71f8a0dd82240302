import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';

type Props = { size: number };

const RING_RADIUS = 41;
const RING_NOTCH_COUNT = 40;
const RING_NOTCH_PERIOD = (2 * Math.PI * RING_RADIUS) / RING_NOTCH_COUNT;

/** The gold coin, with a milled ring and an M whose right stem rises. */
export default function BrandMark({ size }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={colors.accent} />
      <Circle
        cx={50}
        cy={50}
        r={RING_RADIUS}
        fill="none"
        stroke={colors.background}
        strokeOpacity={0.45}
        strokeWidth={2.4}
        strokeDasharray={[2.2, RING_NOTCH_PERIOD - 2.2]}
      />
      <Path
        d="M30 65V39.5L50 58.5L70 33V65"
        fill="none"
        stroke={colors.background}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
