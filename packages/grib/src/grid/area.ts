import { clampNumber, normalizeLongitudeDeg, type Bounds } from '@skipper/geo';
import { computeAxisIndex, type GridGeometry } from './geometry';
import { wrapToPeriod } from './projections';

const SEGMENTS_PER_EDGE = 32;

const roundToMicrodegree = (angleDeg: number): number => Math.round(angleDeg * 1e6) / 1e6 + 0;

function createArea(west: number, widthDeg: number, south: number, north: number): Bounds {
  const normalizedWest = widthDeg >= 360 ? -180 : normalizeLongitudeDeg(roundToMicrodegree(west));
  return {
    west: roundToMicrodegree(normalizedWest),
    south: roundToMicrodegree(Math.max(south, -90)),
    east: roundToMicrodegree(normalizedWest + Math.min(widthDeg, 360)),
    north: roundToMicrodegree(Math.min(north, 90)),
  };
}

/** Returns the bounding box of the grid's perimeter, extended to a pole that the grid contains. */
export function computeGridArea({ projection, columns, rows }: GridGeometry): Bounds {
  const lats: number[] = [];
  const lons: number[] = [];
  // A trapezoid wave: 0 to 1 along one edge, 1 along the next, back to 0 along the third.
  const computeFraction = (edgePosition: number): number => clampNumber(Math.min(edgePosition, 3 - edgePosition), 0, 1);
  for (let index = 0; index <= 4 * SEGMENTS_PER_EDGE; index++) {
    const { lat, lon } = projection.unprojectPoint(
      columns.origin + columns.step * (columns.count - 1) * computeFraction(index / SEGMENTS_PER_EDGE),
      rows.origin + rows.step * (rows.count - 1) * computeFraction(index / SEGMENTS_PER_EDGE - 1),
    );
    const previousLon = lons[index - 1] ?? lon;
    lats.push(lat);
    lons.push(previousLon + normalizeLongitudeDeg(lon - previousLon));
  }
  const poleLats = (projection.isSeparable ? [] : [-90, 90]).filter((lat) => {
    const [x, y] = projection.projectPosition(lat, 0);
    return computeAxisIndex(columns, x) >= 0 && computeAxisIndex(rows, y) >= 0;
  });
  const west = Math.min(...lons);
  const widthDeg = poleLats.length > 0 || columns.period === columns.count ? 360 : Math.max(...lons) - west;
  return createArea(west, widthDeg, Math.min(...lats, ...poleLats), Math.max(...lats, ...poleLats));
}

/** Returns the narrowest area that contains both arguments. */
export function mergeAreas(first: Bounds, second: Bounds): Bounds {
  const computeWidthDeg = (start: Bounds, other: Bounds): number =>
    Math.max(start.east - start.west, wrapToPeriod(other.west - start.west, 360) + other.east - other.west);
  const widthFromFirstDeg = computeWidthDeg(first, second);
  const widthFromSecondDeg = computeWidthDeg(second, first);
  return createArea(
    widthFromFirstDeg <= widthFromSecondDeg ? first.west : second.west,
    Math.min(widthFromFirstDeg, widthFromSecondDeg),
    Math.min(first.south, second.south),
    Math.max(first.north, second.north),
  );
}
