import {
  addDays,
  countDaysBetween,
  formatDay,
  formatDecimal,
} from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useLanguage } from '../../i18n/useLanguage';
import { colors, tw } from '../../theme';
import StyledText from '../common/StyledText';
import type { ChartGeometry } from './chartGeometry';

type Props = { geometry: ChartGeometry; children: ReactNode };

const TICK_FRACTIONS = [1, 2 / 3, 1 / 3, 0];
const MIN_SPAN_FOR_INTEGER_LABELS_BS = 15;
const MIN_DAY_SPAN_FOR_YEAR_LABELS = 180;
/** Below this, a middle label half a day off centre would be visibly misplaced. */
const MIN_ODD_DAY_SPAN_FOR_MIDDLE_LABEL = 20;

/** Draws the grid and the axis labels around the plot in `children`. */
export default function ChartAxes({ geometry, children }: Props) {
  const language = useLanguage();
  const { points, bottomValue, topValue } = geometry;
  const valueSpan = topValue - bottomValue;
  const decimalCount = valueSpan < MIN_SPAN_FOR_INTEGER_LABELS_BS ? 2 : 0;
  const firstDay = points[0]?.day ?? '';
  const daySpan = countDaysBetween(firstDay, points.at(-1)?.day ?? '');
  const dayStyle = daySpan < MIN_DAY_SPAN_FOR_YEAR_LABELS ? 'short' : 'full';
  return (
    <View style={tw`flex-row gap-3 pt-2`}>
      <View style={tw`flex-1 gap-3`}>
        <View style={tw`h-48`}>
          <View style={tw`absolute inset-0 justify-between`}>
            {TICK_FRACTIONS.map(fraction => (
              <Svg key={fraction} width="100%" height={1}>
                <Line
                  x2="100%"
                  stroke={colors.line}
                  strokeWidth={2}
                  strokeDasharray="2 4"
                />
              </Svg>
            ))}
          </View>
          {children}
        </View>
        <View
          style={[
            tw`flex-row`,
            daySpan === 0 ? tw`justify-center` : tw`justify-between`,
          ]}
        >
          {listLabelOffsets(daySpan).map(dayOffset => (
            <AxisLabel
              key={dayOffset}
              text={formatDay(addDays(firstDay, dayOffset), dayStyle, language)}
            />
          ))}
        </View>
      </View>
      <View style={tw`-mt-2 h-52 items-end justify-between`}>
        {TICK_FRACTIONS.map(fraction => (
          <AxisLabel
            key={fraction}
            text={formatDecimal(
              bottomValue + fraction * valueSpan,
              decimalCount,
            )}
          />
        ))}
      </View>
    </View>
  );
}

// The plot has a fixed size, and the list below has the same figures in scalable text.
function AxisLabel({ text }: { text: string }) {
  return (
    <StyledText variant="caption" color="tertiary" allowFontScaling={false}>
      {text}
    </StyledText>
  );
}

function listLabelOffsets(daySpan: number): number[] {
  if (daySpan === 0) {
    return [0];
  }
  return daySpan % 2 === 0 || daySpan >= MIN_ODD_DAY_SPAN_FOR_MIDDLE_LABEL
    ? [0, Math.floor(daySpan / 2), daySpan]
    : [0, daySpan];
}
