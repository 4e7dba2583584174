import type { LocalOffset } from '@skipper/geo';

const RADIUS_SIGMA_M = 4;
/** A rode can be slack but not longer, so a position beyond the circle says more than one inside it. */
const OUTSIDE_VARIANCE_M2 = 75;
const INSIDE_VARIANCE_M2 = 300;
/** A position this far inside the circle, beyond two standard deviations, is on a slack rode and is ignored. */
const SLACK_M = 8;

type Vector = readonly [number, number, number];

export interface SwingEstimator {
  /** Returns how far offset lies outside the estimated swing circle, and the standard deviation of the circle there. */
  computeResidual(offset: LocalOffset): { residualM: number; sigmaM: number };
  addSample(offset: LocalOffset): void;
}

const computeDotProduct = (left: Vector, right: Vector): number =>
  left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
const createTriple = <Item>(createItem: (index: 0 | 1 | 2) => Item): [Item, Item, Item] => [
  createItem(0),
  createItem(1),
  createItem(2),
];

/** A Kalman filter whose state is the swing radius and the east and north error of the marked anchor, in metres. */
export function createSwingEstimator(priorRadiusM: number, markSigmaM: number): SwingEstimator {
  let state: Vector = [priorRadiusM, 0, 0];
  let covariance: readonly [Vector, Vector, Vector] = [
    [RADIUS_SIGMA_M ** 2, 0, 0],
    [0, markSigmaM ** 2, 0],
    [0, 0, markSigmaM ** 2],
  ];

  function computeResidual({ eastM, northM }: LocalOffset): {
    residualM: number;
    sigmaM: number;
    crossCovariance: Vector;
  } {
    const distanceM = Math.hypot(eastM, northM) || 1;
    const observation: Vector = [1, eastM / distanceM, northM / distanceM];
    const crossCovariance = createTriple((row) => computeDotProduct(covariance[row], observation));
    return {
      crossCovariance,
      residualM: distanceM - computeDotProduct(state, observation),
      sigmaM: Math.sqrt(computeDotProduct(crossCovariance, observation)),
    };
  }

  return {
    computeResidual,
    addSample(offset) {
      const { residualM, sigmaM, crossCovariance } = computeResidual(offset);
      if (residualM < -(SLACK_M + 2 * sigmaM)) return;
      const variance = sigmaM ** 2 + (residualM > 0 ? OUTSIDE_VARIANCE_M2 : INSIDE_VARIANCE_M2);
      const gain = createTriple((row) => crossCovariance[row] / variance);
      state = createTriple((row) => state[row] + gain[row] * residualM);
      covariance = createTriple((row) =>
        createTriple((column) => covariance[row][column] - gain[row] * crossCovariance[column]),
      );
    },
  };
}
