import * as v from 'valibot';

type RangeSchema = v.GenericSchema<number, number>;

export function createRangeSchema(minimum: number, maximum: number): RangeSchema {
  const message = `must be a number from ${minimum} to ${maximum}`;
  return v.pipe(v.number(message), v.minValue(minimum, message), v.maxValue(maximum, message));
}

export const latitudeSchema = createRangeSchema(-90, 90);
export const longitudeSchema = createRangeSchema(-180, 180);
export const uuidSchema = v.pipe(v.string(), v.uuid('must be a UUID'));

/** An identifier that another system issued: printable ASCII with no space. */
export function createOpaqueIdSchema(maximumLength: number): v.GenericSchema<string, string> {
  const message = `must be 1 to ${maximumLength} printable ASCII characters`;
  return v.pipe(v.string(message), v.maxLength(maximumLength, message), v.regex(/^[!-~]+$/, message));
}

/** A name that another user reads. Whitespace runs become one space; a blank name becomes null. */
export const displayNameSchema = v.pipe(
  v.string(),
  v.maxLength(200, 'must have at most 200 characters'),
  v.transform((text) => text.replace(/\s+/g, ' ').trim()),
  v.check((text) => [...text].every((character) => character >= ' '), 'must not contain control characters'),
  v.transform((text) => text || null),
);
