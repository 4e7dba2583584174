import type { Position } from '@skipper/geo';
import { getValidRange, type GribParameter } from '../message/parameters';
import type { Lattice } from '../types';
import { computeAxisIndex, type GridGeometry } from './geometry';
import { RADIANS_PER_DEGREE } from './projections';

export interface GribGrid {
  readonly parameter: GribParameter;
  readonly geometry: GridGeometry;
  /** Indexed by row * geometry.columns.count + column, starting at the message's first point. NaN is missing. */
  readonly values: Float32Array;
}

/** Vectors are not extrapolated beyond half a cell, which would draw currents over land. */
const MIN_VECTOR_WEIGHT = 0.5;
const VECTOR_COMPONENTS: readonly GribParameter[] = ['windU', 'windV', 'currentU', 'currentV'];
const DIRECTIONS: readonly GribParameter[] = ['windDirection', 'waveDirection'];

/** Fills the fractional column and row of each position at latIndex. Calls must start at latIndex 0. */
function locateLatticeRow(
  { projection, columns, rows }: GridGeometry,
  { lats, lons }: Lattice,
  latIndex: number,
  columnIndices: Float64Array,
  rowIndices: Float64Array,
): void {
  const lat = lats[latIndex]!;
  if (projection.isSeparable && latIndex > 0) {
    rowIndices.fill(computeAxisIndex(rows, projection.projectPosition(lat, 0)[1]));
    return;
  }
  for (let lonIndex = 0; lonIndex < lons.length; lonIndex++) {
    const point = projection.projectPosition(lat, lons[lonIndex]!);
    columnIndices[lonIndex] = computeAxisIndex(columns, point[0]);
    rowIndices[lonIndex] = computeAxisIndex(rows, point[1]);
  }
}

/** Bilinear interpolation of transformValue(value), with the weights renormalised over the corners that are present. */
export function interpolateGrid(
  { parameter, geometry, values }: GribGrid,
  lattice: Lattice,
  transformValue?: (value: number) => number,
): Float32Array {
  const columnCount = geometry.columns.count;
  const lonCount = lattice.lons.length;
  const [minimum, maximum] = getValidRange(parameter);
  const minimumWeight = VECTOR_COMPONENTS.includes(parameter) ? MIN_VECTOR_WEIGHT : Number.MIN_VALUE;
  const columnIndices = new Float64Array(lonCount);
  const rowIndices = new Float64Array(lonCount);
  const samples = new Float32Array(lattice.lats.length * lonCount).fill(NaN);
  for (let latIndex = 0; latIndex < lattice.lats.length; latIndex++) {
    locateLatticeRow(geometry, lattice, latIndex, columnIndices, rowIndices);
    for (let lonIndex = 0; lonIndex < lonCount; lonIndex++) {
      const column = columnIndices[lonIndex]!;
      const row = rowIndices[lonIndex]!;
      if (!(column >= 0 && row >= 0)) continue;
      const firstColumn = column | 0;
      const secondColumn = firstColumn + 1 === columnCount ? 0 : firstColumn + 1;
      const firstRow = row | 0;
      const columnWeight = column - firstColumn;
      const rowWeight = row - firstRow;
      let weightedSum = 0;
      let weightSum = 0;
      for (let corner = 0; corner < 4; corner++) {
        const weight = (corner & 1 ? columnWeight : 1 - columnWeight) * (corner & 2 ? rowWeight : 1 - rowWeight);
        if (weight === 0) continue;
        const value = values[(firstRow + (corner >> 1)) * columnCount + (corner & 1 ? secondColumn : firstColumn)]!;
        if (!(value >= minimum && value <= maximum)) continue;
        weightedSum += weight * (transformValue ? transformValue(value) : value);
        weightSum += weight;
      }
      if (weightSum >= minimumWeight) samples[latIndex * lonCount + lonIndex] = weightedSum / weightSum;
    }
  }
  return samples;
}

/** Interpolates a grid of directions as the [east, north] components of unit vectors. */
export function interpolateDirectionGrid(grid: GribGrid, lattice: Lattice): [Float32Array, Float32Array] {
  return [
    interpolateGrid(grid, lattice, (directionDeg) => Math.sin(directionDeg * RADIANS_PER_DEGREE)),
    interpolateGrid(grid, lattice, (directionDeg) => Math.cos(directionDeg * RADIANS_PER_DEGREE)),
  ];
}

/** Returns each vector's bearing plus offsetDeg, in [0, 360). */
export function computeDirectionsDeg(east: Float32Array, north: Float32Array, offsetDeg = 0): Float32Array {
  return east.map(
    (eastValue, index) =>
      Math.fround(Math.atan2(eastValue, north[index]!) / RADIANS_PER_DEGREE + offsetDeg + 360) % 360,
  );
}

/** sampleGrid for every position of lattice, with NaN for null. */
export function resampleGrid(grid: GribGrid, lattice: Lattice): Float32Array {
  const samples = interpolateGrid(grid, lattice);
  if (!DIRECTIONS.includes(grid.parameter)) return samples;
  // Where the scalar and the vector mean agree modulo 360, the scalar one preserves a coded 360.
  return computeDirectionsDeg(...interpolateDirectionGrid(grid, lattice)).map((directionDeg, index) =>
    Math.abs(samples[index]! - 360 - directionDeg) < 0.001 ? samples[index]! : directionDeg,
  );
}

/**
 * Returns the interpolated value in SI units, or null outside the grid and where data is missing. Directions are
 * interpolated as vectors. U and V are returned as stored, which can be grid-relative; GribForecast rotates them.
 */
export function sampleGrid(grid: GribGrid, { lat, lon }: Position): number | null {
  const value = resampleGrid(grid, { lats: [lat], lons: [lon] })[0]!;
  return Number.isNaN(value) ? null : value;
}
