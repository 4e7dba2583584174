export type GribErrorCode =
  | 'empty-file'
  | 'not-grib'
  | 'no-supported-parameters'
  | 'file-too-large'
  | 'decompressed-too-large'
  | 'too-many-entries'
  | 'too-many-fields'
  | 'grid-too-large'
  | 'corrupt-archive'
  | 'corrupt-message'
  | 'truncated'
  | 'unsupported-packing'
  | 'unsupported-grid'
  | 'unsupported-time-unit'
  | 'additional-grid'
  | 'cancelled';

/** The only error type that reading, decoding and sampling throw. */
export class GribError extends Error {
  override readonly name = 'GribError';
  readonly code: GribErrorCode;
  /** The name of the packing or grid for 'unsupported-packing' and 'unsupported-grid', otherwise null. */
  readonly featureName: string | null;

  constructor(code: GribErrorCode, message: string, featureName: string | null = null) {
    super(message);
    this.code = code;
    this.featureName = featureName;
  }
}

/** A part of a file that could not be used. */
export interface GribProblem extends Pick<GribError, 'code' | 'featureName' | 'message'> {
  /** Number of occurrences with this code and featureName; message describes the first. */
  readonly count: number;
}

export function createUnsupportedError(kind: 'packing' | 'grid', featureName: string): GribError {
  return new GribError(`unsupported-${kind}`, `unsupported ${kind}: ${featureName}`, featureName);
}

export function createCorruptMessageError(message: string): GribError {
  return new GribError('corrupt-message', `corrupt GRIB message: ${message}`);
}

/** Wraps an error thrown by a codec. */
export function convertToGribError(error: unknown, code: GribErrorCode, context: string): GribError {
  return error instanceof GribError ? error : new GribError(code, `${context}: ${String(error)}`);
}

/** Counts error in problems. Rethrows an error that concerns the whole operation rather than one message. */
export function recordProblem(problems: GribProblem[], error: unknown): void {
  if (!(error instanceof GribError) || error.code === 'cancelled' || error.code === 'too-many-fields') throw error;
  const { code, featureName, message } = error;
  const index = problems.findIndex((problem) => problem.code === code && problem.featureName === featureName);
  const problem = problems[index];
  if (problem) problems[index] = { ...problem, count: problem.count + 1 };
  else problems.push({ code, featureName, message, count: 1 });
}
