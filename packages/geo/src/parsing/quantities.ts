import { formatNumber } from '../formatting/numbers';
import { COMPASS_POINTS } from '../formatting/positions';
import { InputError } from '../input-error';
import { HPA_PER_PRESSURE_UNIT, type DistanceUnit, type LengthUnit, type PressureUnit, type SpeedUnit } from '../units';
import { normalizeField } from './normalize-text';
import { MULTIPLE_VALUES_MESSAGE, parseUnsignedNumber, requireUnsignedText, splitSign, splitTerms } from './terms';
import {
  DISTANCE,
  DURATION,
  LENGTH,
  PRESSURE,
  SPEED,
  type QuantityDefinition,
  type UnitDefinition,
} from './unit-definitions';

export type BearingReference = 'true' | 'magnetic';

export interface Bearing {
  readonly bearingDeg: number;
  readonly reference: BearingReference;
}

// The recorded extremes at sea level are 870 and 1085 hPa.
const MIN_PRESSURE_HPA = 850;
const MAX_PRESSURE_HPA = 1100;

function findUnit(quantity: QuantityDefinition, unitText: string): UnitDefinition {
  const unit = quantity.units.find(({ pattern }) => pattern.test(unitText));
  if (!unit) throw new InputError(`“${unitText}” is not a number or a unit that fits here. Use ${quantity.unitHint}.`);
  return unit;
}

/** Parses a simple or compound value ("2 m", "5 ft 11 in", "1h30") into the quantity's stored unit. */
function parseMagnitude(unsignedText: string, quantity: QuantityDefinition, defaultUnit: string): number {
  const [firstTerm, ...subunitTerms] = splitTerms(unsignedText);
  if (subunitTerms.length > 0 && /^$|-$|\b(?:to|or)$/i.test(firstTerm.unitText)) {
    throw new InputError(MULTIPLE_VALUES_MESSAGE);
  }
  let previousTerm = firstTerm;
  let previousUnit = findUnit(quantity, firstTerm.unitText || defaultUnit);
  let magnitude = firstTerm.value * previousUnit.factor;
  for (const term of subunitTerms) {
    const subunits = (previousUnit.subunits ?? []).map((symbol) => findUnit(quantity, symbol));
    const unit = term.unitText === '' ? subunits[0] : findUnit(quantity, term.unitText);
    if (!unit || !subunits.includes(unit) || previousTerm.unitText === '' || !Number.isInteger(previousTerm.value)) {
      throw new InputError(MULTIPLE_VALUES_MESSAGE);
    }
    const subunitCount = Math.round(previousUnit.factor / unit.factor);
    if (term.value >= subunitCount) throw new InputError(`${unit.pluralName} must be less than ${subunitCount}.`);
    // "1m5" can mean 1.5 m or 1.05 m.
    if (subunitCount === 100 && term.unitText === '' && !/^\d\d$/.test(term.numberText)) {
      throw new InputError('Centimetres need two digits, like 1m05 or 1m50.');
    }
    magnitude += term.value * unit.factor;
    previousTerm = term;
    previousUnit = unit;
  }
  return magnitude;
}

function normalizeUnsignedField(text: string, quantityName: string): string {
  return requireUnsignedText(normalizeField(text, `Enter a ${quantityName}.`), quantityName);
}

function parseWithSign(text: string, parseUnsigned: (unsignedText: string) => number): number {
  const { sign, unsignedText } = splitSign(text);
  const magnitude = parseUnsigned(unsignedText);
  return magnitude === 0 ? 0 : sign * magnitude;
}

function parseSignedLengthM(text: string, defaultUnit: LengthUnit): number {
  return parseWithSign(text, (unsignedText) => parseMagnitude(unsignedText, LENGTH, defaultUnit));
}

export function parseSignedNumber(text: string): number {
  return parseWithSign(normalizeField(text, 'Enter a number.'), parseUnsignedNumber);
}

export function parseLengthM(text: string, defaultUnit: LengthUnit): number {
  return parseMagnitude(normalizeUnsignedField(text, 'number'), LENGTH, defaultUnit);
}

export function parseTideHeightM(text: string, defaultUnit: LengthUnit): number {
  return parseSignedLengthM(normalizeField(text, 'Enter a height.'), defaultUnit);
}

/** A drying height ("dries 1.2", "-1.2") is negative. */
export function parseChartedDepthM(text: string, defaultUnit: LengthUnit): number {
  const depthText = normalizeField(text, 'Enter a depth.');
  const heightText = depthText.replace(
    /^dr(?:ies|ying|y)?(?: height| to)?(?:\.(?!\d)|:)? ?| ?\(?dr(?:ies|ying|y)?\.?\)?$/i,
    '',
  );
  if (heightText === depthText) return parseSignedLengthM(depthText, defaultUnit);
  if (/^[+-]/.test(heightText)) throw new InputError('Use “dries” or a sign, not both.');
  return parseSignedLengthM(`-${heightText}`, defaultUnit);
}

