import type { Bounds } from '@skipper/geo';
import { computeGridArea, mergeAreas } from '../grid/area';
import type { GribField } from '../message/field';
import type { Task } from '../task';
import { buildTimelines } from './build-timelines';
import { LAYER_QUANTITIES, QUANTITIES, type GribLayer } from './quantities';
import { findSourceName } from './source-names';

const WORK_UNITS_PER_AREA = 2000;

export interface GribSummary {
  /** Model or centre names, such as "GFS, WW3"; null when the file names no known centre. */
  readonly sourceName: string | null;
  /** The earliest model run in the file. */
  readonly referenceTimeMs: number;
  /** Bounding box of all grids. */
  readonly area: Bounds;
  /** Distinct valid times of all parameters, ascending. */
  readonly stepTimesMs: readonly number[];
  readonly startTimeMs: number;
  readonly endTimeMs: number;
  /** The layers that can be drawn, in display priority. Empty when the file has, for example, U without V. */
  readonly layers: readonly GribLayer[];
}

/** fields must be non-empty and ordered by validTimeMs. */
export async function summarizeFields(fields: readonly GribField[], task: Task): Promise<GribSummary> {
  const areas: Bounds[] = [];
  for (const geometry of new Set(fields.map((field) => field.geometry))) {
    areas.push(computeGridArea(geometry));
    await task.reportWork(WORK_UNITS_PER_AREA, 1);
  }
  const sourceNames = new Set(fields.flatMap(({ centre, processId }) => findSourceName(centre, processId) ?? []));
  const stepTimesMs = [...new Set(fields.map((field) => field.validTimeMs))];
  const timelines = buildTimelines(fields);
  const layers = Object.keys(LAYER_QUANTITIES) as GribLayer[];
  return {
    sourceName: [...sourceNames].join(', ') || null,
    referenceTimeMs: fields.reduce((earliestMs, field) => Math.min(earliestMs, field.referenceTimeMs), Infinity),
    area: areas.reduce(mergeAreas),
    stepTimesMs,
    startTimeMs: stepTimesMs[0]!,
    endTimeMs: stepTimesMs.at(-1)!,
    layers: layers.filter((layer) => timelines[QUANTITIES[LAYER_QUANTITIES[layer].value].timeline].length > 0),
  };
}
