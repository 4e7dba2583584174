import { InputError, parseCoordinates, type Position } from '@skipper/geo';
import * as v from 'valibot';
import type { UnitFormatter } from '../../format/unit-formatter';
import type { FieldFormat } from './use-field';

function createTextFormat(maximumLength: number): FieldFormat<string> {
  const schema = v.pipe(v.string(), v.trim(), v.maxLength(maximumLength, `Use at most ${maximumLength} characters.`));
  return { parseInput: ({ text }) => v.parse(schema, text), formatValue: (text) => ({ text }) };
}

/** Validates with a schema that the server shares, and shows message in place of the schema's technical one. */
export function createSchemaFormat(schema: v.GenericSchema<string, string>, message: string): FieldFormat<string> {
  return {
    formatValue: (text) => ({ text }),
    parseInput({ text }) {
      const result = v.safeParse(schema, text);
      if (!result.success) throw new InputError(message);
      return result.output;
    },
  };
}

export const NAME_FORMAT = createTextFormat(40);
export const NOTES_FORMAT = createTextFormat(20_000);

export function createPositionFormat(units: UnitFormatter): FieldFormat<Position> {
  return {
    parseInput: ({ text }) => parseCoordinates(text),
    formatValue: (position) => ({ text: units.formatPosition(position, 1) }),
  };
}
