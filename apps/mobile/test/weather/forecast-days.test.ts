import { HOUR_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import { groupByDay } from '../../src/components/weather/forecast-days';

test('groupByDay keeps a 25-hour day whole and extends the partial days to 24 hours', () => {
  const startMs = Date.parse('2027-10-30T20:00:00Z');
  const series = Array.from({ length: 54 }, (_, hour) => ({ timeMs: startMs + hour * HOUR_MS }));
  expect(
    groupByDay(series, 'Europe/London').map((day) => [day.isoDate, day.series.length, day.chartSeries.length]),
  ).toEqual([
    ['2027-10-30', 3, 25],
    ['2027-10-31', 25, 26],
    ['2027-11-01', 24, 25],
    ['2027-11-02', 2, 25],
  ]);
});
