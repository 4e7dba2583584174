import { MINUTE_MS } from '@skipper/geo';
import { createAlmanacSource, type Almanac } from '../src';

export const parseTimeMs = (clockTime: string, day = '09') => Date.parse(`2027-06-${day}T${clockTime}Z`);
export const formatTime = (timestampMs: number) => new Date(timestampMs).toISOString().slice(8, 16);
export const DAY = { startMs: parseTimeMs('00:00'), endMs: parseTimeMs('00:00', '10') };

export function createAlmanac(extremes, overrides = {}): Almanac & { id: string } {
  return {
    id: 'test',
    name: 'Test port',
    timeZone: 'UTC',
    tableTimeZone: 'UTC',
    secondaryPort: null,
    extremes,
    ...overrides,
  };
}

/** A cosine with a period of 745 min and high water at 11:02, from the evening before DAY to the morning after. */
export function createCosineSource(highM = 9.2, lowM = 1) {
  const extremes = [-3, -2, -1, 0, 1, 2, 3].map((index) => ({
    timestampMs: parseTimeMs('11:02') + index * 372.5 * MINUTE_MS,
    heightM: index % 2 === 0 ? highM : lowM,
    type: index % 2 === 0 ? 'high' : 'low',
  }));
  return createAlmanacSource(createAlmanac(extremes));
}
