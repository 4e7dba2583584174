// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- An import cannot load ambient declarations.
/// <reference path="./container/seek-bzip.d.ts" />
export { decodeField } from './decode-field';
export { GribError, type GribErrorCode, type GribProblem } from './errors';
export { createGribForecast, type GribConditions, type GribForecast, type GribLayerSamples } from './forecast/forecast';
export type { GribLayer, GribQuantity } from './forecast/quantities';
export type { GribSummary } from './forecast/summary';
export { resampleGrid, sampleGrid, type GribGrid } from './grid/sample-grid';
export { GRIB_LIMITS } from './limits';
export type { GribField } from './message/field';
export type { GribParameter } from './message/parameters';
export { readGribFile, type GribFile } from './read-file';
export { buildSaildocsRequest, SAILDOCS_OPTIONS, type SaildocsRequest, type SaildocsSelection } from './saildocs';
export type { GribTaskOptions } from './task';
export type { Lattice } from './types';
