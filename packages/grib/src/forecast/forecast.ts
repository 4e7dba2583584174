import type { Position } from '@skipper/geo';
import { recordProblem, type GribProblem } from '../errors';
import type { GribFile } from '../read-file';
import { runTask, type GribTaskOptions, type Task } from '../task';
import type { Lattice } from '../types';
import { buildTimelines } from './build-timelines';
import { createGridCache } from './grid-cache';
import { LAYER_QUANTITIES, QUANTITIES, type GribLayer, type GribQuantity } from './quantities';
import { sampleTimeline, type Components, type TimelineStep } from './timeline';

/** Holds U and V of two steps of a global 0.25° grid. */
const DEFAULT_CACHE_BYTE_COUNT = 16 * 2 ** 20;
const WORK_UNITS_PER_POSITION = 8;
const WORK_UNITS_PER_CALL = 300;
const ALL_QUANTITIES = Object.keys(QUANTITIES) as GribQuantity[];

/** Directions are degrees true. A quantity is null where the file has no value for that position and time. */
export type GribConditions = { readonly timeMs: number } & Readonly<Record<GribQuantity, number | null>>;

/** Indexed as the Lattice describes, with NaN where there is no value. */
export interface GribLayerSamples {
  /** Knots for wind, gust and current; hPa for pressure; metres for waves; mm/h for rain. */
  readonly values: Float32Array;
  /** Degrees true: where wind and waves come from, and where the current goes. null for the other layers. */
  readonly directionsDeg: Float32Array | null;
}

interface SeriesOptions extends GribTaskOptions {
  /** Restricts decoding to these quantities; the others are null. */
  readonly quantities?: readonly GribQuantity[];
}

/** Interpolates in space and time, and never extrapolates. Vectors are earth-relative on every grid. */
export interface GribForecast {
  sampleConditions(position: Position, timeMs: number, options?: SeriesOptions): Promise<GribConditions>;
  sampleSeries(position: Position, timesMs: readonly number[], options?: SeriesOptions): Promise<GribConditions[]>;
  sampleLayer(layer: GribLayer, lattice: Lattice, timeMs: number, options?: GribTaskOptions): Promise<GribLayerSamples>;
  /** Layers of one file can have different steps. */
  getLayerTimesMs(layer: GribLayer): number[];
  /** The file's problems, and those of the steps that failed to decode so far, which are sampled as missing. */
  getProblems(): GribProblem[];
  getCachedByteCount(): number;
}

type QuantitySampler = (quantity: GribQuantity, timeMs: number, task: Task) => Promise<Float32Array>;

export function createGribForecast(file: GribFile, maxCacheByteCount = DEFAULT_CACHE_BYTE_COUNT): GribForecast {
  const timelines = buildTimelines(file.fields);
  const cache = createGridCache(maxCacheByteCount);
  const problems = [...file.problems];
  const failedSteps = new Set<TimelineStep>();

  /** The returned function samples each step once, however many times and quantities need it. */
  function createQuantitySampler(lattice: Lattice): QuantitySampler {
    const positionCount = lattice.lats.length * lattice.lons.length;
    const workUnitCount = WORK_UNITS_PER_CALL + positionCount * WORK_UNITS_PER_POSITION;
    const componentsByStep = new Map<TimelineStep, Components>();

    async function sampleStep(step: TimelineStep, task: Task): Promise<Components | null> {
      if (!componentsByStep.has(step) && !failedSteps.has(step)) {
        try {
          const components = await step.sampleComponents({
            lattice,
            loadGrid: async (field) => {
              const grid = await cache.loadGrid(field, task);
              await task.reportWork(workUnitCount, 0);
              return grid;
            },
          });
          componentsByStep.set(step, components);
        } catch (error) {
          recordProblem(problems, error);
          failedSteps.add(step);
        }
      }
      return componentsByStep.get(step) ?? null;
    }

    return async (quantity, timeMs, task) => {
      const { timeline, convertComponents } = QUANTITIES[quantity];
      const components = await sampleTimeline(timelines[timeline], timeMs, (step) => sampleStep(step, task));
      await task.reportWork(workUnitCount, 1);
      return components ? convertComponents(components) : new Float32Array(positionCount).fill(NaN);
    };
  }

  const sampleSeries: GribForecast['sampleSeries'] = ({ lat, lon }, timesMs, options = {}) =>
    runTask(options, async (task) => {
      const sampleQuantity = createQuantitySampler({ lats: [lat], lons: [lon] });
      const { quantities = ALL_QUANTITIES } = options;
      const series: GribConditions[] = [];
      for (const timeMs of timesMs) {
        const subtask = task.createSubtask(series.length, timesMs.length);
        const values = {} as Record<GribQuantity, number | null>;
        for (const quantity of ALL_QUANTITIES) {
          const value = quantities.includes(quantity) ? (await sampleQuantity(quantity, timeMs, subtask))[0]! : NaN;
          values[quantity] = Number.isNaN(value) ? null : value;
        }
        series.push({ timeMs, ...values });
      }
      return series;
    });

  return {
    sampleSeries,
    sampleConditions: async (position, timeMs, options) => (await sampleSeries(position, [timeMs], options))[0]!,
    sampleLayer: (layer, lattice, timeMs, options = {}) =>
      runTask(options, async (task) => {
        const sampleQuantity = createQuantitySampler(lattice);
        const { value, direction } = LAYER_QUANTITIES[layer];
        return {
          values: await sampleQuantity(value, timeMs, task.createSubtask(0, 2)),
          directionsDeg: direction ? await sampleQuantity(direction, timeMs, task.createSubtask(1, 2)) : null,
        };
      }),
    getLayerTimesMs: (layer) =>
      timelines[QUANTITIES[LAYER_QUANTITIES[layer].value].timeline].map((step) => step.timeMs),
    getProblems: () => [...problems],
    getCachedByteCount: cache.getByteCount,
  };
}
