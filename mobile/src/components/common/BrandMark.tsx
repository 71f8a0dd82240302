import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { COIN, LETTER, RING } from './brandMarkGeometry';

type Props = { size: number };

/** The gold coin, with a milled ring and an M whose right stem rises. */
export default function BrandMark({ size }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle {...COIN} fill={colors.accent} />
      <Circle {...RING} stroke={colors.background} />
      <Path {...LETTER} stroke={colors.background} />
    </Svg>
  );
}
