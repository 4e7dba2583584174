import type { Position } from '@skipper/geo';
import { createCorruptMessageError, createUnsupportedError, GribError } from '../errors';
import { GRIB_LIMITS } from '../limits';
import { wrapToPeriod, type Projection } from './projections';

const SCANNING = { westward: 0x80, northward: 0x40, columnMajor: 0x20, alternating: 0x10, staggered: 0x0e };
const GRID_RELATIVE_FLAG = 0x08;
/** A position this close to a grid line, in cells, is on it. Absorbs the rounding of coded coordinates. */
const SNAP_TOLERANCE = 0.002;

export interface GridLayout {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly firstPoint: Position;
  readonly componentFlags: number;
  readonly scanningMode: number;
}

/** The plane coordinate of index is origin + index * step; step can be negative. */
interface GridAxis {
  readonly count: number;
  readonly origin: number;
  readonly step: number;
  /** Number of cells around the globe; null when the axis is not periodic. */
  readonly period: number | null;
}

export interface GridGeometry {
  readonly projection: Projection;
  readonly columns: GridAxis;
  readonly rows: GridAxis;
  /** True when U and V are along the grid's x and y axes rather than east and north. */
  readonly isGridRelative: boolean;
  readonly isColumnMajor: boolean;
  readonly isAlternating: boolean;
}

function createAxis(count: number, origin: number, step: number, planePeriod: number | null): GridAxis {
  if (count < 1 || !Number.isFinite(origin) || !Number.isFinite(step) || step === 0) {
    throw createCorruptMessageError(`invalid grid axis: count=${count}, origin=${origin}, step=${step}`);
  }
  const period = planePeriod === null ? null : planePeriod / Math.abs(step);
  return { count, origin, step, period: period !== null && Math.abs(period - count) < 0.05 ? count : period };
}

function createGeometry(
  { columnCount, rowCount, componentFlags, scanningMode }: GridLayout,
  projection: Projection,
  [originX, originY]: readonly [number, number],
  [stepX, stepY]: readonly [number, number],
): GridGeometry {
  if (columnCount * rowCount > GRIB_LIMITS.maxGridPointCount) {
    const message = `a grid of ${columnCount} x ${rowCount} points exceeds ${GRIB_LIMITS.maxGridPointCount}`;
    throw new GribError('grid-too-large', message);
  }
  if (scanningMode & SCANNING.staggered) throw createUnsupportedError('grid', 'staggered');
  return {
    projection,
    columns: createAxis(columnCount, originX, stepX, projection.periodX),
    rows: createAxis(rowCount, originY, stepY, null),
    isGridRelative: (componentFlags & GRID_RELATIVE_FLAG) !== 0 && !projection.isSeparable,
    isColumnMajor: (scanningMode & SCANNING.columnMajor) !== 0,
    isAlternating: (scanningMode & SCANNING.alternating) !== 0,
  };
}

/** Derives the steps from the first and last point, because the coded increments are rounded. */
export function createAngularGeometry(layout: GridLayout, projection: Projection, lastPoint: Position): GridGeometry {
  const { columnCount, rowCount, firstPoint, scanningMode } = layout;
  if (Math.max(Math.abs(firstPoint.lat), Math.abs(lastPoint.lat)) > 90.01) {
    throw createCorruptMessageError(`grid latitudes ${firstPoint.lat} and ${lastPoint.lat} must be within ±90`);
  }
  const direction = scanningMode & SCANNING.westward ? -1 : 1;
  const spanDeg = wrapToPeriod(direction * (lastPoint.lon - firstPoint.lon), 360) || 360;
  const stepX = columnCount === 1 ? 1 : (direction * spanDeg) / (columnCount - 1);
  const stepY = rowCount === 1 ? 1 : (lastPoint.lat - firstPoint.lat) / (rowCount - 1);
  return createGeometry(layout, projection, [firstPoint.lon, firstPoint.lat], [stepX, stepY]);
}

export function createProjectedGeometry(
  layout: GridLayout,
  projection: Projection,
  [stepXM, stepYM]: readonly [number, number],
): GridGeometry {
  const { firstPoint, scanningMode } = layout;
  return createGeometry(layout, projection, projection.projectPosition(firstPoint.lat, firstPoint.lon), [
    Math.abs(stepXM) * (scanningMode & SCANNING.westward ? -1 : 1),
    Math.abs(stepYM) * (scanningMode & SCANNING.northward ? 1 : -1),
  ]);
}

/**
 * Returns the fractional index of a plane coordinate, or NaN outside the axis. On an axis that circles the globe,
 * an index above count - 1 lies between the last and the first point.
 */
export function computeAxisIndex({ count, origin, step, period }: GridAxis, coordinate: number): number {
  let index = (coordinate - origin) / step;
  if (period !== null) index = wrapToPeriod(index + SNAP_TOLERANCE, period) - SNAP_TOLERANCE;
  const nearestIndex = Math.round(index);
  if (Math.abs(index - nearestIndex) <= SNAP_TOLERANCE) index = nearestIndex;
  return index >= 0 && (index <= count - 1 || period === count) ? index % count : NaN;
}
