import type { Position, TimeRange } from '@skipper/geo';
import { findNightIntervals } from '@skipper/geo/astronomy';
import { useMemo } from 'react';

/** The times between sunset and sunrise, for shading a chart. */
export function useNightIntervals(position: Position | null, { startMs, endMs }: TimeRange): TimeRange[] {
  const { lat, lon } = position ?? {};
  return useMemo(
    () => (lat === undefined || lon === undefined ? [] : findNightIntervals({ lat, lon }, startMs, endMs)),
    [lat, lon, startMs, endMs],
  );
}
