import { computeAngleDifferenceDeg, formatDuration, MINUTE_MS } from '@skipper/geo';
import { findGateArrival, type GateSchedule } from '@skipper/tides';
import { formatNearbyTime } from '../../components/planning/planning-text';
import { formatRangeOffset } from '../../format/date-time';

export interface GateText {
  readonly state: 'open' | 'closed' | 'unknown';
  readonly status: string;
  readonly detail: string;
}

export function describeGateArrival(schedule: GateSchedule, arrivalMs: number, timeZone: string): GateText {
  const arrival = findGateArrival(schedule, arrivalMs);
  if (arrival.state === 'unknown') return { state: 'unknown', status: 'not known', detail: 'No tides for that time' };
  if (arrival.state === 'closed')
    return { state: 'closed', status: 'closed', detail: 'No opening known near that time' };
  const { window } = arrival;
  const [start, end] = [window.startMs, window.endMs].map((timeMs) => formatNearbyTime(timeMs, arrivalMs, timeZone));
  const limits =
    window.isStartKnown && window.isEndKnown
      ? `${start}–${end}`
      : (window.isStartKnown && `from ${start}`) || `until ${window.isEndKnown ? '' : 'at least '}${end}`;
  const detail = `Passable ${limits} ${formatRangeOffset(window, timeZone)}`;
  if (arrival.state === 'open') return { state: 'open', status: 'open', detail };
  const difference = formatDuration(Math.max(MINUTE_MS, arrival.differenceMs));
  return { state: 'closed', status: `${difference} ${arrival.state}`, detail };
}

/** The true wind angle: '45° to starboard', 'dead ahead'. */
export function describeWindAngle(courseDeg: number, windFromDeg: number): string {
  const angleDeg = Math.round(computeAngleDifferenceDeg(courseDeg, windFromDeg));
  if (angleDeg % 180 === 0) return angleDeg === 0 ? 'dead ahead' : 'dead astern';
  return `${Math.abs(angleDeg)}° to ${angleDeg < 0 ? 'port' : 'starboard'}`;
}
