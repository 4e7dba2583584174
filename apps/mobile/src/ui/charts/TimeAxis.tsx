import {
  addDays,
  formatClockTime,
  formatWeekday,
  getDayRange,
  getIsoDate,
  HOUR_MS,
  type TimeRange,
} from '@skipper/geo';
import type { ReactNode } from 'react';
import { SvgLabel } from '../drawing/SvgLabel';
import type { ChartScales } from './chart-types';

const MINIMUM_TICK_SPACING_DP = 34;
const TICK_INTERVALS_H = [1, 2, 3, 6, 12];

/** Lists local hours that are multiples of intervalH, so a day with a clock change keeps round labels. */
function listTicks(range: TimeRange, intervalH: number, timeZone: string): { timestampMs: number; hour: string }[] {
  const ticks = [];
  const lastDate = getIsoDate(range.endMs, timeZone);
  for (let date = getIsoDate(range.startMs, timeZone); date <= lastDate; date = addDays(date, 1)) {
    const day = getDayRange(date, timeZone);
    for (let timestampMs = day.startMs; timestampMs < day.endMs; timestampMs += HOUR_MS) {
      const hour = formatClockTime(timestampMs, timeZone).slice(0, 2);
      if (Number(hour) % intervalH === 0) ticks.push({ timestampMs, hour });
    }
  }
  return ticks;
}

export function TimeAxis({ scales, y, timeZone }: { scales: ChartScales; y: number; timeZone: string }): ReactNode {
  const { startMs, leftDp, rightDp, scaleTime } = scales;
  const hourWidthDp = scaleTime(startMs + HOUR_MS) - leftDp;
  const intervalH = TICK_INTERVALS_H.find((hours) => hours * hourWidthDp >= MINIMUM_TICK_SPACING_DP) ?? 24;
  return listTicks(scales, intervalH, timeZone).map(({ timestampMs, hour }) => {
    const x = scaleTime(timestampMs);
    if (x < Math.max(leftDp, 15) || x > rightDp - 9) return null;
    return hour === '00' ? (
      <SvgLabel key={timestampMs} x={x} y={y} weight="bold" color="text" text={formatWeekday(timestampMs, timeZone)} />
    ) : (
      <SvgLabel key={timestampMs} x={x} y={y} text={hour} />
    );
  });
}
