import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures');
export const PACKING_FIXTURE_GRID = { west: 0, south: 0, east: 63, north: 39, stepDeg: 1 };

/** Bands of constant, nearly constant, smooth and noisy values select every CCSDS coding option. */
export function computePackingFixtureValue(pointIndex: number): number | null {
  if (pointIndex % 97 === 5) return null;
  const noise = (Math.imul(pointIndex * pointIndex, 2654435761) >>> 24) / 8;
  return [0, pointIndex % 13 === 0 ? 0.125 : 0, (pointIndex % 256) / 8, noise, 31.875][pointIndex >> 9];
}

export const computeWideRowValue = (pointIndex: number) => (pointIndex % 1000 === 3 ? null : pointIndex >> 10);

export const computeImageValue = (pointIndex: number) => ((pointIndex % 135) * Math.floor(pointIndex / 135)) >> 7;

export const readFixture = (name: string): Buffer => readFileSync(path.join(FIXTURE_DIRECTORY, name));

export const listFixtures = (pattern: RegExp): string[] =>
  readdirSync(FIXTURE_DIRECTORY).filter((name) => pattern.test(name));
