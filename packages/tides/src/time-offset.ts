import { InputError, padNumber, parseDurationMin } from '@skipper/geo';

function parseMagnitudeMin(text: string): number {
  // "0130" is the almanac's spelling, and "1.30" the decimal keypad's.
  const clockMatch = /^(?:(\d\d|0)|(\d{1,2})[.,:])(\d\d)$/.exec(text);
  if (clockMatch) {
    if (Number(clockMatch[3]) > 59) throw new InputError('The minutes must be 00 to 59, such as 0130.');
    return Number(clockMatch[1] ?? clockMatch[2]) * 60 + Number(clockMatch[3]);
  }
  if (/^0+$/.test(text)) return 0;
  // A bare number up to 12 could be hours or minutes, and one with three digits could be minutes or "hmm".
  if (/^[\d.,]*$/.test(text) && !/^(1[3-9]|[2-9]\d)$/.test(text)) {
    throw new InputError('That could be hours or minutes. Enter four digits, such as 0200 or 0040.');
  }
  return Math.round(parseDurationMin(text));
}

/** Parses a signed time difference, such as "−0:40", "+0200" or "2 h". */
export function parseTimeOffsetMin(text: string): number {
  const trimmedText = text.trim();
  const magnitudeMin = parseMagnitudeMin(trimmedText.replace(/^[-+−–]\s*/, ''));
  return /^[-−–]/.test(trimmedText) ? 0 - magnitudeMin : magnitudeMin;
}

/** '−0:40', '+2:00' */
export function formatTimeOffset(offsetMin: number): string {
  const magnitudeMin = Math.abs(offsetMin);
  return `${offsetMin < 0 ? '−' : '+'}${Math.floor(magnitudeMin / 60)}:${padNumber(magnitudeMin % 60, 2)}`;
}
