import { clampNumber } from '@skipper/geo';
import { MAXIMUM_RADIUS_M, MINIMUM_RADIUS_M } from './drag-rule';

const BASE_ALLOWANCE_M = 13;
const ALLOWANCE_PER_ACCURACY = 1.5;
const MAXIMUM_COUNTED_ACCURACY_M = 10;

interface AnchoringGeometry {
  /** From the waterline to the seabed. */
  readonly depthM: number;
  readonly tideRiseM: number;
  readonly bowHeightM: number;
  readonly boatLengthM: number;
  readonly scopeRatio: number;
  readonly rodeM: number;
}

export function computeRodeM(input: Omit<AnchoringGeometry, 'rodeM' | 'boatLengthM'>): number {
  return input.scopeRatio * (input.depthM + input.tideRiseM + input.bowHeightM);
}

export function computeScopeRatio(input: Pick<AnchoringGeometry, 'rodeM' | 'depthM' | 'bowHeightM'>): number {
  return input.rodeM / (input.depthM + input.bowHeightM);
}

/** Returns the reach of the stern on a taut rode. A rode that does not reach the seabed adds nothing. */
export function computeSwingRadiusM(input: Omit<AnchoringGeometry, 'tideRiseM' | 'scopeRatio'>): number {
  const heightM = input.depthM + input.bowHeightM;
  return Math.sqrt(Math.max(0, input.rodeM ** 2 - heightM ** 2)) + input.boatLengthM;
}

/** Returns the alarm radius with no allowance for GPS error. */
export function computeBaseRadiusM(input: Pick<AnchoringGeometry, 'rodeM' | 'boatLengthM'>): number {
  return clampNumber(input.rodeM + input.boatLengthM, MINIMUM_RADIUS_M, MAXIMUM_RADIUS_M);
}

/** Returns the alarm radius with an allowance for GPS excursions and for the error in marking the anchor. */
export function computeSuggestedRadiusM(
  input: Pick<AnchoringGeometry, 'rodeM' | 'boatLengthM'> & { readonly accuracyM: number },
): number {
  const allowanceM = BASE_ALLOWANCE_M + ALLOWANCE_PER_ACCURACY * Math.min(input.accuracyM, MAXIMUM_COUNTED_ACCURACY_M);
  return Math.min(computeBaseRadiusM(input) + allowanceM, MAXIMUM_RADIUS_M);
}
