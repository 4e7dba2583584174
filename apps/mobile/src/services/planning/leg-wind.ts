import { computeBearingDeg, interpolateGreatCircle, type Position, type TimeRange } from '@skipper/geo';
import { greatest } from 'd3-array';
import type { WindOutlook, WindSample } from '../weather/wind-outlook';

const SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

export interface LegWind extends WindSample {
  readonly timeMs: number;
  /** The great-circle course at the sample. null on a leg of zero length. */
  readonly courseDeg: number | null;
  readonly isLegCovered: boolean;
}

/** Returns the strongest wind that the boat meets at the sampled points of a leg, or null when none is covered. */
export async function findLegWind(
  windOutlook: Pick<WindOutlook, 'sampleWinds'>,
  { from, to, startMs, endMs }: TimeRange & { from: Position; to: Position },
): Promise<LegWind | null> {
  const queries = SAMPLE_FRACTIONS.map((fraction) => ({
    position: interpolateGreatCircle(from, to, fraction),
    timeMs: startMs + fraction * (endMs - startMs),
    // The bearing is undefined at fraction 1.
    courseDeg: computeBearingDeg(interpolateGreatCircle(from, to, Math.min(fraction, 0.99)), to),
  }));
  const samples = await windOutlook.sampleWinds(queries);
  const winds = queries.flatMap(({ timeMs, courseDeg }, index) => {
    const sample = samples[index];
    return sample ? { ...sample, timeMs, courseDeg } : [];
  });
  const strongest = greatest(winds, ({ windSpeedKn }) => windSpeedKn);
  return strongest ? { ...strongest, isLegCovered: winds.length === queries.length } : null;
}
