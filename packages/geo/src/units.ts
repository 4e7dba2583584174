export type LengthUnit = 'm' | 'ft';
export type DistanceUnit = 'nm' | 'km' | 'mi';
export type SpeedUnit = 'kn' | 'km/h' | 'mph' | 'm/s';
export type PressureUnit = 'hPa' | 'inHg' | 'mmHg';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const METERS_PER_NM = 1852;
export const METERS_PER_INCH = 0.0254;

export const METERS_PER_LENGTH_UNIT: Readonly<Record<LengthUnit, number>> = { m: 1, ft: 0.3048 };

export const NM_PER_DISTANCE_UNIT: Readonly<Record<DistanceUnit, number>> = {
  nm: 1,
  km: 1000 / METERS_PER_NM,
  mi: 1609.344 / METERS_PER_NM,
};

export const KNOTS_PER_SPEED_UNIT: Readonly<Record<SpeedUnit, number>> = {
  kn: 1,
  'km/h': NM_PER_DISTANCE_UNIT.km,
  mph: NM_PER_DISTANCE_UNIT.mi,
  'm/s': 3600 / METERS_PER_NM,
};

export const HPA_PER_PRESSURE_UNIT: Readonly<Record<PressureUnit, number>> = {
  hPa: 1,
  inHg: 33.86389,
  mmHg: 1.333224,
};