export function parseDistanceNm(text: string, defaultUnit: DistanceUnit): number {
  const distanceText = normalizeUnsignedField(text, 'distance').replace(/([\d.,]) ?miles?$/i, (_, digit: string) => {
    if (defaultUnit === 'km') throw new InputError('Miles could be nautical or statute. Use nm or mi.');
    return digit + defaultUnit;
  });
  return parseMagnitude(distanceText, DISTANCE, defaultUnit);
}

export function parseSpeedKn(text: string, defaultUnit: SpeedUnit): number {
  return parseMagnitude(normalizeUnsignedField(text, 'speed'), SPEED, defaultUnit);
}

export function parsePressureHpa(text: string, defaultUnit: PressureUnit): number {
  const pressureHpa = parseMagnitude(normalizeUnsignedField(text, 'pressure'), PRESSURE, defaultUnit);
  if (pressureHpa >= MIN_PRESSURE_HPA && pressureHpa <= MAX_PRESSURE_HPA) return pressureHpa;
  const fractionDigits = defaultUnit === 'inHg' ? 1 : 0;
  const minText = formatNumber(MIN_PRESSURE_HPA / HPA_PER_PRESSURE_UNIT[defaultUnit], fractionDigits, 'up');
  const maxText = formatNumber(MAX_PRESSURE_HPA / HPA_PER_PRESSURE_UNIT[defaultUnit], fractionDigits, 'down');
  throw new InputError(`Pressure must be between ${minText} and ${maxText} ${defaultUnit}. Check the unit.`);
}

/** A bare number is minutes, and "1:30" is hours and minutes. */
export function parseDurationMin(text: string): number {
  const durationText = normalizeUnsignedField(text, 'duration');
  const clockMatch = /^(\d+):(\d+)(?::(\d\d))?(?: ?(?:h|hrs?|hours?))?$/i.exec(durationText);
  if (!clockMatch) return parseMagnitude(durationText, DURATION, 'min');
  const [, hours, minutes = '', seconds = '0'] = clockMatch;
  if (minutes.length !== 2) throw new InputError('Minutes need two digits, like 1:05.');
  return parseMagnitude(`${hours}h${minutes}m${seconds}s`, DURATION, 'min');
}

function parseDirectionDeg(directionText: string): number {
  const abbreviation = directionText.toUpperCase().replace(/ORTH|OUTH|AST|EST|[ -]/g, '');
  const pointIndex = COMPASS_POINTS.indexOf(abbreviation);
  if (pointIndex >= 0) return (pointIndex * 360) / COMPASS_POINTS.length;
  const numberText = /^([\d.,]+) ?(?:[°*]|degs?\.?|degrees?)?$/i.exec(directionText)?.[1];
  if (numberText === undefined) throw new InputError('That is not a bearing. Write it like 045, 250°M or SW.');
  const bearingDeg = parseUnsignedNumber(numberText);
  if (bearingDeg > 360) throw new InputError('A bearing must be between 0 and 360.');
  return bearingDeg % 360;
}

export function parseBearing(text: string, defaultReference: BearingReference = 'true'): Bearing {
  const bearingText = normalizeUnsignedField(text, 'bearing');
  const referenceMatch = / ?\(?(?:(true|(?<![ae]s)t)|m|mag|magnetic)\.?\)?$/i.exec(bearingText);
  if (!referenceMatch) return { bearingDeg: parseDirectionDeg(bearingText), reference: defaultReference };
  return {
    bearingDeg: parseDirectionDeg(bearingText.slice(0, referenceMatch.index)),
    reference: referenceMatch[1] ? 'true' : 'magnetic',
  };
}

/** Accepts "5", "5:1", "1:5", "5 to 1" and "5x". */
export function parseScopeRatio(text: string): number {
  const scopeText = normalizeUnsignedField(text, 'scope');
  const ratioMatch = /^(.+?) ?(?::|to) ?(.+)$/i.exec(scopeText) ?? /^([\d.,]+) ?\/ ?([\d.,]+)$/.exec(scopeText);
  const operandTexts = ratioMatch?.slice(1) ?? [scopeText.replace(/^[x×*] ?| ?(?:[x×*]|times)$/i, ''), '1'];
  const operands = operandTexts.map(parseUnsignedNumber);
  if (!operands.includes(1)) throw new InputError('One side of the ratio must be 1, like 5:1.');
  if (Math.min(...operands) < 1)
    throw new InputError('Scope cannot be below 1: the anchor would not reach the bottom.');
  return Math.max(...operands);
}
