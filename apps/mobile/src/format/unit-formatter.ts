import {
  formatBearingDigits,
  formatFeetAndInches,
  formatNumber,
  formatPosition,
  HPA_PER_PRESSURE_UNIT,
  KNOTS_PER_SPEED_UNIT,
  METERS_PER_LENGTH_UNIT,
  METERS_PER_NM,
  NM_PER_DISTANCE_UNIT,
  type Position,
} from '@skipper/geo';
import * as v from 'valibot';

export const UNKNOWN_VALUE = '—';
const MAXIMUM_SHORT_RANGE_M = 1000;
const SPOKEN_UNITS: Readonly<Record<string, string>> = {
  m: 'metres',
  ft: 'feet',
  nm: 'nautical miles',
  km: 'kilometres',
  mi: 'miles',
  kn: 'knots',
  'km/h': 'kilometres per hour',
  mph: 'miles per hour',
  'm/s': 'metres per second',
  hPa: 'hectopascals',
  inHg: 'inches of mercury',
  mmHg: 'millimetres of mercury',
  s: 'seconds',
  min: 'minutes',
  h: 'hours',
};

export const unitPreferencesSchema = v.object({
  length: v.optional(v.picklist(['m', 'ft']), 'm'),
  distance: v.optional(v.picklist(['nm', 'km', 'mi']), 'nm'),
  speed: v.optional(v.picklist(['kn', 'km/h', 'mph', 'm/s']), 'kn'),
  pressure: v.optional(v.picklist(['hPa', 'inHg', 'mmHg']), 'hPa'),
  position: v.optional(v.picklist(['ddm', 'dms', 'dd']), 'ddm'),
});

export type UnitPreferences = v.InferOutput<typeof unitPreferencesSchema>;
export const DEFAULT_UNIT_PREFERENCES: UnitPreferences = v.getDefaults(unitPreferencesSchema);

export interface FormattedQuantity {
  readonly value: string;
  readonly unit: string;
  /** Value and unit together, for running text. */
  readonly text: string;
  /** In full words, for screen readers. */
  readonly spokenText: string;
}

export interface Precision {
  readonly fractionDigits?: number;
  readonly rounding?: 'nearest' | 'down' | 'up';
}

type QuantityFormatter = (storedValue: number | null | undefined, precision?: Precision) => FormattedQuantity;

/** Converts stored units to the user's. An unknown value is formatted as UNKNOWN_VALUE. */
export interface UnitFormatter {
  readonly preferences: UnitPreferences;
  /** Metres to a depth, height or rode, with one decimal. */
  readonly formatLength: QuantityFormatter;
  /** Metres to a horizontal range: whole metres or feet nearby, the distance unit from 1 km. */
  readonly formatRange: QuantityFormatter;
  /** Nautical miles. */
  readonly formatDistance: QuantityFormatter;
  readonly formatSpeed: QuantityFormatter;
  readonly formatPressure: QuantityFormatter;
  /** A vessel's dimension: metres, or feet and inches. */
  formatDimension(lengthM: number): string;
  formatPosition(position: Position, extraDigits?: number): string;
}

export function createQuantity(value: string | null, unit = ''): FormattedQuantity {
  if (value === null) return { value: UNKNOWN_VALUE, unit: '', text: UNKNOWN_VALUE, spokenText: 'unknown' };
  return { value, unit, text: `${value} ${unit}`.trim(), spokenText: `${value} ${SPOKEN_UNITS[unit] ?? unit}`.trim() };
}

export function formatBearing(bearingDeg: number | null | undefined, reference: 'T' | 'M' = 'T'): FormattedQuantity {
  if (typeof bearingDeg !== 'number') return createQuantity(null);
  const digits = formatBearingDigits(bearingDeg);
  const spokenText = `${digits} degrees ${reference === 'T' ? 'true' : 'magnetic'}`;
  return { value: `${digits}°`, unit: reference, text: `${digits}°${reference}`, spokenText };
}

/** Formats value with at most maximumFractionDigits and no trailing zeros. */
export function formatCompactNumber(
  value: number,
  maximumFractionDigits: number,
  rounding?: Precision['rounding'],
): string {
  return formatNumber(value, maximumFractionDigits, rounding).replace(/\.0+$|(\.\d*?[1-9])0+$/, '$1');
}

function createQuantityFormatter(unit: string, storedUnitsPerUnit: number, defaultDigits: number): QuantityFormatter {
  return (storedValue, { fractionDigits = defaultDigits, rounding } = {}) =>
    typeof storedValue === 'number' && Number.isFinite(storedValue)
      ? createQuantity(formatNumber(storedValue / storedUnitsPerUnit, fractionDigits, rounding), unit)
      : createQuantity(null);
}

export function createUnitFormatter(preferences: UnitPreferences): UnitFormatter {
  const { length, distance, speed, pressure } = preferences;
  const formatLength = createQuantityFormatter(length, METERS_PER_LENGTH_UNIT[length], 1);
  const formatDistance = createQuantityFormatter(distance, NM_PER_DISTANCE_UNIT[distance], 1);
  return {
    preferences,
    formatLength,
    formatDistance,
    formatRange(rangeM, precision) {
      if (typeof rangeM !== 'number' || rangeM < MAXIMUM_SHORT_RANGE_M) {
        return formatLength(rangeM, { fractionDigits: 0, ...precision });
      }
      const distanceNm = rangeM / METERS_PER_NM;
      return formatDistance(distanceNm, { fractionDigits: distanceNm < 10 ? 2 : 1, ...precision });
    },
    formatSpeed: createQuantityFormatter(speed, KNOTS_PER_SPEED_UNIT[speed], 1),
    formatPressure: createQuantityFormatter(pressure, HPA_PER_PRESSURE_UNIT[pressure], pressure === 'inHg' ? 2 : 0),
    formatDimension: (lengthM) =>
      length === 'ft' ? formatFeetAndInches(lengthM) : `${formatNumber(lengthM, 2).replace(/0$/, '')} m`,
    formatPosition: (position, extraDigits) => formatPosition(position, preferences.position, extraDigits),
  };
}
