import type { RatePoint } from '@morocota/core';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme';
import { getChartGeometry } from '../history/chartGeometry';
import SeriesPlot from '../history/SeriesPlot';

type Props = {
  series: RatePoint[];
  color: ColorName;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
};

/** Draws nothing until two closes are stored. */
export default function Sparkline({ series, color, style }: Props) {
  if (series.length < 2) {
    return null;
  }
  return (
    <View aria-hidden style={style}>
      <SeriesPlot points={getChartGeometry(series).points} color={color} />
    </View>
  );
}
