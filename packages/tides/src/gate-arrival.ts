import { getGateStatus, type GateSchedule, type GateWindow } from './gates';

export type GateArrival =
  | { readonly state: 'open'; readonly window: GateWindow }
  | { readonly state: 'early' | 'late'; readonly window: GateWindow; readonly differenceMs: number }
  | { readonly state: 'closed' }
  | { readonly state: 'unknown' };

/** Compares arrivalMs with the nearest window. The state is 'closed' when no window adjoins the closed period. */
export function findGateArrival(schedule: GateSchedule, arrivalMs: number): GateArrival {
  const status = getGateStatus(schedule, arrivalMs);
  if (status.state !== 'closed') return status;
  const knownSinceMs = schedule.unknownRanges.filter(({ endMs }) => endMs < arrivalMs).at(-1)?.endMs ?? -Infinity;
  const previousWindow = schedule.windows.filter(({ endMs }) => endMs >= knownSinceMs && endMs < arrivalMs).at(-1);
  const { nextWindow } = status;
  const lateMs = arrivalMs - (previousWindow?.endMs ?? -Infinity);
  const earlyMs = (nextWindow?.startMs ?? Infinity) - arrivalMs;
  if (previousWindow && lateMs < earlyMs) return { state: 'late', window: previousWindow, differenceMs: lateMs };
  return nextWindow ? { state: 'early', window: nextWindow, differenceMs: earlyMs } : { state: 'closed' };
}
