import { parseCoordinates, type Position } from '@skipper/geo';
import * as v from 'valibot';
import type { UnitFormatter } from '../../format/unit-formatter';
import type { FieldFormat } from './use-field';

export function createTextFormat(maximumLength: number): FieldFormat<string> {
  const schema = v.pipe(v.string(), v.trim(), v.maxLength(maximumLength, `Use at most ${maximumLength} characters.`));
  return { parseInput: ({ text }) => v.parse(schema, text), formatValue: (text) => ({ text }) };
}

export const NAME_FORMAT = createTextFormat(40);
export const NOTES_FORMAT = createTextFormat(20_000);

export function createPositionFormat(units: UnitFormatter): FieldFormat<Position> {
  return {
    parseInput: ({ text }) => parseCoordinates(text),
    formatValue: (position) => ({ text: units.formatPosition(position, 1) }),
  };
}
