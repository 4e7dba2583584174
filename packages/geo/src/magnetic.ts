// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- An import cannot load ambient declarations.
/// <reference path="./untyped-modules.d.ts" />
import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';
import { normalizeBearingDeg } from './angles';
import type { Position } from './types';

export const MAGNETIC_MODEL_NAME = `WMM${MODEL_EPOCH}`;
export const MAGNETIC_MODEL_EXPIRY_MS = Date.UTC(MODEL_VALID_UNTIL, 0, 1);

export function isMagneticModelExpired(timestampMs: number): boolean {
  return timestampMs >= MAGNETIC_MODEL_EXPIRY_MS;
}

/** East is positive. After MAGNETIC_MODEL_EXPIRY_MS the value is extrapolated. */
export function computeVariationDeg({ lat, lon }: Position, timestampMs: number, altitudeKm = 0): number {
  return magvar(lat, lon, altitudeKm, new Date(timestampMs));
}

export function convertTrueToMagneticDeg(trueBearingDeg: number, variationDeg: number): number {
  return normalizeBearingDeg(trueBearingDeg - variationDeg);
}

export function convertMagneticToTrueDeg(magneticBearingDeg: number, variationDeg: number): number {
  return normalizeBearingDeg(magneticBearingDeg + variationDeg);
}
