// An angle text is one latitude or longitude without its hemisphere, such as "-0 30" or "50°45.1'".
import { computeDistanceM } from '../../geodesy';
import { InputError } from '../../input-error';
import type { Position } from '../../types';

export const UNCLEAR_POSITION_MESSAGE =
  'It is unclear which numbers are the position. Write it like 50°45.1′N 1°18.4′W.';
export const MULTIPLE_POSITIONS_MESSAGE = 'That is more than one position. Enter just one.';

/** Two notations of one position differ by up to this distance through rounding. */
const SAME_POSITION_TOLERANCE_M = 30;

/** Regular expression source for the text between degrees, minutes and seconds. */
export const COMPONENT_SEPARATOR = `(?: ?[°'":][ -]?|[ -])`;

export function splitComponents(angleText: string): string[] {
  return angleText.match(/[\d.,]+/g) ?? [];
}

/** Returns the notation without its sign and digits, so that two angles in one notation compare equal. */
export function getNotation(angleText: string): string {
  return angleText
    .replace(/^[+-]/, '')
    .replace(/\d+/g, '0')
    .replace(/,/g, '.')
    .replace(/ ?([°'":]) ?/g, '$1');
}

/** The order of the components gives their units. The sign applies to their sum. */
export function parseAngleDeg(angleText: string): number {
  const components = splitComponents(angleText).map((component) => Number(component.replace(',', '.')));
  const [degrees = NaN, minutes = 0, seconds = 0] = components;
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  if (components.length > 3 || Number.isNaN(magnitudeDeg)) throw new InputError(UNCLEAR_POSITION_MESSAGE);
  if (minutes >= 60) throw new InputError('Minutes must be less than 60.');
  if (seconds >= 60) throw new InputError('Seconds must be less than 60.');
  return angleText.startsWith('-') ? -magnitudeDeg : magnitudeDeg;
}

export function createPosition(lat: number, lon: number): Position {
  if (Math.abs(lat) > 90) throw new InputError('Latitude cannot be more than 90°. It comes before the longitude.');
  if (Math.abs(lon) > 180) throw new InputError('Longitude cannot be more than 180°.');
  // Adding 0 converts -0 to 0.
  return { lat: lat + 0, lon: lon + 0 };
}

/** Returns position, provided that otherPositions only repeat it. */
export function requireSinglePosition(position: Position, otherPositions: readonly Position[]): Position {
  if (otherPositions.every((other) => computeDistanceM(position, other) <= SAME_POSITION_TOLERANCE_M)) return position;
  throw new InputError(MULTIPLE_POSITIONS_MESSAGE);
}
