// Positions whose angles have no marker. South and west are negative.
import { InputError } from '../../input-error';
import type { Position } from '../../types';
import {
  COMPONENT_SEPARATOR,
  createPosition,
  getNotation,
  MULTIPLE_POSITIONS_MESSAGE,
  parseAngleDeg,
  splitComponents,
} from './angle-text';

interface Split {
  readonly firstText: string;
  readonly separator: string;
  readonly secondText: string;
}

const ANGLE_PATTERN = new RegExp(
  `^[+-]?(?:\\d{1,3}|(?=\\.))(?:${COMPONENT_SEPARATOR}\\d\\d?){0,2}(?:[.,]\\d+)?(?: ?[°'"])?$`,
);
const NUMERIC_RUN_PATTERN = /[+-]?(?:(?<![a-z])[.,])?\d(?:[\d\s°'":.,;/|+-]*\d)?(?: ?[°'"])?/gi;
const PRECISE_PAIR_PATTERN = /(?<![\d.+-])([+-]?\d{1,3}\.\d{4,})([\s,;/]{1,3})([+-]?\d{1,3}\.\d{4,})/g;

function isPlausibleSplit({ firstText, separator, secondText }: Split): boolean {
  if (!ANGLE_PATTERN.test(firstText) || !ANGLE_PATTERN.test(secondText)) return false;
  // "50° 45.1'" is a single angle.
  if (separator === ' ' && ANGLE_PATTERN.test(`${firstText} ${secondText}`)) {
    return getNotation(firstText) === getNotation(secondText) || (firstText.endsWith('°') && secondText.includes('°'));
  }
  if (splitComponents(firstText).length === splitComponents(secondText).length) return true;
  return [firstText, secondText].every((angleText) => /^[+-]?[\d.,]+(?:$| ?°)/.test(angleText));
}

function splitNumericRun(runText: string): Split[] {
  return Array.from(runText.matchAll(/\s?[,;/|]\s?|\s/g), ({ 0: separator, index }) => ({
    firstText: runText.slice(0, index),
    separator,
    secondText: runText.slice(index + separator.length),
  })).filter(isPlausibleSplit);
}

function selectSplit(splits: readonly Split[]): Split[] {
  const isSingleNumber = splits.some(
    ({ firstText, separator, secondText }) => separator === ',' && ANGLE_PATTERN.test(`${firstText},${secondText}`),
  );
  if (isSingleNumber || splits.length > 1) {
    throw new InputError('The comma could be a decimal mark or separate the two values. Write it like 50.5, -1.3.');
  }
  return [...splits];
}

/** Among words, whole numbers are house numbers, dates or times. */
function hasAngleNotation({ firstText, secondText }: Split): boolean {
  return /[.,°]/.test(firstText) && /[.,°]/.test(secondText);
}

/** Returns null when text has no pair of angles. hasOtherText is true when words or links surround the numbers. */
export function parseSignedPosition(text: string, hasOtherText: boolean, isLongitudeFirst: boolean): Position | null {
  let splits = (text.match(NUMERIC_RUN_PATTERN) ?? []).flatMap((runText) =>
    selectSplit(splitNumericRun(runText).filter((split) => !hasOtherText || hasAngleNotation(split))),
  );
  if (splits.length === 0 && (hasOtherText || text.includes(':'))) {
    // Decimal degrees beside another number, as in "12:00 50.7521, -1.3076".
    splits = Array.from(text.matchAll(PRECISE_PAIR_PATTERN), ([, firstText = '', separator = '', secondText = '']) => ({
      firstText,
      separator,
      secondText,
    }));
  }
  if (splits.length > 1) throw new InputError(MULTIPLE_POSITIONS_MESSAGE);
  if (!splits[0]) return null;
  const firstDeg = parseAngleDeg(splits[0].firstText);
  const secondDeg = parseAngleDeg(splits[0].secondText);
  return isLongitudeFirst ? createPosition(secondDeg, firstDeg) : createPosition(firstDeg, secondDeg);
}

/** Returns each pair of decimal degrees that has at least four fraction digits. */
export function findPrecisePositions(text: string): Position[] {
  return Array.from(text.matchAll(PRECISE_PAIR_PATTERN), (match) => ({ lat: Number(match[1]), lon: Number(match[3]) }));
}
