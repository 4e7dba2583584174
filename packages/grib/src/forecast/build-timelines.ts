import type { GridGeometry } from '../grid/geometry';
import { interpolateDirectionGrid, interpolateGrid, type GribGrid } from '../grid/sample-grid';
import type { GribField } from '../message/field';
import type { GribParameter } from '../message/parameters';
import type { Lattice } from '../types';
import { buildRainTimeline } from './rain-timeline';
import type { Components, Timeline } from './timeline';

export type TimelineName =
  | 'wind'
  | 'current'
  | 'rain'
  | 'windGust'
  | 'pressureMsl'
  | 'waveHeight'
  | 'wavePeriod'
  | 'waveDirection'
  | 'swellHeight'
  | 'windWaveHeight';

/** NDFD codes its only wave height as that of wind waves. */
const NDFD_CENTRE = 8;

type PairSampler = (first: GribGrid, second: GribGrid, lattice: Lattice) => Components;

function rotateToEarth({ projection }: GridGeometry, { lats, lons }: Lattice, u: Float32Array, v: Float32Array): void {
  for (let index = 0; index < u.length; index++) {
    const gridU = u[index]!;
    const gridV = v[index]!;
    const lat = lats[Math.floor(index / lons.length)]!;
    const bearingRad = projection.computeGridNorthRad(lat, lons[index % lons.length]!);
    u[index] = gridU * Math.cos(bearingRad) + gridV * Math.sin(bearingRad);
    v[index] = gridV * Math.cos(bearingRad) - gridU * Math.sin(bearingRad);
  }
}

const sampleVectorComponents: PairSampler = (uGrid, vGrid, lattice) => {
  const u = interpolateGrid(uGrid, lattice);
  const v = interpolateGrid(vGrid, lattice);
  if (uGrid.geometry.isGridRelative) rotateToEarth(uGrid.geometry, lattice, u, v);
  return [u, v];
};

/** The direction is where the wind comes from, so the vector points the opposite way. */
const sampleSpeedAndDirection: PairSampler = (speedGrid, directionGrid, lattice) => {
  const [east, north] = interpolateDirectionGrid(directionGrid, lattice);
  const factors = interpolateGrid(speedGrid, lattice).map(
    (speed, index) => -speed / Math.hypot(east[index]!, north[index]!),
  );
  return [east, north].map((component) => component.map((value, index) => value * factors[index]!));
};

/** Wave energies add, and energy is proportional to the square of the height. */
const sampleCombinedHeight: PairSampler = (windWaveGrid, swellGrid, lattice) => {
  const swellHeights = interpolateGrid(swellGrid, lattice);
  return [interpolateGrid(windWaveGrid, lattice).map((height, index) => Math.hypot(height, swellHeights[index]!))];
};

const selectLongerTimeline = (preferred: Timeline, alternative: Timeline): Timeline =>
  alternative.length > preferred.length ? alternative : preferred;

/** ICON and IFS give the gust as a maximum since the previous step, and fill it with zeros at the run's start. */
function isPlaceholderGust(field: GribField): boolean {
  const { parameter, referenceTimeMs, validTimeMs, intervalStartMs, packedData } = field;
  if (parameter !== 'windGust' || validTimeMs !== referenceTimeMs) return false;
  return intervalStartMs === validTimeMs || (packedData.bitsPerValue === 0 && packedData.scaling.offset === 0);
}

/** fields must be ordered by validTimeMs. A timeline is empty when the file lacks its parameters. */
export function buildTimelines(fields: readonly GribField[]): Record<TimelineName, Timeline> {
  const getFields = (parameter: GribParameter): GribField[] =>
    fields.filter((field) => field.parameter === parameter && !isPlaceholderGust(field));

  function buildSingleTimeline(parameter: GribParameter): Timeline {
    return getFields(parameter).map((field) => ({
      timeMs: field.validTimeMs,
      sampleComponents: async ({ lattice, loadGrid }) => {
        const grid = await loadGrid(field);
        if (parameter === 'waveDirection') return interpolateDirectionGrid(grid, lattice);
        return [interpolateGrid(grid, lattice)];
      },
    }));
  }

  /** Has a step only at the times that both parameters have. */
  function buildPairTimeline(first: GribParameter, second: GribParameter, samplePair: PairSampler): Timeline {
    const secondFieldsByTime = new Map(getFields(second).map((field) => [field.validTimeMs, field]));
    return getFields(first).flatMap((firstField) => {
      const secondField = secondFieldsByTime.get(firstField.validTimeMs);
      if (!secondField) return [];
      return {
        timeMs: firstField.validTimeMs,
        sampleComponents: async ({ lattice, loadGrid }) =>
          samplePair(await loadGrid(firstField), await loadGrid(secondField), lattice),
      };
    });
  }

  return {
    wind: selectLongerTimeline(
      buildPairTimeline('windU', 'windV', sampleVectorComponents),
      buildPairTimeline('windSpeed', 'windDirection', sampleSpeedAndDirection),
    ),
    current: buildPairTimeline('currentU', 'currentV', sampleVectorComponents),
    rain: selectLongerTimeline(
      buildRainTimeline(getFields('precipitation')),
      buildRainTimeline(getFields('precipitationRate')),
    ),
    waveHeight: selectLongerTimeline(
      buildSingleTimeline('waveHeight'),
      getFields('windWaveHeight')[0]?.centre === NDFD_CENTRE
        ? buildSingleTimeline('windWaveHeight')
        : buildPairTimeline('windWaveHeight', 'swellHeight', sampleCombinedHeight),
    ),
    windGust: buildSingleTimeline('windGust'),
    pressureMsl: buildSingleTimeline('pressureMsl'),
    wavePeriod: buildSingleTimeline('wavePeriod'),
    waveDirection: buildSingleTimeline('waveDirection'),
    swellHeight: buildSingleTimeline('swellHeight'),
    windWaveHeight: buildSingleTimeline('windWaveHeight'),
  };
}
