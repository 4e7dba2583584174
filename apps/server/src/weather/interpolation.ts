import { formatForecastTime, type WeatherResponse } from '@skipper/api';
import {
  convertDegreesToRadians,
  convertRadiansToDegrees,
  HOUR_MS,
  KNOTS_PER_SPEED_UNIT,
  normalizeBearingDeg,
  roundNumber,
  type Position,
} from '@skipper/geo';
import {
  computeRowCount,
  FORECAST_FIELDS,
  locateGridPoint,
  MISSING_VALUE,
  STEP_HOURS,
  type ForecastField,
} from './forecast-format';

/** Where every corner of a position's cell is masked, sea points within this many cells supply the waves. */
const COASTAL_RADIUS_CELLS = 1.5;
const PASCALS_PER_HPA = 100;

export interface WeightedPoint {
  readonly tileIndex: number;
  readonly pointIndex: number;
  readonly weight: number;
}

interface Neighborhood {
  /** The corners of the position's cell that have a bilinear weight above 0. */
  readonly corners: WeightedPoint[];
  /** The points within COASTAL_RADIUS_CELLS, corners included, weighted by inverse squared distance. */
  readonly nearbyPoints: WeightedPoint[];
}

/** Returns the stored integer of one point at one step. */
type ReadValue = (point: WeightedPoint, stepIndex: number, fieldIndex: number) => number;

/** One step at one position, in SI units. NaN is missing. */
type StepSample = Record<
  'windU' | 'windV' | 'windGust' | 'pressureMsl' | 'waveHeight' | 'wavePeriod' | 'waveEast' | 'waveNorth',
  number
>;

export function findNeighborhood(columnCount: number, { lat, lon }: Position): Neighborhood {
  const exactRow = ((90 - lat) * columnCount) / 360;
  const exactColumn = (lon * columnCount) / 360;
  const neighborhood: Neighborhood = { corners: [], nearbyPoints: [] };
  const lastRow = Math.min(exactRow + COASTAL_RADIUS_CELLS, computeRowCount(columnCount) - 1);
  const firstColumn = Math.ceil(exactColumn - COASTAL_RADIUS_CELLS);
  for (let row = Math.max(0, Math.ceil(exactRow - COASTAL_RADIUS_CELLS)); row <= lastRow; row++) {
    for (let column = firstColumn; column <= exactColumn + COASTAL_RADIUS_CELLS; column++) {
      const rowDistance = Math.abs(row - exactRow);
      const columnDistance = Math.abs(column - exactColumn);
      const squaredDistance = rowDistance ** 2 + columnDistance ** 2;
      if (squaredDistance > COASTAL_RADIUS_CELLS ** 2) continue;
      const { tileIndex, pointIndex } = locateGridPoint(columnCount, row, (column + columnCount) % columnCount);
      neighborhood.nearbyPoints.push({ tileIndex, pointIndex, weight: 1 / squaredDistance });
      if (rowDistance < 1 && columnDistance < 1) {
        neighborhood.corners.push({ tileIndex, pointIndex, weight: (1 - rowDistance) * (1 - columnDistance) });
      }
    }
  }
  return neighborhood;
}

const computeEastComponent = (directionDeg: number): number => Math.sin(convertDegreesToRadians(directionDeg));
const computeNorthComponent = (directionDeg: number): number => Math.cos(convertDegreesToRadians(directionDeg));

export function sampleStep(
  { corners, nearbyPoints }: Neighborhood,
  stepIndex: number,
  readValue: ReadValue,
): StepSample {
  /** Returns the weighted mean of transform(value) over the points that are not masked. */
  function computeMean(
    points: readonly WeightedPoint[],
    parameter: ForecastField['parameter'],
    transform?: (value: number) => number,
  ): number {
    const fieldIndex = FORECAST_FIELDS.findIndex((field) => field.parameter === parameter);
    let weightedSum = 0;
    let weightSum = 0;
    for (const point of points) {
      const integer = readValue(point, stepIndex, fieldIndex);
      if (integer === MISSING_VALUE) continue;
      const value = integer * FORECAST_FIELDS[fieldIndex]!.resolution;
      weightedSum += point.weight * (transform ? transform(value) : value);
      weightSum += point.weight;
    }
    return weightedSum / weightSum;
  }

  const wavePoints = Number.isNaN(computeMean(corners, 'waveHeight')) ? nearbyPoints : corners;
  return {
    windU: computeMean(corners, 'windU'),
    windV: computeMean(corners, 'windV'),
    windGust: computeMean(corners, 'windGust'),
    pressureMsl: computeMean(corners, 'pressureMsl'),
    waveHeight: computeMean(wavePoints, 'waveHeight'),
    wavePeriod: computeMean(wavePoints, 'wavePeriod'),
    waveEast: computeMean(wavePoints, 'waveDirection', computeEastComponent),
    waveNorth: computeMean(wavePoints, 'waveDirection', computeNorthComponent),
  };
}

function computeVectorBearingDeg(east: number, north: number): number {
  return normalizeBearingDeg(Math.round(convertRadiansToDegrees(Math.atan2(east, north))));
}

const convertNanToNull = (value: number): number | null => (Number.isNaN(value) ? null : value);

/** Interpolates samples, which are indexed by step, to each of hours, which count from runTimeMs. */
export function interpolateHours(
  samples: readonly StepSample[],
  runTimeMs: number,
  hours: readonly number[],
): WeatherResponse['hourly'] {
  function interpolateSeries(name: keyof StepSample): number[] {
    const stepValues = samples.map((sample) => sample[name]);
    return hours.map((hour) => {
      const previousValue = stepValues[Math.floor(hour / STEP_HOURS)]!;
      const nextValue = stepValues[Math.ceil(hour / STEP_HOURS)]!;
      return previousValue + ((nextValue - previousValue) * (hour % STEP_HOURS)) / STEP_HOURS;
    });
  }

  const convertToKnots = (speed: number): number => roundNumber(speed * KNOTS_PER_SPEED_UNIT['m/s'], 1);
  const windU = interpolateSeries('windU');
  const windV = interpolateSeries('windV');
  const waveNorth = interpolateSeries('waveNorth');
  return {
    time: hours.map((hour) => formatForecastTime(runTimeMs + hour * HOUR_MS)),
    wind_speed_10m: windU.map((east, index) => convertToKnots(Math.hypot(east, windV[index]!))),
    // U and V point downwind; the direction names where the wind comes from.
    wind_direction_10m: windU.map((east, index) => computeVectorBearingDeg(-east, -windV[index]!)),
    wind_gusts_10m: interpolateSeries('windGust').map(convertToKnots),
    pressure_msl: interpolateSeries('pressureMsl').map((pressure) => roundNumber(pressure / PASCALS_PER_HPA, 1)),
    wave_height: interpolateSeries('waveHeight').map((heightM) => convertNanToNull(roundNumber(heightM, 2))),
    wave_direction: interpolateSeries('waveEast').map((east, index) =>
      convertNanToNull(computeVectorBearingDeg(east, waveNorth[index]!)),
    ),
    wave_period: interpolateSeries('wavePeriod').map((period) => convertNanToNull(roundNumber(period, 1))),
  };
}
