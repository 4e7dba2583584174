import { CURVE_STEP_MS, type Curve, type CurveGrid } from '../curve';
import { getYearSeries, type CosineTerm, type HarmonicConstants, type YearSeries } from './year-series';

const ZERO_TERM: CosineTerm = { amplitude: 0, phaseRad: 0, speedRadPerMs: 0 };

type Sampler = (series: YearSeries, startMs: number, stepMs: number, sampleCount: number) => number[];

/**
 * Samples by the recurrence x[k+1] = 2 cos(speed × step) x[k] − x[k−1], which needs no cosine per sample.
 * Hermes has no JIT, so the loop is unrolled: four terms in local variables, and two samples per iteration.
 */
export const sampleSeries: Sampler = (series, startMs, stepMs, sampleCount) => {
  const { cos } = Math;
  const { terms } = series;
  const values = new Array<number>(sampleCount + (sampleCount % 2)).fill(series.meanValue);
  const evenMs = startMs - series.startMs;
  const oddMs = evenMs + stepMs;
  for (let termIndex = 0; termIndex < terms.length; termIndex += 4) {
    const termA = terms[termIndex]!;
    const termB = terms[termIndex + 1] ?? ZERO_TERM;
    const termC = terms[termIndex + 2] ?? ZERO_TERM;
    const termD = terms[termIndex + 3] ?? ZERO_TERM;
    const gainA = 2 * cos(termA.speedRadPerMs * stepMs);
    const gainB = 2 * cos(termB.speedRadPerMs * stepMs);
    const gainC = 2 * cos(termC.speedRadPerMs * stepMs);
    const gainD = 2 * cos(termD.speedRadPerMs * stepMs);
    let evenA = termA.amplitude * cos(termA.phaseRad + termA.speedRadPerMs * evenMs);
    let evenB = termB.amplitude * cos(termB.phaseRad + termB.speedRadPerMs * evenMs);
    let evenC = termC.amplitude * cos(termC.phaseRad + termC.speedRadPerMs * evenMs);
    let evenD = termD.amplitude * cos(termD.phaseRad + termD.speedRadPerMs * evenMs);
    let oddA = termA.amplitude * cos(termA.phaseRad + termA.speedRadPerMs * oddMs);
    let oddB = termB.amplitude * cos(termB.phaseRad + termB.speedRadPerMs * oddMs);
    let oddC = termC.amplitude * cos(termC.phaseRad + termC.speedRadPerMs * oddMs);
    let oddD = termD.amplitude * cos(termD.phaseRad + termD.speedRadPerMs * oddMs);
    for (let index = 0; index < sampleCount; index += 2) {
      values[index]! += evenA + evenB + evenC + evenD;
      values[index + 1]! += oddA + oddB + oddC + oddD;
      evenA = gainA * oddA - evenA;
      evenB = gainB * oddB - evenB;
      evenC = gainC * oddC - evenC;
      evenD = gainD * oddD - evenD;
      oddA = gainA * evenA - oddA;
      oddB = gainB * evenB - oddB;
      oddC = gainC * evenC - oddC;
      oddD = gainD * evenD - oddD;
    }
  }
  values.length = sampleCount;
  return values;
};

/** Samples at every fourth step, and fills the steps between by four-point Lagrange interpolation. */
const sampleSeriesSparsely: Sampler = (series, startMs, stepMs, sampleCount) => {
  const intervalCount = Math.ceil(sampleCount / 4);
  const nodes = sampleSeries(series, startMs - 4 * stepMs, 4 * stepMs, intervalCount + 3);
  const values = new Array<number>(4 * intervalCount);
  for (let nodeIndex = 0, index = 0; nodeIndex < intervalCount; nodeIndex++, index += 4) {
    const before = nodes[nodeIndex]!;
    const start = nodes[nodeIndex + 1]!;
    const end = nodes[nodeIndex + 2]!;
    const after = nodes[nodeIndex + 3]!;
    values[index] = start;
    values[index + 1] = (105 * start + 35 * end - 7 * before - 5 * after) / 128;
    values[index + 2] = (9 * (start + end) - before - after) / 16;
    values[index + 3] = (35 * start + 105 * end - 5 * before - 7 * after) / 128;
  }
  values.length = sampleCount;
  return values;
};

/** Calls sampleYear once for each UTC year of the grid, and concatenates the results. */
export function sampleAcrossYears(
  constants: HarmonicConstants,
  grid: CurveGrid,
  stepMs: number,
  sampleYear: Sampler,
): number[] {
  let values: number[] = [];
  while (values.length < grid.sampleCount) {
    const startMs = grid.startMs + values.length * stepMs;
    const series = getYearSeries(constants, startMs);
    const sampleCount = Math.min(grid.sampleCount - values.length, Math.ceil((series.endMs - startMs) / stepMs));
    const yearValues = sampleYear(series, startMs, stepMs, sampleCount);
    values = values.length === 0 ? yearValues : values.concat(yearValues);
  }
  return values;
}

export function sampleHarmonicCurve(constants: HarmonicConstants, grid: CurveGrid): Curve {
  return { startMs: grid.startMs, values: sampleAcrossYears(constants, grid, CURVE_STEP_MS, sampleSeriesSparsely) };
}
