import {
  clampNumber,
  formatBearingDigits,
  InputError,
  KNOTS_PER_SPEED_UNIT,
  METERS_PER_INCH,
  METERS_PER_LENGTH_UNIT,
  normalizeBearingDeg,
  parseBearing,
  parseLengthM,
  parseScopeRatio,
  parseSpeedKn,
  roundNumber,
  type BearingReference,
  type LengthUnit,
} from '@skipper/geo';
import * as v from 'valibot';
import { formatCompactNumber, type UnitFormatter } from '../../format/unit-formatter';
import type { FieldFormat, FieldInput } from './use-field';

const INCHES_PER_FOOT = 12;
const BEARING_STEP_DEG = 5;

export interface NumberFormat extends FieldFormat<number> {
  readonly unit: string;
  readonly hasInches?: boolean;
  /** Labels of the sign switch, which stands in for the minus that a decimal keypad lacks. */
  readonly signLabels?: { readonly positive: string; readonly negative: string };
  /** Returns the value after one tap on − or +. */
  computeNextValue(value: number | null, direction: 1 | -1): number;
}

interface NumberFormatOptions extends Pick<NumberFormat, 'unit' | 'signLabels'> {
  /** Returns the value in its stored unit, which minimum and maximum also have. */
  parseText(text: string): number;
  readonly minimum: number;
  readonly maximum: number;
  readonly storedUnitsPerUnit?: number;
  /** In the displayed unit. */
  readonly step: number;
  readonly maximumFractionDigits?: number;
}

export function createNumberFormat(options: NumberFormatOptions): NumberFormat {
  const { unit, signLabels, minimum, maximum, step, storedUnitsPerUnit = 1, maximumFractionDigits = 2 } = options;
  const formatAmount = (value: number, rounding?: 'up' | 'down'): string =>
    formatCompactNumber(value / storedUnitsPerUnit, maximumFractionDigits, rounding);
  const rangeMessage = `Enter ${formatAmount(minimum, 'up')} to ${formatAmount(maximum, 'down')} ${unit}.`;
  const schema = v.pipe(v.number(), v.minValue(minimum, rangeMessage), v.maxValue(maximum, rangeMessage));
  return {
    unit,
    signLabels,
    parseInput({ text, isNegative }) {
      const value = options.parseText(text);
      return v.parse(schema, isNegative ? 0 - Math.abs(value) : value);
    },
    formatValue: (value) =>
      signLabels ? { text: formatAmount(Math.abs(value)), isNegative: value < 0 } : { text: formatAmount(value) },
    computeNextValue(value, direction) {
      const amount = roundNumber((value ?? 0) / storedUnitsPerUnit + direction * step, maximumFractionDigits);
      return clampNumber(amount * storedUnitsPerUnit, minimum, maximum);
    },
  };
}

interface LengthFormatOptions extends Pick<NumberFormatOptions, 'signLabels' | 'maximumFractionDigits'> {
  readonly minimumM?: number;
  readonly maximumM: number;
  /** `coarse` steps by 5 m or 10 ft, for a rode or a radius. */
  readonly step?: 'fine' | 'medium' | 'coarse';
  /** In feet, adds a field for inches. */
  readonly hasInches?: boolean;
  parseText?(text: string, unit: LengthUnit): number;
}

const LENGTH_STEPS = { fine: { m: 0.1, ft: 0.5 }, medium: { m: 0.5, ft: 1 }, coarse: { m: 5, ft: 10 } } as const;

function splitFeetAndInches(lengthM: number): FieldInput {
  const totalInches = roundNumber(lengthM / METERS_PER_INCH, 1);
  const inches = totalInches % INCHES_PER_FOOT;
  const inchesText = inches === 0 ? '' : formatCompactNumber(inches, 1);
  return { text: String(Math.floor(totalInches / INCHES_PER_FOOT)), inchesText };
}

/** A length in metres, entered in the user's unit. */
export function createLengthFormat({ preferences }: UnitFormatter, options: LengthFormatOptions): NumberFormat {
  const { minimumM = 0, maximumM, step = 'fine', hasInches, parseText = parseLengthM, ...otherOptions } = options;
  const unit = preferences.length;
  const format = createNumberFormat({
    ...otherOptions,
    unit,
    parseText: (text) => parseText(text, unit),
    minimum: minimumM,
    maximum: maximumM,
    storedUnitsPerUnit: METERS_PER_LENGTH_UNIT[unit],
    step: LENGTH_STEPS[step][unit],
  });
  if (!hasInches || unit !== 'ft') return format;
  return {
    ...format,
    hasInches,
    formatValue: splitFeetAndInches,
    parseInput({ text, inchesText = '' }) {
      if (inchesText.trim() === '') return format.parseInput({ text });
      return format.parseInput({ text: `${text.trim() || '0'} ft ${inchesText}` });
    },
  };
}

/** A speed in knots, entered in the user's unit. step is in that unit. */
export function createSpeedFormat(
  { preferences }: UnitFormatter,
  options: { minimumKn: number; maximumKn: number; step: number },
): NumberFormat {
  const unit = preferences.speed;
  return createNumberFormat({
    unit,
    parseText: (text) => parseSpeedKn(text, unit),
    minimum: options.minimumKn,
    maximum: options.maximumKn,
    storedUnitsPerUnit: KNOTS_PER_SPEED_UNIT[unit],
    step: options.step,
    maximumFractionDigits: 1,
  });
}

export const SCOPE_RATIO_FORMAT = createNumberFormat({
  unit: ': 1',
  parseText: parseScopeRatio,
  minimum: 1,
  maximum: 20,
  step: 0.5,
});

export function createBearingFormat(expectedReference: BearingReference): NumberFormat {
  return {
    unit: expectedReference === 'true' ? '°T' : '°M',
    parseInput({ text }) {
      const { bearingDeg, reference } = parseBearing(text, expectedReference);
      if (reference === expectedReference) return bearingDeg;
      throw new InputError(
        `That is a ${reference} bearing. Switch to ${reference}, or enter a ${expectedReference} one.`,
      );
    },
    formatValue: (bearingDeg) => ({ text: formatBearingDigits(bearingDeg) }),
    computeNextValue: (bearingDeg, direction) =>
      normalizeBearingDeg(Math.round(bearingDeg ?? 0) + direction * BEARING_STEP_DEG),
  };
}
