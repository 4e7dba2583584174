import type { WeatherResponse } from '@skipper/api';
import {
  convertDegreesToRadians,
  convertRadiansToDegrees,
  KNOTS_PER_SPEED_UNIT,
  normalizeBearingDeg,
  roundNumber,
  type Position,
} from '@skipper/geo';
import {
  computeRowCount,
  computeValueIndex,
  FORECAST_FIELDS,
  locateGridPoint,
  MISSING_VALUE,
  STEP_HOURS,
  type ForecastField,
} from './forecast-format';

/** Where every corner of a position's cell is masked, sea points within this many cells supply the waves. */
const COASTAL_RADIUS_CELLS = 1.5;
const PASCALS_PER_HPA = 100;

type Transform = (value: number) => number;

interface WeightedPoint {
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

function computeVectorBearingDeg(east: number, north: number): number {
  return normalizeBearingDeg(Math.round(convertRadiansToDegrees(Math.atan2(east, north))));
}

const convertToKnots = (speed: number): number => roundNumber(speed * KNOTS_PER_SPEED_UNIT['m/s'], 1);
const convertNanToNull = (value: number): number | null => (Number.isNaN(value) ? null : value);

/** Interpolates in space, then to each of hours, which count from the run's start. readTile returns every step. */
export function interpolateForecast(
  { corners, nearbyPoints }: Neighborhood,
  hours: readonly number[],
  readTile: (tileIndex: number) => Int16Array,
): Omit<WeatherResponse['hourly'], 'time'> {
  /** Returns, for each step, the weighted mean of transform(value) over the points that are not masked; else NaN. */
  function computeStepMeans(points: readonly WeightedPoint[], fieldIndex: number, transform?: Transform): number[] {
    const { resolution } = FORECAST_FIELDS[fieldIndex]!;
    const tiles = points.map((point) => readTile(point.tileIndex));
    const lastStepIndex = Math.ceil(hours.at(-1)! / STEP_HOURS);
    const means: number[] = [];
    for (let stepIndex = 0; stepIndex <= lastStepIndex; stepIndex++) {
      let weightedSum = 0;
      let weightSum = 0;
      for (let index = 0; index < points.length; index++) {
        const { pointIndex, weight } = points[index]!;
        const integer = tiles[index]![computeValueIndex(stepIndex, fieldIndex, pointIndex)]!;
        if (integer === MISSING_VALUE) continue;
        weightedSum += weight * (transform ? transform(integer * resolution) : integer * resolution);
        weightSum += weight;
      }
      means.push(weightedSum / weightSum);
    }
    return means;
  }

  function interpolateSeries(parameter: ForecastField['parameter'], transform?: Transform): number[] {
    const fieldIndex = FORECAST_FIELDS.findIndex((field) => field.parameter === parameter);
    let means = computeStepMeans(corners, fieldIndex, transform);
    if (means.includes(NaN)) {
      const nearbyMeans = computeStepMeans(nearbyPoints, fieldIndex, transform);
      means = means.map((mean, stepIndex) => (Number.isNaN(mean) ? nearbyMeans[stepIndex]! : mean));
    }
    return hours.map((hour) => {
      const previousValue = means[Math.floor(hour / STEP_HOURS)]!;
      const nextValue = means[Math.ceil(hour / STEP_HOURS)]!;
      return previousValue + ((nextValue - previousValue) * (hour % STEP_HOURS)) / STEP_HOURS;
    });
  }

  const windU = interpolateSeries('windU');
  const windV = interpolateSeries('windV');
  const waveNorth = interpolateSeries('waveDirection', computeNorthComponent);
  return {
    wind_speed_10m: windU.map((east, index) => convertToKnots(Math.sqrt(east ** 2 + windV[index]! ** 2))),
    // U and V point downwind; the direction names where the wind comes from.
    wind_direction_10m: windU.map((east, index) => computeVectorBearingDeg(-east, -windV[index]!)),
    wind_gusts_10m: interpolateSeries('windGust').map(convertToKnots),
    pressure_msl: interpolateSeries('pressureMsl').map((pressure) => roundNumber(pressure / PASCALS_PER_HPA, 1)),
    wave_height: interpolateSeries('waveHeight').map((heightM) => convertNanToNull(roundNumber(heightM, 2))),
    wave_direction: interpolateSeries('waveDirection', computeEastComponent).map((east, index) =>
      convertNanToNull(computeVectorBearingDeg(east, waveNorth[index]!)),
    ),
    wave_period: interpolateSeries('wavePeriod').map((period) => convertNanToNull(roundNumber(period, 1))),
  };
}
