import { convertDegreesToRadians, DAY_MS } from '@skipper/geo';

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const JULIAN_CENTURY_MS = 36_525 * DAY_MS;

/** Schureman's T, s, h, p and p1 (here q), each as degrees at J2000 and degrees per Julian century. */
const FUNDAMENTAL_ANGLES = [
  [0, 360 * 36_525],
  [218.3164, 481267.8812],
  [280.4665, 36000.7698],
  [83.3532, 4069.0137],
  [282.9373, 1.7195],
] as const;

export interface NodalCorrection {
  /** Schureman's f. */
  readonly factor: number;
  /** Schureman's u. */
  readonly angleRad: number;
}

const computeCenturies = (timestampMs: number): number => (timestampMs - J2000_MS) / JULIAN_CENTURY_MS;

/** Evaluates the sum of FUNDAMENTAL_ANGLES weighted by coefficients, and its rate. */
export function computeArgument(
  coefficients: readonly number[],
  timestampMs: number,
): { angleRad: number; speedRadPerMs: number } {
  const centuries = computeCenturies(timestampMs);
  let angleDeg = 0;
  let speedDegPerCentury = 0;
  FUNDAMENTAL_ANGLES.forEach(([epochDeg, rateDeg], index) => {
    const coefficient = coefficients[index] ?? 0;
    angleDeg += coefficient * ((epochDeg + rateDeg * centuries) % 360);
    speedDegPerCentury += coefficient * rateDeg;
  });
  return {
    angleRad: convertDegreesToRadians(angleDeg),
    speedRadPerMs: convertDegreesToRadians(speedDegPerCentury) / JULIAN_CENTURY_MS,
  };
}

/** Returns f and u by nodal group. `nu` and `xi` are Schureman's ν and ξ, `inclination` his I and `perigee` his P. */
export function computeNodalCorrections(timestampMs: number): Readonly<Record<string, NodalCorrection>> {
  const { acos, atan2, cos, sin, sqrt, tan } = Math;
  const node = convertDegreesToRadians((125.0445 - 1934.1363 * computeCenturies(timestampMs)) % 360);
  const inclination = acos(0.9137 - 0.03569 * cos(node));
  const halfSum = atan2(1.01883 * sin(node / 2), cos(node / 2));
  const halfDifference = atan2(0.64412 * sin(node / 2), cos(node / 2));
  const nu = halfSum - halfDifference;
  const xi = node - halfSum - halfDifference;
  const perigee = computeArgument([0, 0, 0, 1], timestampMs).angleRad - xi;
  const sineSquared = sin(inclination) ** 2;
  const doubleSine = sin(2 * inclination);
  const tangentSquared = tan(inclination / 2) ** 2;
  const O1 = { factor: (sin(inclination) * cos(inclination / 2) ** 2) / 0.38, angleRad: 2 * xi - nu };
  const M2 = { factor: cos(inclination / 2) ** 4 / 0.9154, angleRad: 2 * xi - 2 * nu };
  return {
    O1,
    M2,
    MM: { factor: (2 / 3 - sineSquared) / 0.5021, angleRad: 0 },
    MF: { factor: sineSquared / 0.1578, angleRad: -2 * xi },
    J1: { factor: doubleSine / 0.7214, angleRad: -nu },
    OO1: { factor: (sin(inclination) * sin(inclination / 2) ** 2) / 0.0164, angleRad: -2 * xi - nu },
    M1: {
      factor: O1.factor * sqrt(2.31 + 1.435 * cos(2 * perigee)),
      angleRad: atan2(0.483 * sin(perigee), cos(perigee)) - perigee - nu,
    },
    K1: {
      factor: sqrt(0.8965 * doubleSine ** 2 + 0.6001 * doubleSine * cos(nu) + 0.1006),
      angleRad: -atan2(doubleSine * sin(nu), doubleSine * cos(nu) + 0.3347),
    },
    L2: {
      factor: M2.factor * sqrt(1 - 12 * tangentSquared * cos(2 * perigee) + 36 * tangentSquared ** 2),
      angleRad: M2.angleRad - atan2(sin(2 * perigee), 1 / (6 * tangentSquared) - cos(2 * perigee)),
    },
    K2: {
      factor: sqrt(19.0444 * sineSquared ** 2 + 2.7702 * sineSquared * cos(2 * nu) + 0.0981),
      angleRad: -atan2(sineSquared * sin(2 * nu), sineSquared * cos(2 * nu) + 0.0727),
    },
    KJ2: { factor: sineSquared / 0.1565, angleRad: -2 * nu },
    M3: { factor: M2.factor ** 1.5, angleRad: 1.5 * M2.angleRad },
  };
}
