import { METERS_PER_INCH } from '../units';

/** 'down' is towards negative infinity, 'up' towards positive infinity; 'nearest' rounds a tie away from zero. */
export type Rounding = 'nearest' | 'down' | 'up';

export const MINUS_SIGN = '−';
/** A difference below this fraction of the last digit is floating-point error. */
const ROUNDING_TOLERANCE = 1e-7;

export function roundNumber(value: number, fractionDigits: number, rounding: Rounding = 'nearest'): number {
  const scale = 10 ** fractionDigits;
  const scaledValue = value * scale;
  let integer: number;
  if (rounding === 'down') integer = Math.floor(scaledValue + ROUNDING_TOLERANCE);
  else if (rounding === 'up') integer = Math.ceil(scaledValue - ROUNDING_TOLERANCE);
  else integer = Math.sign(scaledValue) * Math.round(Math.abs(scaledValue) + ROUNDING_TOLERANCE);
  return integer === 0 ? 0 : integer / scale;
}

/** Returns an em dash for a value that is not finite. */
export function formatNumber(value: number, fractionDigits: number, rounding: Rounding = 'nearest'): string {
  if (!Number.isFinite(value)) return '—';
  const roundedValue = roundNumber(value, fractionDigits, rounding);
  return (roundedValue < 0 ? MINUS_SIGN : '') + Math.abs(roundedValue).toFixed(fractionDigits);
}

/** Formats a non-negative value with leading zeros. */
export function padNumber(value: number, integerDigits: number, fractionDigits = 0): string {
  return value.toFixed(fractionDigits).padStart(integerDigits + (fractionDigits > 0 ? fractionDigits + 1 : 0), '0');
}

/** Formats to the nearest inch: '6 ft 6 in', '6 ft'. */
export function formatFeetAndInches(lengthM: number): string {
  const signedInches = roundNumber(lengthM / METERS_PER_INCH, 0);
  const inches = Math.abs(signedInches);
  const feetText = `${signedInches < 0 ? MINUS_SIGN : ''}${Math.floor(inches / 12)} ft`;
  return inches % 12 === 0 ? feetText : `${feetText} ${inches % 12} in`;
}
