import { HOUR_MS } from '@skipper/geo';
import { createCorruptMessageError, GribError } from '../errors';
import { readUnsigned } from './octets';

const COMMON_UNITS_MS = { 0: 60_000, 1: HOUR_MS, 2: 24 * HOUR_MS, 10: 3 * HOUR_MS, 11: 6 * HOUR_MS, 12: 12 * HOUR_MS };
const UNITS_MS_BY_EDITION: Record<1 | 2, Partial<Record<number, number>>> = {
  1: { ...COMMON_UNITS_MS, 13: HOUR_MS / 4, 14: HOUR_MS / 2, 254: 1000 },
  2: { ...COMMON_UNITS_MS, 13: 1000 },
};
const MAX_DURATION_MS = 400 * 24 * HOUR_MS;

export function computeDurationMs(edition: 1 | 2, unit: number, unitCount: number): number {
  if (unitCount === 0) return 0;
  const unitMs = UNITS_MS_BY_EDITION[edition][unit];
  if (!unitMs) throw new GribError('unsupported-time-unit', `unsupported GRIB ${edition} time unit=${unit}`);
  const durationMs = unitMs * unitCount;
  if (Math.abs(durationMs) > MAX_DURATION_MS) {
    throw createCorruptMessageError(`forecast durationMs=${durationMs} exceeds ${MAX_DURATION_MS}`);
  }
  return durationMs;
}

/** Reads the consecutive month, day, hour and minute octets that start at monthOctet. */
export function readTimestampMs(section: Uint8Array, year: number, monthOctet: number): number {
  const month = readUnsigned(section, monthOctet);
  const day = readUnsigned(section, monthOctet + 1);
  const hour = readUnsigned(section, monthOctet + 2);
  const minute = readUnsigned(section, monthOctet + 3);
  if (year < 1800 || year > 2200 || month < 1 || month > 12 || day < 1 || day > 31 || hour > 24 || minute > 59) {
    throw createCorruptMessageError(`invalid reference time ${year}-${month}-${day} ${hour}:${minute}`);
  }
  return Date.UTC(year, month - 1, day, hour, minute);
}
