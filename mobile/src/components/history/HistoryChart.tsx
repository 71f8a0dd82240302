import {
  capitalizeText,
  formatDecimal,
  getDailyChangePct,
  type RatePoint,
} from '@morocota/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { describeDay, type TextContext } from '../../i18n/rateTexts';
import { tw } from '../../theme';
import AmountText from '../common/AmountText';
import Badge from '../common/Badge';
import StyledText from '../common/StyledText';
import ChangeBadge from '../rates/ChangeBadge';
import ChartAxes from './ChartAxes';
import { findNearestPoint, getChartGeometry } from './chartGeometry';
import ScrubArea from './ScrubArea';
import SeriesPlot from './SeriesPlot';

type Props = {
  /** Not empty. */
  series: RatePoint[];
  context: TextContext;
  isStale: boolean;
  /** Replaces the plot for screen readers. */
  summary: string;
};

/** The chart under a headline, which shows the scrubbed day or else the last one. */
export default function HistoryChart({
  series,
  context,
  isStale,
  summary,
}: Props) {
  const geometry = useMemo(() => getChartGeometry(series), [series]);
  const [cursorX, setCursorX] = useState<number | null>(null);
  const point = findNearestPoint(geometry.points, cursorX ?? 1);
  const dayText = describeDay(point.day, 'long', context);

  // Snapping to a point skips the renders between two points.
  function handleScrub(x: number | null): void {
    setCursorX(x === null ? null : findNearestPoint(geometry.points, x).x);
  }

  return (
    <View style={tw`gap-2`}>
      <View>
        <View style={tw`flex-row items-center gap-2`}>
          <AmountText
            text={formatDecimal(point.value)}
            unit="Bs"
            style={tw`flex-1`}
          />
          {isStale && <Badge tone="warning" text={context.t('common.stale')} />}
        </View>
        <View style={tw`min-h-6 flex-row flex-wrap items-center gap-x-2`}>
          <StyledText color="secondary" style={tw`text-[13px]`}>
            {capitalizeText(dayText)}
          </StyledText>
          <ChangeBadge changePct={getDailyChangePct(point)} context={context} />
        </View>
      </View>
      <View accessible role="img" aria-label={summary}>
        <ChartAxes geometry={geometry}>
          <ScrubArea
            cursorPoint={cursorX === null ? null : point}
            onScrub={handleScrub}
          >
            <SeriesPlot points={geometry.points} color="accent" />
          </ScrubArea>
        </ChartAxes>
      </View>
    </View>
  );
}
