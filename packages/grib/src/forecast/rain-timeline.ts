import { HOUR_MS } from '@skipper/geo';
import { interpolateGrid, type GribGrid } from '../grid/sample-grid';
import type { GribField } from '../message/field';
import type { Timeline, TimelineStep } from './timeline';

const SECONDS_PER_HOUR = 3600;
const MONOTONICITY_SAMPLE_COUNT = 10_000;

/** Converts the field's unit to millimetres over its interval. 1 kg/m² of water is 1 mm. */
function computeAmountFactor({ parameter, validTimeMs, intervalStartMs }: GribField): number {
  return parameter === 'precipitation' ? 1 : (validTimeMs - (intervalStartMs ?? validTimeMs)) / 1000;
}

/** A running total decreases nowhere by more than tolerance. */
function isRunningTotal(previous: GribGrid, current: GribGrid, tolerance: number): boolean {
  const stride = Math.ceil(current.values.length / MONOTONICITY_SAMPLE_COUNT);
  for (let index = 0; index < current.values.length; index += stride) {
    if (current.values[index]! < previous.values[index]! - tolerance) return false;
  }
  return true;
}

function createScaledStep(field: GribField, factor: number, intervalStartMs?: number): TimelineStep {
  return {
    timeMs: field.validTimeMs,
    intervalStartMs,
    sampleComponents: async ({ lattice, loadGrid }) => [
      interpolateGrid(await loadGrid(field), lattice).map((value) => value * factor),
    ],
  };
}

/** The mean rate between two fields that accumulate from the same start. */
function createDifferenceStep(previousField: GribField, field: GribField): TimelineStep {
  const durationH = (field.validTimeMs - previousField.validTimeMs) / HOUR_MS;
  return {
    timeMs: field.validTimeMs,
    intervalStartMs: previousField.validTimeMs,
    sampleComponents: async ({ lattice, loadGrid }) => {
      const previousGrid = await loadGrid(previousField);
      const grid = await loadGrid(field);
      // A message without an interval holds either a running total or the amount since the previous step.
      const tolerance = field.packedData.scaling.factor + previousField.packedData.scaling.factor + 0.1;
      const includesPrevious = field.intervalStartMs !== null || isRunningTotal(previousGrid, grid, tolerance);
      const factor = computeAmountFactor(field) / durationH;
      const previousFactor = includesPrevious ? computeAmountFactor(previousField) / durationH : 0;
      const previousValues = interpolateGrid(previousGrid, lattice);
      return [
        interpolateGrid(grid, lattice).map((value, index) => value * factor - previousValues[index]! * previousFactor),
      ];
    },
  };
}

function createRainStep(field: GribField, previousField: GribField | undefined): TimelineStep | null {
  const { parameter, validTimeMs, intervalStartMs } = field;
  if (parameter === 'precipitationRate' && (intervalStartMs ?? validTimeMs) >= validTimeMs) {
    return createScaledStep(field, SECONDS_PER_HOUR);
  }
  if (previousField?.intervalStartMs === intervalStartMs) return createDifferenceStep(previousField, field);
  const startMs = intervalStartMs ?? field.referenceTimeMs;
  if (startMs >= validTimeMs) return null;
  return createScaledStep(field, (computeAmountFactor(field) * HOUR_MS) / (validTimeMs - startMs), startMs);
}

/** Converts fields of one rain parameter, ordered by time, to rates in mm/h. */
export function buildRainTimeline(fields: readonly GribField[]): Timeline {
  return fields.flatMap((field, index) => createRainStep(field, fields[index - 1]) ?? []);
}
