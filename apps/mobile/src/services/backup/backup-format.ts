import { InputError } from '@skipper/geo';
import * as v from 'valibot';

/** Increase it when a table or column is renamed, removed or changes its meaning. Additions keep it. */
export const FORMAT_VERSION = 1;
export const FORMAT_NAME = 'boat-skipper-toolbox-backup';
export const MANIFEST_PATH = 'manifest.json';
export const MEDIA_PREFIX = 'media/';
export const PAGE_PATH_PATTERN = /^tables\/(\w+)\/\d+\.json$/;

/** Epoch milliseconds or a duration, within the years that have four digits. */
export const TIME_SCHEMA = v.pipe(v.number(), v.minValue(-3e13), v.maxValue(2.5e14));
export const POSITION_SCHEMAS = {
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-360), v.maxValue(360)),
};
export const MANIFEST_HEADER_SCHEMA = v.object({
  format: v.literal(FORMAT_NAME),
  formatVersion: v.pipe(v.number(), v.minValue(1)),
});
export const MANIFEST_SCHEMA = v.object({
  ...MANIFEST_HEADER_SCHEMA.entries,
  createdAtMs: TIME_SCHEMA,
  fileCount: v.number(),
});
export const PAGE_SCHEMA = v.object({ columns: v.array(v.string()), rows: v.array(v.array(v.unknown())) });

const REFUSAL_MESSAGES = {
  damaged: 'This backup is damaged or incomplete. Copy it to this phone again, or use another one.',
  foreign: 'This file is not a Boat Skipper Toolbox backup.',
  newer: 'This backup was made by a newer version of the app. Update the app first.',
  unsafe: 'This backup holds a file that does not belong in it, so it is not safe to restore.',
};

export function createRefusal(reason: keyof typeof REFUSAL_MESSAGES): InputError {
  return new InputError(REFUSAL_MESSAGES[reason]);
}

/** Runs parse, which reads untrusted content, and reports any failure that is not already a refusal as damage. */
export function parseUntrusted<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw error instanceof InputError ? error : createRefusal('damaged');
  }
}

/** The progress of a backup or a restore, in units of about one byte. */
export interface JobProgress {
  setRemaining(unitCount: number): void;
  /** Yields to the event loop, and throws when the job has been cancelled. */
  addProgress(unitCount: number): Promise<void>;
}
