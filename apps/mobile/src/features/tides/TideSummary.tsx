import { DAY_MS } from '@skipper/geo';
import type { TideExtreme, TideSource } from '@skipper/tides';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { createExtremeMarkers, useTidePoints } from '../../components/tides/curve-points';
import { EXTREME_NAMES } from '../../components/tides/tide-text';
import type { SelectedDay } from '../../components/tides/use-selected-day';
import { formatCompactNumber } from '../../format/unit-formatter';
import { useNightIntervals } from '../../hooks/use-night-intervals';
import type { ChartPanel } from '../../ui/charts/chart-types';
import { TimeChart } from '../../ui/charts/TimeChart';
import type { ChipProps } from '../../ui/controls/Chip';
import { Banner } from '../../ui/feedback/Banner';
import { Column } from '../../ui/layout/Stack';
import { useUnits } from '../../ui/units';
import { CursorReadout, describeCursor, useChartHeightDp } from './DayScreen';
import type { DayCursor } from './use-day-cursor';

function describeTrend(heightM: number, next: TideExtreme): ChipProps {
  // At a subordinate station a high water can be below the low water before it.
  const isRising = next.heightM === heightM ? next.type === 'high' : next.heightM > heightM;
  return isRising ? { text: 'Rising', icon: ArrowUp } : { text: 'Falling', icon: ArrowDown };
}

export function TideSummary({
  source,
  day,
  cursor,
  heightM,
  extremes,
}: {
  source: TideSource;
  day: SelectedDay;
  cursor: DayCursor;
  heightM: number | null;
  extremes: readonly TideExtreme[];
}): ReactNode {
  const units = useUnits();
  const { timeZone } = source;
  const cursorMs = cursor.timestampMs;
  const points = useTidePoints(source, day.range);
  const nightIntervals = useNightIntervals(source.station, day.range);
  const [next] =
    cursorMs === null || heightM === null ? [] : source.findExtremes({ startMs: cursorMs, endMs: cursorMs + DAY_MS });
  const captions = describeCursor(cursorMs, day.nowMs, timeZone, next && { ...next, name: EXTREME_NAMES[next.type] });
  const panel: ChartPanel = {
    heightDp: useChartHeightDp(),
    series: [{ points }],
    ...createExtremeMarkers(units, extremes, timeZone),
    formatGridValue: (value) =>
      `${formatCompactNumber(value, 2)}${Number.isInteger(value) ? ` ${units.preferences.length}` : ''}`,
  };
  return (
    <Column gap="none">
      <CursorReadout
        label="Tide height"
        quantity={units.formatLength(heightM)}
        chip={next && heightM !== null ? describeTrend(heightM, next) : null}
        captions={cursorMs !== null && heightM === null ? [...captions, 'Outside your almanac entries'] : captions}
      />
      {points.some(({ value }) => value !== null) ? (
        <TimeChart
          label={`Tide curve for ${source.name}`}
          {...day.range}
          timeZone={timeZone}
          panels={[panel]}
          nightIntervals={nightIntervals}
          nowMs={day.nowMs}
          cursorMs={cursorMs}
          onCursorChange={cursor.setTimestamp}
        />
      ) : (
        <Banner
          title="No curve for this day"
          message="Add the high and low waters on both sides of the time you need."
        />
      )}
    </Column>
  );
}
