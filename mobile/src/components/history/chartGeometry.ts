import { countDaysBetween, type RatePoint } from '@morocota/core';

/** A point whose `x` runs from 0 (first day) to 1 (last day) and `y` from 0 (bottom) to 1. */
export type PlottedPoint = RatePoint & { x: number; y: number };

export type ChartGeometry = {
  points: PlottedPoint[];
  bottomValue: number;
  topValue: number;
};

/** Centres a constant series, and keeps the axis labels distinct. */
const MIN_VALUE_SPAN_BS = 0.3;

/** Spaces `series` by date, so a gap has its real width. A single point is centred. */
export function getChartGeometry(series: RatePoint[]): ChartGeometry {
  const values = series.map(({ value }) => value);
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const valueSpan = Math.max(maxValue - minValue, MIN_VALUE_SPAN_BS);
  const bottomValue = (minValue + maxValue - valueSpan) / 2;
  const firstDay = series[0]?.day ?? '';
  const daySpan = countDaysBetween(firstDay, series.at(-1)?.day ?? '');
  return {
    points: series.map(point => ({
      ...point,
      x: daySpan === 0 ? 0.5 : countDaysBetween(firstDay, point.day) / daySpan,
      y: (point.value - bottomValue) / valueSpan,
    })),
    bottomValue,
    topValue: bottomValue + valueSpan,
  };
}

/** `points` must not be empty. */
export function findNearestPoint(
  points: PlottedPoint[],
  x: number,
): PlottedPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
