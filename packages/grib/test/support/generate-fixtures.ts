// Regenerates test/fixtures with ecCodes' tools and bzip2, as encoders that are independent of this package.
// Usage: npx tsx packages/grib/test/support/generate-fixtures.ts
import { execFileSync } from 'node:child_process';
import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeGrib2Message } from './encode-grib2';
import {
  computeImageValue,
  computePackingFixtureValue,
  computeWideRowValue,
  FIXTURE_DIRECTORY,
  PACKING_FIXTURE_GRID,
} from './fixtures';
import { encodeForecastFile } from './forecast-file';

const ECCODES_MISSING_VALUE = 9999;
const GRID_COLUMN_COUNT = 5;
const GRID_ROW_COUNT = 4;
const FIRST_LAT = 'latitudeOfFirstGridPointInDegrees';
const FIRST_LON = 'longitudeOfFirstGridPointInDegrees';
const STEPS = { DxInMetres: 200_000, DyInMetres: 200_000, jScansPositively: 1 };
const createLambertKeys = (lat: number, lon: number, firstLat: number, secondLat: number) => ({
  ...{ gridType: 'lambert', [FIRST_LAT]: lat, [FIRST_LON]: lon, ...STEPS },
  ...{ LoVInDegrees: (lon + 25) % 360, Latin1InDegrees: firstLat, Latin2InDegrees: secondLat },
});
const MERCATOR = {
  ...{ gridType: 'mercator', [FIRST_LAT]: -20, [FIRST_LON]: 176, LaDInDegrees: 20, jScansPositively: 1 },
  ...{ DiInMetres: 200_000, DjInMetres: 200_000 },
};
const ROTATED = {
  ...{ gridType: 'rotated_ll', [FIRST_LAT]: 3, [FIRST_LON]: 350, jScansPositively: 0 },
  ...{ latitudeOfLastGridPointInDegrees: 0, longitudeOfLastGridPointInDegrees: 354 },
  ...{ iDirectionIncrementInDegrees: 1, jDirectionIncrementInDegrees: 1 },
  ...{ latitudeOfSouthernPoleInDegrees: -40, longitudeOfSouthernPoleInDegrees: 10 },
};
const GRIDS = {
  'lambert-secant.grib1': createLambertKeys(45, 350, 35, 55),
  // On a sphere, ecCodes 2.28 misplaces even the first point of a southern Lambert grid.
  'lambert-south.grib2': { ...createLambertKeys(-42, 150, -30, -50), LaDInDegrees: -30, shapeOfTheEarth: 5 },
  'lambert-ellipsoid.grib2': { ...createLambertKeys(45, 350, 35, 55), LaDInDegrees: 35, shapeOfTheEarth: 5 },
  'polar-south.grib2': {
    ...{ gridType: 'polar_stereographic', [FIRST_LAT]: -62, [FIRST_LON]: 290, ...STEPS },
    ...{ orientationOfTheGridInDegrees: 330, LaDInDegrees: -60, projectionCentreFlag: 128 },
  },
  'mercator.grib1': MERCATOR,
  'mercator-ellipsoid.grib2': { ...MERCATOR, shapeOfTheEarth: 5 },
  'rotated.grib1': ROTATED,
  'rotated.grib2': ROTATED,
};
const PACKINGS = {
  'simple-11.grib1': { edition: 1, bitsPerValue: 11 },
  'simple-30.grib2': { bitsPerValue: 30 },
  'ccsds-8.grib2': { packingType: 'grid_ccsds', bitsPerValue: 8, ccsdsBlockSize: 8, ccsdsRsi: 100 },
  'ccsds-12.grib2': { packingType: 'grid_ccsds', bitsPerValue: 12 },
  'ccsds-28.grib2': { packingType: 'grid_ccsds', bitsPerValue: 28 },
  'png-8.grib2': { packingType: 'grid_png', bitsPerValue: 8 },
  'png-16.grib2': { packingType: 'grid_png', bitsPerValue: 16 },
  'png-24.grib2': { packingType: 'grid_png', bitsPerValue: 24 },
  'jpeg2000-8.grib2': { packingType: 'grid_jpeg', bitsPerValue: 8 },
  'jpeg2000-24.grib2': { packingType: 'grid_jpeg', bitsPerValue: 24 },
  'jpeg2000-16.grib2': { packingType: 'grid_jpeg', bitsPerValue: 16 },
};

