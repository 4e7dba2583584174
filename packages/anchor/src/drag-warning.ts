import {
  convertDegreesToRadians,
  KNOTS_PER_SPEED_UNIT,
  projectToLocalPlane,
  SECOND_MS,
  type Fix,
  type LocalOffset,
  type Position,
} from '@skipper/geo';
import { isFixAccurate } from './drag-rule';
import { createExcursionTest, createScatterEstimator, type PositionSample } from './gps-noise';
import { computeSwingRadiusM } from './scope';
import { createSwingEstimator } from './swing-estimator';

/** As shares of the boat's length: the bow's height, and the phone's distance from the bow. */
const BOW_HEIGHT_SHARE = 0.1;
const PHONE_AFT_SHARE = 0.4;
const MARK_SIGMA_M = 3;
const MARK_SIGMA_PER_RODE = 0.05;

const LEARNING_INTERVAL_S = 60;
/** The circle is learned from old positions only, so that it does not follow a creeping anchor. */
const LEARNING_DELAY_S = 900;

const SMOOTHING_TIME_S = 60;
const MAXIMUM_STEP_S = 10;
/** Limits how fast position alone raises the smoothed residual. Measured velocity, which GPS excursions lack, does not count. */
const MAXIMUM_CORRECTION_M = 4;
const MAXIMUM_OUTWARD_SPEED_MPS = 1.5;

const BASE_THRESHOLD_M = 6.7;
const THRESHOLD_PER_SCATTER = 2.75;
const THRESHOLD_PER_SIGMA = 0.5;

export interface SwingGeometry {
  readonly anchor: Position;
  readonly rodeM: number;
  readonly depthM: number;
  readonly boatLengthM: number;
}

function computeOutwardSpeedMps({ cogDeg, sogKn }: Fix, { eastM, northM }: LocalOffset): number {
  if (cogDeg === null || sogKn === null) return 0;
  const speedMps =
    (sogKn / KNOTS_PER_SPEED_UNIT['m/s']) * Math.cos(convertDegreesToRadians(cogDeg) - Math.atan2(eastM, northM));
  return Math.abs(speedMps) < MAXIMUM_OUTWARD_SPEED_MPS ? speedMps : 0;
}

/**
 * Returns a function that takes each fix, in time order, and tells whether the boat lies beyond the circle that she has
 * been swinging on, by more than GPS noise explains. Its time and memory per fix are constant.
 */
export function createDragWarning({ anchor, rodeM, depthM, boatLengthM }: SwingGeometry): (fix: Fix) => boolean {
  const estimator = createSwingEstimator(
    computeSwingRadiusM({
      rodeM,
      depthM,
      bowHeightM: BOW_HEIGHT_SHARE * boatLengthM,
      boatLengthM: PHONE_AFT_SHARE * boatLengthM,
    }),
    MARK_SIGMA_M + MARK_SIGMA_PER_RODE * rodeM,
  );
  const isExcursion = createExcursionTest();
  const estimateScatterM = createScatterEstimator();
  const delayedSamples: PositionSample[] = [];
  let startMs: number | undefined;
  let queuedTimeS = -Infinity;
  let filteredTimeS = 0;
  let smoothedResidualM = 0;
  let isWarning = false;

  function updateEstimator(sample: PositionSample): void {
    if (sample.timeS - queuedTimeS >= LEARNING_INTERVAL_S) {
      queuedTimeS = sample.timeS;
      delayedSamples.push(sample);
    }
    const cutoffS = sample.timeS - Math.min(LEARNING_DELAY_S, sample.timeS / 2);
    for (let oldest = delayedSamples[0]; oldest && oldest.timeS <= cutoffS; oldest = delayedSamples[0]) {
      estimator.addSample(oldest);
      delayedSamples.shift();
    }
  }

  return (fix) => {
    if (!isFixAccurate(fix)) return isWarning;
    startMs ??= fix.timestampMs;
    const { eastM, northM } = projectToLocalPlane(anchor, fix);
    const sample = { eastM, northM, accuracyM: fix.accuracyM, timeS: (fix.timestampMs - startMs) / SECOND_MS };
    if (isExcursion(sample)) return isWarning;

    updateEstimator(sample);
    const { residualM, sigmaM } = estimator.computeResidual(sample);
    const stepS = Math.min(sample.timeS - filteredTimeS, MAXIMUM_STEP_S);
    filteredTimeS = sample.timeS;
    smoothedResidualM += computeOutwardSpeedMps(fix, sample) * stepS;
    smoothedResidualM += (Math.min(residualM - smoothedResidualM, MAXIMUM_CORRECTION_M) * stepS) / SMOOTHING_TIME_S;
    const thresholdM =
      BASE_THRESHOLD_M +
      THRESHOLD_PER_SCATTER * estimateScatterM(residualM, sample.timeS) +
      THRESHOLD_PER_SIGMA * sigmaM;
    return (isWarning = Math.min(smoothedResidualM, residualM) > thresholdM);
  };
}
