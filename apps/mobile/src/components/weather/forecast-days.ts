import { DAY_MS, getDayRange, getIsoDate } from '@skipper/geo';
import { groups } from 'd3-array';
import type { Conditions } from '../../services/weather/conditions';

export interface ForecastDay {
  readonly isoDate: string;
  readonly startMs: number;
  readonly series: readonly Conditions[];
  /** series with the next midnight. A partial first or last day is extended to 24 h from its neighbour. */
  readonly chartSeries: readonly Conditions[];
}

export function groupByDay(series: readonly Conditions[], timeZone: string): ForecastDay[] {
  const [firstMs = 0, lastMs = 0] = [series[0]?.timeMs, series.at(-1)?.timeMs];
  return groups(series, ({ timeMs }) => getIsoDate(timeMs, timeZone)).map(([isoDate, daySeries]) => {
    const { startMs, endMs } = getDayRange(isoDate, timeZone);
    const [chartStartMs, chartEndMs] = [Math.min(startMs, lastMs - DAY_MS), Math.max(endMs, firstMs + DAY_MS)];
    const chartSeries = series.filter(({ timeMs }) => timeMs >= chartStartMs && timeMs <= chartEndMs);
    return { isoDate, startMs, series: daySeries, chartSeries };
  });
}
