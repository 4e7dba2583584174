import { extractEntries, findArchiveFormat } from './container/extract-entries';
import { GribError, recordProblem, type GribProblem } from './errors';
import { summarizeFields, type GribSummary } from './forecast/summary';
import { GRIB_LIMITS } from './limits';
import type { GribField } from './message/field';
import { scanFields } from './message/scan-fields';
import { runTask, type GribTaskOptions } from './task';

export interface GribFile {
  /** One field per parameter and valid time, ordered by time. They refer to the input bytes, which must not change. */
  readonly fields: readonly GribField[];
  readonly summary: GribSummary;
  readonly problems: readonly GribProblem[];
}

function selectFields(candidates: readonly GribField[], problems: GribProblem[]): GribField[] {
  const parameters = new Set(candidates.map((field) => field.parameter));
  const hasWindComponents = parameters.has('windU') && parameters.has('windV');
  const usesWindDirection = !hasWindComponents && parameters.has('windSpeed') && parameters.has('windDirection');
  const fieldsByKey = new Map<string, GribField>();
  for (const field of candidates) {
    const { parameter, validTimeMs, geometry } = field;
    if ((parameter === 'windSpeed' || parameter === 'windDirection') && !usesWindDirection) continue;
    const key = `${parameter} ${validTimeMs}`;
    const duplicate = fieldsByKey.get(key);
    if (!duplicate || field.priority < duplicate.priority) fieldsByKey.set(key, field);
    if (duplicate && JSON.stringify(duplicate.geometry) !== JSON.stringify(geometry)) {
      const message = `${parameter} at validTimeMs=${validTimeMs} is on several grids; only one is used`;
      recordProblem(problems, new GribError('additional-grid', message));
    }
  }
  return [...fieldsByKey.values()].sort((left, right) => left.validTimeMs - right.validTimeMs);
}

function createNoFieldsError(problems: readonly GribProblem[], scannedFieldCount: number): GribError {
  const [problem] = problems;
  if (problem) return new GribError(problem.code, problem.message, problem.featureName);
  if (scannedFieldCount === 0) return new GribError('not-grib', 'the file contains no GRIB message');
  return new GribError(
    'no-supported-parameters',
    `none of the ${scannedFieldCount} GRIB fields is surface wind, sea-level pressure, waves, rain or current`,
  );
}

/** Decompresses bytes if necessary and indexes the headers. Rejects with a GribError when no field is usable. */
export function readGribFile(bytes: Uint8Array, options: GribTaskOptions = {}): Promise<GribFile> {
  return runTask(options, async (task) => {
    if (bytes.length === 0) throw new GribError('empty-file', 'the file is empty');
    if (bytes.length > GRIB_LIMITS.maxFileByteCount) {
      throw new GribError('file-too-large', `file size ${bytes.length} exceeds ${GRIB_LIMITS.maxFileByteCount} bytes`);
    }
    const problems: GribProblem[] = [];
    const entries = await extractEntries(bytes, problems, task.createSubtask(0, 2));
    const scanTask = findArchiveFormat(bytes) ? task.createSubtask(1, 2) : task;
    const { fields: candidates, scannedFieldCount } = await scanFields(entries, problems, scanTask);
    const fields = selectFields(candidates, problems);
    if (fields.length === 0) throw createNoFieldsError(problems, scannedFieldCount);
    return { fields, summary: await summarizeFields(fields, scanTask), problems };
  });
}
