import type { Fix } from '@skipper/geo';

export type TrackPoint = Pick<Fix, 'lat' | 'lon' | 'accuracyM' | 'timestampMs'>;

const MICRODEGREES_PER_DEGREE = 1e6;
const VALUES_PER_POINT = 4;

/**
 * Encodes points as a JSON array of integers: seconds, microdegrees of latitude and longitude, and metres of accuracy,
 * each as the difference from the previous point. This is a stored format.
 */
export function encodeTrack(points: readonly TrackPoint[]): string {
  const values = points
    .flatMap(({ timestampMs, lat, lon, accuracyM }) => [
      timestampMs / 1000,
      lat * MICRODEGREES_PER_DEGREE,
      lon * MICRODEGREES_PER_DEGREE,
      accuracyM,
    ])
    .map(Math.round);
  return JSON.stringify(values.map((value, index) => value - (values[index - VALUES_PER_POINT] ?? 0)));
}

export function decodeTrack(text: string): TrackPoint[] {
  const deltas = JSON.parse(text) as number[];
  const points: TrackPoint[] = [];
  let [seconds, latMicrodegrees, lonMicrodegrees, accuracyM] = [0, 0, 0, 0];
  for (let index = 0; index < deltas.length; index += VALUES_PER_POINT) {
    points.push({
      timestampMs: (seconds += deltas[index] ?? 0) * 1000,
      lat: (latMicrodegrees += deltas[index + 1] ?? 0) / MICRODEGREES_PER_DEGREE,
      lon: (lonMicrodegrees += deltas[index + 2] ?? 0) / MICRODEGREES_PER_DEGREE,
      accuracyM: (accuracyM += deltas[index + 3] ?? 0),
    });
  }
  return points;
}
