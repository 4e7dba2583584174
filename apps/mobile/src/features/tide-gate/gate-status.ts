import { DAY_MS, formatClockTime, formatDuration, formatWeekday, HOUR_MS } from '@skipper/geo';
import {
  findGateSchedule,
  getGateStatus,
  padRange,
  type Gate,
  type GateSchedule,
  type GateStatus,
} from '@skipper/tides';

/** Longer than a cycle of springs and neaps. */
const SEARCH_DAY_COUNT = 16;

interface StatusText {
  readonly state: GateStatus['state'];
  readonly title: string;
  /** When the gate next opens or closes, if that is known. */
  readonly changeMs: number | null;
  readonly detail: string;
}

/** Returns the schedule that describeGateStatus needs at any time of the day that starts at startMs. */
export function findUpcomingSchedule(gate: Gate, startMs: number): GateSchedule {
  return findGateSchedule(gate, { startMs, endMs: startMs + (SEARCH_DAY_COUNT + 1) * DAY_MS });
}

export function describeGateStatus(schedule: GateSchedule, nowMs: number, timeZone: string): StatusText {
  const status = getGateStatus(schedule, nowMs);
  const { state } = status;
  if (state === 'unknown')
    return {
      state,
      title: 'No tide data for now',
      changeMs: null,
      detail: 'The almanac entries don’t cover the present time.',
    };
  const [title, verb] = state === 'open' ? ['Passable now', 'Closes'] : ['Closed now', 'Opens'];
  const untilMs = state === 'open' ? status.window.endMs : (status.nextWindow?.startMs ?? status.knownUntilMs);
  if (state === 'open' ? status.window.isEndKnown : status.nextWindow) {
    return {
      state,
      title,
      changeMs: untilMs,
      detail: untilMs > nowMs ? `${verb} in ${formatDuration(untilMs - nowMs)}` : `${verb} now`,
    };
  }
  const detail =
    untilMs === schedule.range.endMs
      ? `No change in the next ${SEARCH_DAY_COUNT} days`
      : `No tide data after ${formatClockTime(untilMs, timeZone)} ${formatWeekday(untilMs, timeZone)}`;
  return { state, title, changeMs: null, detail };
}

/** Returns null when gates is empty, or when the state of any gate is unknown at nowMs. */
export function summarizeGates(
  gates: readonly (Gate & { readonly name: string })[],
  nowMs: number,
): { badge: string; summary: string } | null {
  const range = padRange({ startMs: nowMs, endMs: nowMs }, HOUR_MS);
  const states = gates.map((gate) => getGateStatus(findGateSchedule(gate, range), nowMs).state);
  const [firstGate] = gates;
  if (!firstGate || states.includes('unknown')) return null;
  const openCount = states.filter((state) => state === 'open').length;
  if (gates.length > 1) return { badge: `${openCount}/${gates.length} open`, summary: 'Saved gates' };
  return { badge: openCount > 0 ? 'Passable' : 'Closed', summary: firstGate.name };
}
