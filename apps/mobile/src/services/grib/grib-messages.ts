import type { GRIB_LIMITS, GribErrorCode, GribProblem } from '@skipper/grib';

/** Names the cause of a refused file, or of a missing part of an opened one, in the user's words. */
export function describeGribProblem(
  { code, featureName }: Pick<GribProblem, 'code' | 'featureName'>,
  limits: typeof GRIB_LIMITS,
): string {
  const sizeAdvice = 'Ask for a smaller area or fewer days.';
  const messages: Record<GribErrorCode, string> = {
    'empty-file': 'The file is empty. Download it again.',
    'not-grib': 'This is not a GRIB file.',
    'no-supported-parameters': 'The file has no surface wind, sea-level pressure, waves, rain or currents.',
    'file-too-large': `The file is larger than ${limits.maxFileByteCount / 1e6} MB. ${sizeAdvice}`,
    'decompressed-too-large': `The file unpacks to more than ${limits.maxDecompressedByteCount / 1e6} MB. ${sizeAdvice}`,
    'too-many-entries': `The archive holds more than ${limits.maxArchiveEntryCount} files.`,
    'too-many-fields': `The file holds more than ${limits.maxFieldCount} charts. ${sizeAdvice}`,
    'grid-too-large': `A chart has more than ${limits.maxGridPointCount / 1e6} million points.`,
    'corrupt-archive': 'The compressed file is damaged.',
    'corrupt-message': 'Data in the file is damaged.',
    truncated: 'The file is cut short: its last times or layers are missing.',
    'unsupported-packing': `The app cannot read this packing: ${featureName}.`,
    'unsupported-grid': `The app cannot read this kind of grid: ${featureName}.`,
    'unsupported-time-unit': 'The app cannot read steps of months or years.',
    'additional-grid': 'The file holds several areas for the same time, and only one is shown.',
    cancelled: 'Cancelled.',
  };
  return messages[code];
}
