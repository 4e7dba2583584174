import type { LocalOffset } from '@skipper/geo';

const ACCURACY_AVERAGING_S = 600;
const MAXIMUM_ACCURACY_RATIO = 1.8;
const JUMP_DISTANCE_M = 6;
const MAXIMUM_BOAT_SPEED_MPS = 1.2;
const MAXIMUM_EXCURSION_S = 120;

const INITIAL_SCATTER_M = 2.5;
const SCATTER_SAMPLE_INTERVAL_S = 5;
const SCATTER_LAG_COUNT = 12;
const INITIAL_SCATTER_WEIGHT = 24;
const MAXIMUM_SCATTER_WEIGHT = 720;

export interface PositionSample extends LocalOffset {
  readonly timeS: number;
  readonly accuracyM: number;
}

/** Returns a test for a fix with unusually poor accuracy, or one between a jump of the position and the jump back. */
export function createExcursionTest(): (sample: PositionSample) => boolean {
  let previous: PositionSample | undefined;
  let meanAccuracyM: number | undefined;
  let excursionEndS = -Infinity;
  return (sample) => {
    const { eastM, northM, timeS } = previous ?? sample;
    const intervalS = sample.timeS - timeS;
    previous = sample;
    if (
      Math.hypot(sample.eastM - eastM, sample.northM - northM) >
      JUMP_DISTANCE_M + MAXIMUM_BOAT_SPEED_MPS * intervalS
    ) {
      excursionEndS = sample.timeS < excursionEndS ? -Infinity : sample.timeS + MAXIMUM_EXCURSION_S;
    }
    meanAccuracyM ??= sample.accuracyM;
    const isInaccurate = sample.accuracyM > MAXIMUM_ACCURACY_RATIO * meanAccuracyM;
    meanAccuracyM += (sample.accuracyM - meanAccuracyM) * Math.min(1, intervalS / ACCURACY_AVERAGING_S);
    return isInaccurate || sample.timeS < excursionEndS;
  };
}

/** Returns a running mean of how much a value changes in about a minute. Outliers count as three times the mean. */
export function createScatterEstimator(): (valueM: number, timeS: number) => number {
  const recentValuesM: number[] = [];
  let scatterM = INITIAL_SCATTER_M;
  let weight = INITIAL_SCATTER_WEIGHT;
  let sampleTimeS = -Infinity;
  return (valueM, timeS) => {
    if (timeS - sampleTimeS < SCATTER_SAMPLE_INTERVAL_S) return scatterM;
    sampleTimeS = timeS;
    if (recentValuesM.push(valueM) <= SCATTER_LAG_COUNT) return scatterM;
    const changeM = Math.abs(valueM - (recentValuesM.shift() ?? valueM));
    weight = Math.min(weight + 1, MAXIMUM_SCATTER_WEIGHT);
    return (scatterM += (Math.min(changeM, 3 * scatterM) - scatterM) / weight);
  };
}
