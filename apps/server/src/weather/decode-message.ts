import { decodeField, GribError, readGribFile } from '@skipper/grib';
import { ProviderError } from '../errors';
import { computeRowCount, MISSING_VALUE, type ForecastField } from './forecast-format';
import type { MessageLocation } from './forecast-source';

export interface QuantizedGrid {
  readonly columnCount: number;
  readonly values: Int16Array;
}

function quantizeValues(values: Float32Array, { resolution, range: [minimum, maximum] }: ForecastField): Int16Array {
  const integers = new Int16Array(values.length);
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    integers[index] = value >= minimum && value <= maximum ? Math.floor(value / resolution + 0.5) : MISSING_VALUE;
  }
  return integers;
}

/** Throws a ProviderError unless bytes hold location's parameter, valid at validTimeMs, on the global grid. */
export async function decodeMessage(
  bytes: Uint8Array,
  { field, url }: MessageLocation,
  validTimeMs: number,
): Promise<QuantizedGrid> {
  const createError = (reason: string): ProviderError =>
    new ProviderError(`${field.indexName} in ${url} is unusable: ${reason}`);
  try {
    const { fields } = await readGribFile(bytes);
    const gribField = fields.find((item) => item.parameter === field.parameter && item.validTimeMs === validTimeMs);
    if (!gribField) throw createError(`expected ${field.parameter} at ${new Date(validTimeMs).toISOString()}`);
    const { columns, rows } = gribField.geometry;
    const spacingDeg = 360 / columns.count;
    const deviations = [columns.origin, columns.step - spacingDeg, rows.origin - 90, rows.step + spacingDeg];
    if (rows.count !== computeRowCount(columns.count) || !deviations.every((value) => Math.abs(value) < 1e-5)) {
      throw createError('expected a global grid that starts at 90°N 0°E');
    }
    const values = quantizeValues((await decodeField(gribField)).values, field);
    // Only waves are masked.
    if (field.file === 'atmosphere' && values.includes(MISSING_VALUE)) {
      throw createError(`a value is missing or outside ${field.range.join(' to ')}`);
    }
    return { columnCount: columns.count, values };
  } catch (error) {
    throw error instanceof GribError ? createError(error.message) : error;
  }
}
