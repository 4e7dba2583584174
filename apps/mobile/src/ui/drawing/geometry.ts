import { convertDegreesToRadians } from '@skipper/geo';
import { line } from 'd3-shape';

/** In dp; y grows downward. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Returns the point radiusDp from the origin, bearingDeg clockwise from up. */
export function computePolarPoint(bearingDeg: number, radiusDp: number): Point {
  const angleRad = convertDegreesToRadians(bearingDeg);
  return { x: radiusDp * Math.sin(angleRad), y: -radiusDp * Math.cos(angleRad) };
}

const generateLine = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

export function formatPolyline(points: readonly Point[]): string {
  return generateLine(points) ?? '';
}

export function formatTransform({ x, y }: Point, rotationDeg = 0): string {
  return `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${rotationDeg.toFixed(1)})`;
}