function writeFixture(name: string, message: Buffer, keys: object, values: number[]): string {
  const filePath = path.join(FIXTURE_DIRECTORY, name);
  const rules = Object.entries(keys).map(([key, value]) => `set ${key} = ${JSON.stringify(value)};`);
  writeFileSync(filePath, message);
  execFileSync('grib_filter', ['-o', `${filePath}.new`, '-', filePath], {
    input: `${rules.join('\n')} set values = {${values.join(',')}}; write;`,
  });
  renameSync(`${filePath}.new`, filePath);
  return filePath;
}

function writePackingFixture(name: string, keys: object, grid: typeof PACKING_FIXTURE_GRID, computeValue): void {
  const values: number[] = [];
  const message = encodeGrib2Message({
    parameter: 'windU',
    packing: 'simple',
    grid,
    computeValue: (_position, pointIndex) => {
      values.push(computeValue(pointIndex) ?? ECCODES_MISSING_VALUE);
      return computeValue(pointIndex);
    },
  });
  writeFixture(name, message, { ...keys, decimalScaleFactor: 0 }, values);
}

for (const [name, keys] of Object.entries(PACKINGS)) {
  writePackingFixture(`packing-${name}`, keys, PACKING_FIXTURE_GRID, computePackingFixtureValue);
}
const jpeg2000Keys = PACKINGS['jpeg2000-8.grib2'];
const wideRowGrid = { west: 0, south: 0, east: 70, north: 60, stepDeg: 0.25 };
const imageGrid = { ...PACKING_FIXTURE_GRID, east: 134, north: 70 };
writePackingFixture('wide-row-jpeg2000.bin', jpeg2000Keys, wideRowGrid, computeWideRowValue);
writePackingFixture('image-jpeg2000.grib2', jpeg2000Keys, imageGrid, computeImageValue);

// Each point's value is its index, and U is grid-relative. positions.generated.json holds ecCodes' [lat, lon] of each point.
const gridMessage = encodeGrib2Message({
  parameter: 'windU',
  packing: 'simple',
  grid: { west: 1, south: 1, east: GRID_COLUMN_COUNT, north: GRID_ROW_COUNT, stepDeg: 1 },
  computeValue: (_position, pointIndex) => pointIndex,
});
const positionsByName = Object.entries(GRIDS).map(([name, keys]) => {
  const allKeys = { edition: Number(name.at(-1)), ...keys, Ni: GRID_COLUMN_COUNT, Nj: GRID_ROW_COUNT };
  const pointIndices = [...new Array(GRID_COLUMN_COUNT * GRID_ROW_COUNT).keys()];
  const filePath = writeFixture(
    `grid-${name}`,
    gridMessage,
    { ...allKeys, resolutionAndComponentFlags: allKeys.edition === 1 ? 0x88 : 0x38 },
    pointIndices,
  );
  const table = execFileSync('grib_get_data', ['-L', '%.6f %.6f', filePath], { encoding: 'utf8' });
  const rows = table.trim().split('\n').slice(1);
  return [`grid-${name}`, rows.map((row) => row.trim().split(/\s+/, 2).map(Number))];
});
writeFileSync(
  path.join(FIXTURE_DIRECTORY, 'positions.generated.json'),
  JSON.stringify(Object.fromEntries(positionsByName)),
);

// 100 steps of constant rows fill several 100 kB bzip2 blocks and compress to a few kilobytes.
const multiBlockFile = encodeForecastFile({
  packing: 'simple',
  grid: PACKING_FIXTURE_GRID,
  forecastHours: [...new Array(100).keys()],
  computeWeather: ({ lon }) => ({ windGust: lon / 2 }),
});
writeFileSync(
  path.join(FIXTURE_DIRECTORY, 'gust-100-steps.bz2'),
  execFileSync('bzip2', ['-1'], { input: multiBlockFile }),
);
