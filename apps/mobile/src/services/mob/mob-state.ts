import { isFixAccurate } from '@skipper/anchor';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Position } from '@skipper/geo';
import type { LiveFix } from '../location/fix-filter';
import { computeAgeMs, type Instant } from '../runtime/time';

/** At 6 kn the boat covers 30 m in this time. */
export const MAXIMUM_MARK_FIX_OFFSET_MS = 10_000;
/** A tap this long after the previous one is a new emergency, and its mark becomes the target. */
const NEW_TARGET_INTERVAL_MS = HOUR_MS;
/** An older fix is usually from the last time that the app was open, and can be miles from the tap. */
const MAXIMUM_TARGET_FIX_AGE_MS = 5 * MINUTE_MS;
/** About 6 kn. */
const ASSUMED_SPEED_MPS = 3;

export interface MarkPosition extends Position {
  readonly accuracyM: number;
  /** The time of the fix minus the time of the tap: negative for an old fix. */
  readonly fixOffsetMs: number;
}

export interface MobMark {
  readonly id: string;
  readonly markedAt: Instant;
  readonly position: MarkPosition | null;
  /** The tap had no fix, or an old or inaccurate one. */
  readonly isAwaitingFix: boolean;
}

export interface MobEvent {
  readonly id: string;
  readonly startedAtMs: number;
  readonly marks: readonly MobMark[];
  readonly targetMarkId: string;
}

function createMarkPosition({ lat, lon, accuracyM }: LiveFix, fixOffsetMs: number): MarkPosition {
  return { lat, lon, accuracyM, fixOffsetMs: Math.round(fixOffsetMs) };
}

function estimateErrorM({ accuracyM, fixOffsetMs }: MarkPosition): number {
  return accuracyM + (Math.abs(fixOffsetMs) / SECOND_MS) * ASSUMED_SPEED_MPS;
}

function shouldReplaceTarget(target: MarkPosition, candidate: MarkPosition): boolean {
  const isUsable = isFixAccurate(target) && target.fixOffsetMs >= -MAXIMUM_TARGET_FIX_AGE_MS;
  return !isUsable && estimateErrorM(candidate) < estimateErrorM(target);
}

/** Appends the marks of laterEvent to event. */
export function mergeEvents(event: MobEvent, laterEvent: MobEvent): MobEvent {
  const isNewTarget = laterEvent.marks.every((laterMark) =>
    event.marks.every(({ markedAt }) => computeAgeMs(markedAt, laterMark.markedAt) > NEW_TARGET_INTERVAL_MS),
  );
  const { targetMarkId } = isNewTarget ? laterEvent : event;
  return { ...event, marks: [...event.marks, ...laterEvent.marks], targetMarkId };
}

export function getTargetMark(event: MobEvent): MobMark | undefined {
  return event.marks.find(({ id }) => id === event.targetMarkId);
}

export function addMark(event: MobEvent | null, tap: { id: string; fix: LiveFix | null; now: Instant }): MobEvent {
  const { id, fix, now } = tap;
  const position = fix && createMarkPosition(fix, 0 - computeAgeMs(fix.measuredAt, now));
  const isAwaitingFix = !position || !isFixAccurate(position) || position.fixOffsetMs < -MAXIMUM_MARK_FIX_OFFSET_MS;
  const mark = { id, markedAt: now, position, isAwaitingFix };
  const newEvent = { id, startedAtMs: now.timeMs, marks: [mark], targetMarkId: id };
  return event ? mergeEvents(event, newEvent) : newEvent;
}

/** Gives fix to each mark that has no position, and adds it as a second mark beside each doubtful position. */
export function attachFix(event: MobEvent, fix: LiveFix, createId: () => string): MobEvent {
  const isAccurate = isFixAccurate(fix);
  const needsFix = (mark: MobMark): boolean => mark.isAwaitingFix && (isAccurate || !mark.position);
  if (!event.marks.some(needsFix)) return event;
  let { targetMarkId } = event;
  const marks = event.marks.flatMap((mark) => {
    if (!needsFix(mark)) return [mark];
    const position = createMarkPosition(fix, computeAgeMs(mark.markedAt, fix.measuredAt));
    if (!mark.position) return [{ ...mark, position, isAwaitingFix: !isAccurate }];
    const completedMark = { ...mark, isAwaitingFix: false };
    const id = createId();
    if (mark.id === targetMarkId && shouldReplaceTarget(mark.position, position)) targetMarkId = id;
    return [completedMark, { ...completedMark, id, position }];
  });
  return { ...event, marks, targetMarkId };
}
