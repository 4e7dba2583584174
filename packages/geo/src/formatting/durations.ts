import { MINUTE_MS, SECOND_MS } from '../units';
import { MINUS_SIGN, padNumber } from './numbers';

function joinUnits(majorCount: number, majorUnit: string, minorCount: number, minorUnit: string): string {
  return minorCount === 0 ? `${majorCount} ${majorUnit}` : `${majorCount} ${majorUnit} ${minorCount} ${minorUnit}`;
}

/** Rounds to the last unit shown: '40 s', '5 min', '1 h 52 min', '6 h', '7 d 20 h'. */
export function formatDuration(durationMs: number): string {
  if (!Number.isFinite(durationMs)) return '—';
  const seconds = Math.round(durationMs / SECOND_MS);
  if (seconds < 0) return MINUS_SIGN + formatDuration(-durationMs);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(durationMs / MINUTE_MS);
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return joinUnits(Math.floor(minutes / 60), 'h', minutes % 60, 'min');
  const hours = Math.round(minutes / 60);
  return joinUnits(Math.floor(hours / 24), 'd', hours % 24, 'h');
}

/** A negative ageMs, which a clock change can cause, is formatted as 0. */
export function formatAge(ageMs: number): string {
  return `${formatDuration(Math.max(0, ageMs))} ago`;
}

/** Formats completed seconds: '02:14', '1:02:14'. A negative durationMs is formatted as 0. */
export function formatStopwatch(durationMs: number): string {
  const seconds = Math.floor(Math.max(0, durationMs) / SECOND_MS);
  const minutesAndSeconds = `${padNumber(Math.floor(seconds / 60) % 60, 2)}:${padNumber(seconds % 60, 2)}`;
  return seconds < 3600 ? minutesAndSeconds : `${Math.floor(seconds / 3600)}:${minutesAndSeconds}`;
}
