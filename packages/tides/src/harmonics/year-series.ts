import { convertDegreesToRadians } from '@skipper/geo';
import metadata from '../data/metadata.generated.json';
import { computeArgument, computeNodalCorrections } from './astronomy';
import { unpackConstituents, type ConstituentDefinition } from './constituent-codec';

/** Plain JSON. It is valid only with the TIDE_DATA_VERSION that it came from. */
export interface HarmonicConstants {
  /** Mean sea level above chart datum in metres, or the mean flow in knots. */
  readonly meanValue: number;
  readonly packedConstituents: string;
}

/** amplitude × cos(phaseRad + speedRadPerMs × time since the start of the year) */
export interface CosineTerm {
  readonly amplitude: number;
  readonly phaseRad: number;
  readonly speedRadPerMs: number;
}

/** The harmonic sum of one station for one UTC year. */
export interface YearSeries {
  readonly startMs: number;
  readonly endMs: number;
  readonly meanValue: number;
  readonly terms: readonly CosineTerm[];
}

type UnitTermGetter = (definitionIndex: number) => CosineTerm;

const DEFINITIONS: readonly ConstituentDefinition[] = metadata.constituents;
const unitTermGettersByYear = new Map<number, UnitTermGetter>();
const lastSeriesByConstants = new WeakMap<HarmonicConstants, YearSeries>();

/** Follows NOAA's convention: V0 at the start of the year, f and u at its middle. */
function createUnitTermGetter(startMs: number, endMs: number): UnitTermGetter {
  const corrections = computeNodalCorrections((startMs + endMs) / 2);
  const unitTerms = DEFINITIONS.map((): CosineTerm | null => null);

  function computeUnitTerm({ coefficients, offsetDeg, nodalTerms }: ConstituentDefinition): CosineTerm {
    const { angleRad, speedRadPerMs } = computeArgument(coefficients, startMs);
    let amplitude = 1;
    let phaseRad = angleRad + convertDegreesToRadians(offsetDeg);
    for (const { group, count } of nodalTerms) {
      amplitude *= corrections[group]!.factor ** Math.abs(count);
      phaseRad += corrections[group]!.angleRad * count;
    }
    return { amplitude, phaseRad, speedRadPerMs };
  }

  return (definitionIndex) => (unitTerms[definitionIndex] ??= computeUnitTerm(DEFINITIONS[definitionIndex]!));
}

/** Returns the series of the UTC year that contains timestampMs. */
export function getYearSeries(constants: HarmonicConstants, timestampMs: number): YearSeries {
  const lastSeries = lastSeriesByConstants.get(constants);
  if (lastSeries && timestampMs >= lastSeries.startMs && timestampMs < lastSeries.endMs) return lastSeries;
  const year = new Date(Math.floor(timestampMs)).getUTCFullYear();
  if (!(year >= 1000 && year <= 9999)) {
    throw new RangeError(`timestampMs must be in the years 1000 to 9999, received ${timestampMs}`);
  }
  const startMs = Date.UTC(year, 0);
  const endMs = Date.UTC(year + 1, 0);
  const getUnitTerm = unitTermGettersByYear.get(year) ?? createUnitTermGetter(startMs, endMs);
  unitTermGettersByYear.set(year, getUnitTerm);
  const terms = unpackConstituents(constants.packedConstituents).map(({ definitionIndex, amplitude, phaseDeg }) => {
    const unitTerm = getUnitTerm(definitionIndex);
    return {
      amplitude: amplitude * unitTerm.amplitude,
      phaseRad: unitTerm.phaseRad - convertDegreesToRadians(phaseDeg),
      speedRadPerMs: unitTerm.speedRadPerMs,
    };
  });
  const series = { startMs, endMs, meanValue: constants.meanValue, terms };
  lastSeriesByConstants.set(constants, series);
  return series;
}

export function evaluateSeries({ startMs, meanValue, terms }: YearSeries, timestampMs: number): number {
  return terms.reduce(
    (sum, term) => sum + term.amplitude * Math.cos(term.phaseRad + term.speedRadPerMs * (timestampMs - startMs)),
    meanValue,
  );
}

/** Returns the series of the rate of change per millisecond. */
export function computeDerivativeSeries({ startMs, endMs, terms }: YearSeries): YearSeries {
  return {
    startMs,
    endMs,
    meanValue: 0,
    terms: terms.map(({ amplitude, phaseRad, speedRadPerMs }) => ({
      amplitude: amplitude * speedRadPerMs,
      phaseRad: phaseRad + Math.PI / 2,
      speedRadPerMs,
    })),
  };
}
