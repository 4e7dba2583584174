import { clampNumber, InputError, parseTideHeightM } from '@skipper/geo';
import { formatTimeOffset, MAXIMUM_RULE_OFFSET_MIN, parseTimeOffsetMin } from '@skipper/tides';
import type { UnitFormatter } from '../../format/unit-formatter';
import { createLengthFormat, type NumberFormat } from '../../ui/fields/number-formats';
import type { Field } from '../../ui/fields/use-field';

const MAXIMUM_TIDE_HEIGHT_M = 20;
const OFFSET_STEP_MIN = 10;

export const SIGN_LABELS = { positive: 'Plus', negative: 'Minus' } as const;

export function createTideHeightFormat(units: UnitFormatter): NumberFormat {
  return createLengthFormat(units, {
    minimumM: -5,
    maximumM: MAXIMUM_TIDE_HEIGHT_M,
    parseText: parseTideHeightM,
    signLabels: { positive: 'Above datum', negative: 'Below datum' },
  });
}

/** A high-water level above chart datum, such as MHWS. */
export function createLevelFormat(units: UnitFormatter): NumberFormat {
  return createLengthFormat(units, { maximumM: MAXIMUM_TIDE_HEIGHT_M });
}

/** A signed time difference in minutes. */
export function createTimeOffsetFormat(signLabels: NumberFormat['signLabels']): NumberFormat {
  return {
    unit: '',
    signLabels,
    parseInput({ text, isNegative }) {
      const offsetMin = parseTimeOffsetMin(text);
      if (Math.abs(offsetMin) > MAXIMUM_RULE_OFFSET_MIN)
        throw new InputError(`Enter at most ${MAXIMUM_RULE_OFFSET_MIN / 60} hours.`);
      return isNegative ? 0 - Math.abs(offsetMin) : offsetMin;
    },
    formatValue: (offsetMin) => ({ text: formatTimeOffset(offsetMin).slice(1), isNegative: offsetMin < 0 }),
    computeNextValue: (offsetMin, direction) =>
      clampNumber((offsetMin ?? 0) + direction * OFFSET_STEP_MIN, -MAXIMUM_RULE_OFFSET_MIN, MAXIMUM_RULE_OFFSET_MIN),
  };
}

export const EXTREME_TYPE_OPTIONS = [
  { value: 'high', label: 'High water' },
  { value: 'low', label: 'Low water' },
] as const;

/** Names a calculator's field that has no value. */
export function describeMissingField(field: Pick<Field<unknown>, 'input'>, fieldName: string): string {
  return `${field.input.text.trim() === '' ? 'Enter' : 'Check'} the ${fieldName}.`;
}
