const RADIANS_PER_DEGREE = Math.PI / 180;

export function convertDegreesToRadians(angleDeg: number): number {
  return angleDeg * RADIANS_PER_DEGREE;
}

export function convertRadiansToDegrees(angleRad: number): number {
  return angleRad / RADIANS_PER_DEGREE;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearingDeg(bearingDeg: number): number {
  return bearingDeg > 0 && bearingDeg < 360 ? bearingDeg : ((bearingDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). A value in that range is returned without rounding error. */
export function normalizeLongitudeDeg(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : normalizeBearingDeg(lon + 180) - 180;
}

/** Returns the shorter rotation from fromDeg to toDeg in [-180, 180); clockwise is positive. */
export function computeAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeLongitudeDeg(toDeg - fromDeg);
}
