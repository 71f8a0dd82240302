import { memo, useId } from 'react';
import {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { AreaChart } from 'react-native-svg-charts';
import { colors, tw, type ColorName } from '../../theme';
import type { PlottedPoint } from './chartGeometry';

type Props = { points: PlottedPoint[]; color: ColorName };

type Scale = (fraction: number) => number;
/** AreaChart passes `x`, `y` and `line` to its children. */
type StrokeProps = Props & { x?: Scale; y?: Scale; line?: string };

/** The plot overflows its parent by this much, so that strokes at the edge are whole. */
const INSET = 4;
const CONTENT_INSET = { top: INSET, right: INSET, bottom: INSET, left: INSET };
const STROKE_WIDTH = 2;
const DOT_RADIUS = 3;

/** Fills its parent with the line and its gradient. A gap in the data is dotted and unfilled. */
export default memo(function SeriesPlot({ points, color }: Props) {
  const gradientId = useId();
  // AreaChart interrupts its paths at an item without a `y`.
  const items = points.flatMap((point, index): { x: number; y?: number }[] =>
    index > 0 && point.previousValue === null
      ? [{ x: point.x }, point]
      : [point],
  );
  return (
    <AreaChart
      data={items}
      xAccessor={({ item }) => item.x}
      yAccessor={({ item }) => item.y as number}
      xMin={0}
      xMax={1}
      yMin={0}
      yMax={1}
      contentInset={CONTENT_INSET}
      svg={{ fill: `url(#${gradientId})` }}
      style={[tw`flex-1`, { margin: -INSET }]}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.26} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <SeriesStroke points={points} color={color} />
    </AreaChart>
  );
});

function SeriesStroke({ points, color, x, y, line }: StrokeProps) {
  if (!x || !y) {
    return null;
  }
  const gaps = points.flatMap((end, index) => {
    const start = points[index - 1];
    return start && end.previousValue === null ? [{ start, end }] : [];
  });
  const markedPoints = new Set([
    ...gaps.flatMap(({ start, end }) => [start, end]),
    ...points.slice(-1),
  ]);
  return (
    <G strokeWidth={STROKE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
      <Path d={line} fill="none" stroke={colors[color]} />
      {gaps.map(({ start, end }) => (
        <Line
          key={end.day}
          x1={x(start.x)}
          y1={y(start.y)}
          x2={x(end.x)}
          y2={y(end.y)}
          stroke={colors.field}
          strokeDasharray="1 6"
        />
      ))}
      {[...markedPoints].map(point => (
        <Circle
          key={point.day}
          cx={x(point.x)}
          cy={y(point.y)}
          r={DOT_RADIUS}
          fill={colors[color]}
        />
      ))}
    </G>
  );
}
