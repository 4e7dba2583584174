// The stored form of a forecast run. A change to any of it needs a migration that converts or drops the stored runs.
import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

export const STEP_HOURS = 3;
/** The steps of one row of forecast_tiles, which are also the unit that an ingest holds in memory and resumes from. */
export const STEPS_PER_SEGMENT = 16;
export const MISSING_VALUE = -32_768;

/** In stored order. A value in SI units is stored as the 16-bit integer nearest to value / resolution. */
export const FORECAST_FIELDS = [
  { parameter: 'windU', file: 'atmosphere', indexName: 'UGRD:10 m above ground', resolution: 0.02, range: [-200, 200] },
  { parameter: 'windV', file: 'atmosphere', indexName: 'VGRD:10 m above ground', resolution: 0.02, range: [-200, 200] },
  { parameter: 'windGust', file: 'atmosphere', indexName: 'GUST:surface', resolution: 0.04, range: [-1, 250] },
  {
    parameter: 'pressureMsl',
    file: 'atmosphere',
    indexName: 'PRMSL:mean sea level',
    resolution: 5,
    range: [8e4, 12e4],
  },
  { parameter: 'waveHeight', file: 'wave', indexName: 'HTSGW:surface', resolution: 0.01, range: [0, 50] },
  { parameter: 'wavePeriod', file: 'wave', indexName: 'PERPW:surface', resolution: 0.05, range: [0, 60] },
  { parameter: 'waveDirection', file: 'wave', indexName: 'DIRPW:surface', resolution: 0.5, range: [0, 361] },
] as const;

export type ForecastField = (typeof FORECAST_FIELDS)[number];

/** A tile is a square of grid points. */
const TILE_SIZE = 4;
const POINTS_PER_TILE = TILE_SIZE * TILE_SIZE;
export const VALUES_PER_STEP = FORECAST_FIELDS.length * POINTS_PER_TILE;

/** A segment of a tile is 3,584 bytes. Buffers no larger than it needs make each zlib call cheaper. */
const WINDOW_BITS = 12;
const OUTPUT_CHUNK_SIZE = 3648;

/** The grid is global, with square cells. Row 0 is the North Pole, and column 0 is the prime meridian. */
export const computeRowCount = (columnCount: number): number => columnCount / 2 + 1;

const countTiles = (pointCount: number): number => Math.ceil(pointCount / TILE_SIZE);

export function computeTileCount(columnCount: number): number {
  return countTiles(columnCount) * countTiles(computeRowCount(columnCount));
}

export function locateGridPoint(
  columnCount: number,
  row: number,
  column: number,
): { tileIndex: number; pointIndex: number } {
  return {
    tileIndex: Math.floor(row / TILE_SIZE) * countTiles(columnCount) + Math.floor(column / TILE_SIZE),
    pointIndex: (row % TILE_SIZE) * TILE_SIZE + (column % TILE_SIZE),
  };
}

/** A tile's values are ordered by step, then field, then point. */
export function computeValueIndex(stepIndex: number, fieldIndex: number, pointIndex: number): number {
  return stepIndex * VALUES_PER_STEP + fieldIndex * POINTS_PER_TILE + pointIndex;
}

/** grids holds one global grid for each step and field, in that order. Points past an edge repeat the edge. */
export function extractTile(grids: readonly Int16Array[], columnCount: number, tileIndex: number): Int16Array {
  const firstRow = Math.floor(tileIndex / countTiles(columnCount)) * TILE_SIZE;
  const firstColumn = (tileIndex % countTiles(columnCount)) * TILE_SIZE;
  const values = new Int16Array(grids.length * POINTS_PER_TILE);
  for (let pointIndex = 0; pointIndex < POINTS_PER_TILE; pointIndex++) {
    const row = Math.min(firstRow + Math.floor(pointIndex / TILE_SIZE), computeRowCount(columnCount) - 1);
    const sourceIndex = row * columnCount + Math.min(firstColumn + (pointIndex % TILE_SIZE), columnCount - 1);
    for (let gridIndex = 0; gridIndex < grids.length; gridIndex++) {
      values[gridIndex * POINTS_PER_TILE + pointIndex] = grids[gridIndex]![sourceIndex]!;
    }
  }
  return values;
}

/** Predicts a value from its western or northern neighbor, and a tile's first point from the previous step. */
function predictValue(values: Int16Array, index: number): number {
  if (index % TILE_SIZE > 0) return values[index - 1]!;
  if (index % POINTS_PER_TILE > 0) return values[index - TILE_SIZE]!;
  return index >= VALUES_PER_STEP ? values[index - VALUES_PER_STEP]! : 0;
}

/** Deflates the zigzag-coded prediction errors: every low byte, then every high byte, most of which are 0. */
export function compressTile(values: Int16Array): Buffer {
  const bytes = Buffer.allocUnsafe(2 * values.length);
  for (let index = 0; index < values.length; index++) {
    const error = ((values[index]! - predictValue(values, index)) << 16) >> 16;
    const zigzagError = (error << 1) ^ (error >> 15);
    bytes[index] = zigzagError;
    bytes[values.length + index] = zigzagError >> 8;
  }
  return deflateRawSync(bytes, {
    strategy: constants.Z_RLE,
    windowBits: WINDOW_BITS,
    memLevel: 6,
    chunkSize: OUTPUT_CHUNK_SIZE,
  });
}

/** Returns the values of a tile's consecutive segments, each of which is one result of compressTile. */
export function decompressTile(segments: readonly Buffer[]): Int16Array {
  const segmentLength = STEPS_PER_SEGMENT * VALUES_PER_STEP;
  const tileValues = new Int16Array(segments.length * segmentLength);
  for (const [segmentIndex, segment] of segments.entries()) {
    const bytes = inflateRawSync(segment, { windowBits: WINDOW_BITS, chunkSize: OUTPUT_CHUNK_SIZE });
    const valueCount = bytes.length >> 1;
    const values = tileValues.subarray(segmentIndex * segmentLength);
    for (let index = 0; index < valueCount; index++) {
      const zigzagError = bytes[index]! | (bytes[valueCount + index]! << 8);
      values[index] = predictValue(values, index) + ((zigzagError >> 1) ^ ((zigzagError << 31) >> 31));
    }
  }
  return tileValues;
}
