import { computeAngleDifferenceDeg } from '@skipper/geo';
import { createGribForecast, readGribFile } from '@skipper/grib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeForecastFile } from '../../../../packages/grib/test/support/forecast-file';
import { computeViewerContent } from '../../src/features/grib-viewer/frame/map-frame';
import { formatBarb } from '../../src/features/grib-viewer/frame/vector-symbols';
import { createViewport, fitCamera } from '../../src/ui/map/viewport';

const GRID = { west: 170, east: 190, south: -25, north: -10, stepDeg: 1 };

async function computeFrame(computeWeather, { grid = GRID, bounds = GRID, layer = undefined } = {}) {
  const file = await readGribFile(encodeForecastFile({ grid, computeWeather, forecastHours: [0] }));
  const { area, layers, startTimeMs } = file.summary;
  const size = { widthDp: 390, heightDp: 440 };
  const viewport = createViewport(fitCamera({ bounds }, size), size);
  const request = { area, viewport, layer: layer ?? layers[0], timeMs: startTimeMs, showsIsobars: true };
  return (await computeViewerContent(createGribForecast(file), request, viewport.center, {})).frame;
}

const parseLines = (path) =>
  path
    .split('M')
    .slice(1)
    .map((line) => [...line.matchAll(/(\S+) (\S+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) })));
const listPositions = (frame, path) => parseLines(path).flat().map(frame.viewport.unprojectPoint);

test('every arrow points where the wind, the waves or the current goes', async () => {
  const layers = fc.constantFrom('wind', 'gust', 'waves', 'current');
  await fc.assert(
    fc.asyncProperty(layers, fc.integer({ min: 0, max: 359 }), async (layer, windToDeg) => {
      const [east, north] = [Math.sin, Math.cos].map((project) => project((windToDeg * Math.PI) / 180));
      const waves = { waveHeight: 5, waveDirection: windToDeg };
      const weather = { ...waves, windU: 15 * east, windV: 15 * north, windGust: 20, currentU: north, currentV: -east };
      const expectedDeg = windToDeg + ({ waves: 180, current: 90 }[layer] ?? 0);
      const frame = await computeFrame(() => weather, { layer });
      const shafts = parseLines(frame.symbolPath).filter((line) => line.length === 2);
      const errorsDeg = shafts.map(([tail, tip]) =>
        Math.abs(computeAngleDifferenceDeg((Math.atan2(tip.x - tail.x, tail.y - tip.y) * 180) / Math.PI, expectedDeg)),
      );
      expect(shafts.length).toBeGreaterThan(40);
      expect(Math.max(...errorsDeg)).toBeLessThan(1);
    }),
    { numRuns: 30 },
  );
});

test('a colour band starts at its lower bound and crosses the antimeridian', async () => {
  const frame = await computeFrame(({ lon }) => ({ waveHeight: (((lon + 360) % 360) - 170) / 4 }));
  const lons = listPositions(frame, frame.bandPaths[3]).map(({ lon }) => (lon + 360) % 360);
  expect([Math.min(...lons), Math.max(...lons)]).toEqual([expect.closeTo(178, 1), expect.closeTo(190, 1)]);
  expect(frame.bandPaths[6]).toBe('');
});

test('a global file fills a map that spans its seam, and a distant map is empty', async () => {
  const bounds = { west: -10, east: 10, south: 40, north: 55 };
  const grid = { west: 0, east: 355, south: -90, north: 90, stepDeg: 5 };
  const computeWeather = () => ({ windU: 5, windV: 5 });
  const rings = parseLines((await computeFrame(computeWeather, { grid, bounds })).bandPaths[0]);
  expect(rings).toEqual([
    expect.arrayContaining([
      { x: 0, y: 0 },
      { x: 390, y: 440 },
    ]),
  ]);
  expect(await computeFrame(computeWeather, { bounds })).toMatchObject({ bandPaths: [], symbolPath: '' });
});

test('isobars lie on their pressure and do not follow the edge of the data', async () => {
  const frame = await computeFrame(({ lat, lon }) => ({
    pressureMsl: lon > 174 && lon < 178 ? null : 102_550 + 100 * lat,
  }));
  const pressuresHpa = listPositions(frame, frame.isobars.path).map(({ lat }) => Number((1025.5 + lat).toFixed(1)));
  expect(new Set(pressuresHpa)).toEqual(new Set([1002, 1004, 1006, 1008, 1010, 1012, 1014]));
  expect(frame.isobars.labels.filter(({ symbol }) => symbol)).toEqual([]);
});

test('a low is labelled at its centre', async () => {
  const frame = await computeFrame(({ lat, lon }) => ({
    pressureMsl: 99_000 + 15 * ((lat + 17) ** 2 + (((lon + 360) % 360) - 178) ** 2),
  }));
  const centers = frame.isobars.labels.filter(({ symbol }) => symbol);
  expect(centers).toMatchObject([{ symbol: 'L', pressureHpa: expect.closeTo(990, 0) }]);
  expect(frame.viewport.unprojectPoint(centers[0])).toEqual({
    lat: expect.closeTo(-17, 0),
    lon: expect.closeTo(178, 0),
  });
});

test.each([
  { speedKn: 4, lat: 50, expected: [5] },
  { speedKn: 24, lat: 50, expected: [10, 10, 5] },
  { speedKn: 24, lat: -30, expected: [-10, -10, -5] },
  { speedKn: 61, lat: 50, expected: ['pennant', 10] },
])(
  'a northerly of $speedKn kn at lat=$lat has the eastward feather lengths $expected',
  ({ speedKn, lat, expected }) => {
    const [, ...feathers] = parseLines(formatBarb({ x: 0, y: 0 }, 0, speedKn, lat));
    expect(feathers.map((line) => (line.length === 3 ? 'pennant' : line[1].x))).toEqual(expected);
  },
);
