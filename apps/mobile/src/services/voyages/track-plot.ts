import { computeBounds, convertDegreesToRadians, EARTH_RADIUS_M, normalizeLongitudeDeg } from '@skipper/geo';
import simplify from 'simplify-js';
import type { TrackSegments } from './track-repository';

/** A track that spans less is drawn small, so that jitter on a mooring does not fill the plot. */
const MINIMUM_SPAN_M = 500;
const PATH_TOLERANCE = 0.4;

interface PlotPoint {
  readonly x: number;
  readonly y: number;
}

interface TrackPlot {
  /** SVG path data. */
  readonly path: string;
  readonly start: PlotPoint;
  readonly end: PlotPoint;
  readonly metersPerUnit: number;
}

/** SVG path data with one subpath per segment. points are the projections of segments.flat(). */
export function formatTrackPath(segments: TrackSegments, points: PlotPoint[]): string {
  let startIndex = 0;
  return segments
    .map(({ length }) => {
      const segmentPoints = simplify(points.slice(startIndex, (startIndex += length)), PATH_TOLERANCE);
      return `M${segmentPoints.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}h0`;
    })
    .join('');
}

/** Fits a track, north up, into a rectangle whose centre is the origin. Returns null for an empty track. */
export function computeTrackPlot(segments: TrackSegments, width: number, height: number): TrackPlot | null {
  const positions = segments.flat();
  if (positions.length === 0) return null;
  const { west, east, south, north } = computeBounds(positions);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const metersPerLatDeg = EARTH_RADIUS_M * convertDegreesToRadians(1);
  const metersPerLonDeg = metersPerLatDeg * Math.cos(convertDegreesToRadians(center.lat));
  const metersPerUnit = Math.max(
    ((east - west) * metersPerLonDeg) / width,
    Math.max((north - south) * metersPerLatDeg, MINIMUM_SPAN_M) / height,
  );
  const points = positions.map(({ lat, lon }) => ({
    x: (normalizeLongitudeDeg(lon - center.lon) * metersPerLonDeg) / metersPerUnit,
    y: ((center.lat - lat) * metersPerLatDeg) / metersPerUnit,
  }));
  return { path: formatTrackPath(segments, points), start: points[0]!, end: points.at(-1)!, metersPerUnit };
}
