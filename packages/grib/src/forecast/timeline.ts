import { bisector } from 'd3-array';
import type { GribGrid } from '../grid/sample-grid';
import type { GribField } from '../message/field';
import type { Lattice } from '../types';

/** One array per component, each with one element per lattice position: [value] or [east, north]. */
export type Components = readonly Float32Array[];

interface SamplingContext {
  readonly lattice: Lattice;
  readonly loadGrid: (field: GribField) => Promise<GribGrid>;
}

export interface TimelineStep {
  readonly timeMs: number;
  /** When present, the step is a mean that holds from this time to timeMs and is not interpolated. */
  readonly intervalStartMs?: number;
  readonly sampleComponents: (context: SamplingContext) => Promise<Components>;
}

/** Steps ordered by timeMs. */
export type Timeline = readonly TimelineStep[];

const timeBisector = bisector((step: TimelineStep) => step.timeMs);

/** Interpolates linearly between the steps around timeMs. Returns null outside the timeline or without a step. */
export async function sampleTimeline(
  timeline: Timeline,
  timeMs: number,
  sampleStep: (step: TimelineStep) => Promise<Components | null>,
): Promise<Components | null> {
  const nextIndex = timeBisector.left(timeline, timeMs);
  const nextStep = timeline[nextIndex];
  if (!nextStep) return null;
  if (timeMs >= (nextStep.intervalStartMs ?? nextStep.timeMs)) return sampleStep(nextStep);
  const previousStep = timeline[nextIndex - 1];
  if (!previousStep) return null;
  const previous = await sampleStep(previousStep);
  const next = await sampleStep(nextStep);
  if (!previous || !next) return null;
  const fraction = (timeMs - previousStep.timeMs) / (nextStep.timeMs - previousStep.timeMs);
  return previous.map((previousValues, componentIndex) => {
    const nextValues = next[componentIndex]!;
    return previousValues.map((value, index) => value + fraction * (nextValues[index]! - value));
  });
}
