import { extent, range } from 'd3-array';
import type { Point } from '../../../ui/drawing/geometry';
import { formatLatticePath, computeContourRings, type ScreenLattice } from './screen-lattice';

const INTERVALS_HPA = [1, 2, 4, 8];
const MAXIMUM_LEVEL_COUNT = 12;
/** Keeps a level from equalling a sample, so that only a vertex on a data edge lies exactly on a lattice point. */
const LEVEL_OFFSET_HPA = 1e-6;
const LABEL_SPACING_DP = 90;
const LABEL_MARGIN_CELLS = 3;
const CENTER_RADIUS_CELLS = 5;
const MINIMUM_CENTER_DEPTH_HPA = 1;
const MINIMUM_LABELLED_POINT_COUNT = 10;

export interface PressureLabel extends Point {
  readonly pressureHpa: number;
  /** Present at the centre of a low or a high. */
  readonly symbol?: 'L' | 'H';
}

export interface Isobars {
  readonly path: string;
  readonly intervalHpa: number;
  readonly labels: readonly PressureLabel[];
}

/** Splits the contour's rings where they follow the edge of the lattice or of the data. */
function computeIsobarLines(lattice: ScreenLattice, values: number[], pressureHpa: number): Point[][] {
  const lines: Point[][] = [];
  for (const ring of computeContourRings(lattice, values, pressureHpa + LEVEL_OFFSET_HPA)) {
    let line: Point[] | null = null;
    for (const { column, row } of ring) {
      const isOutside = column < 0 || row < 0 || column > lattice.columnCount - 1 || row > lattice.rowCount - 1;
      if (isOutside || (column % 1 === 0 && row % 1 === 0)) line = null;
      else if (line) line.push(lattice.getPoint(column, row));
      else lines.push((line = [lattice.getPoint(column, row)]));
    }
  }
  return lines;
}

/** Whether the sample at index is a maximum (sign 1) or a minimum (sign -1) of a neighbourhood with no missing value. */
function isPressureCenter(values: readonly number[], index: number, columnCount: number, sign: number): boolean {
  let depthHpa = 0;
  for (let rowOffset = -CENTER_RADIUS_CELLS; rowOffset <= CENTER_RADIUS_CELLS; rowOffset++) {
    for (let columnOffset = -CENTER_RADIUS_CELLS; columnOffset <= CENTER_RADIUS_CELLS; columnOffset++) {
      const differenceHpa =
        sign * ((values[index] ?? NaN) - (values[index + rowOffset * columnCount + columnOffset] ?? NaN));
      if (!(differenceHpa >= 0)) return false;
      if (differenceHpa > depthHpa) depthHpa = differenceHpa;
    }
  }
  return depthHpa >= MINIMUM_CENTER_DEPTH_HPA;
}

function findPressureCenters(
  { columnCount, rowCount, getPoint }: ScreenLattice,
  values: readonly number[],
): PressureLabel[] {
  const centers: PressureLabel[] = [];
  for (let row = CENTER_RADIUS_CELLS; row < rowCount - CENTER_RADIUS_CELLS; row++) {
    for (let column = CENTER_RADIUS_CELLS; column < columnCount - CENTER_RADIUS_CELLS; column++) {
      const index = row * columnCount + column;
      const isLow = isPressureCenter(values, index, columnCount, -1);
      if (!isLow && !isPressureCenter(values, index, columnCount, 1)) continue;
      centers.push({ ...getPoint(column, row), pressureHpa: values[index] ?? NaN, symbol: isLow ? 'L' : 'H' });
    }
  }
  return centers.sort((left, right) => left.pressureHpa - right.pressureHpa);
}

export function computeIsobars(lattice: ScreenLattice, samples: Float32Array): Isobars {
  const values = Array.from(samples);
  const [lowestHpa = 0, highestHpa = 0] = extent(values);
  const intervalHpa =
    INTERVALS_HPA.find((interval) => (highestHpa - lowestHpa) / interval <= MAXIMUM_LEVEL_COUNT) ?? 16;
  const candidates = findPressureCenters(lattice, values);
  let path = '';
  for (const pressureHpa of range(Math.ceil(lowestHpa / intervalHpa) * intervalHpa, highestHpa, intervalHpa)) {
    for (const line of computeIsobarLines(lattice, values, pressureHpa)) {
      const middle = line[line.length >> 1];
      if (middle && line.length >= MINIMUM_LABELLED_POINT_COUNT) candidates.push({ ...middle, pressureHpa });
      path += formatLatticePath(line);
    }
  }
  const labels: PressureLabel[] = [];
  const topLeft = lattice.getPoint(LABEL_MARGIN_CELLS, LABEL_MARGIN_CELLS);
  const bottomRight = lattice.getPoint(
    lattice.columnCount - 1 - LABEL_MARGIN_CELLS,
    lattice.rowCount - 1 - LABEL_MARGIN_CELLS,
  );
  for (const label of candidates) {
    if (label.x < topLeft.x || label.y < topLeft.y || label.x > bottomRight.x || label.y > bottomRight.y) continue;
    if (labels.every(({ x, y }) => Math.hypot(label.x - x, label.y - y) >= LABEL_SPACING_DP)) labels.push(label);
  }
  return { path, intervalHpa, labels };
}
