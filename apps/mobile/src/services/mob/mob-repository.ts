import { eq, isNull, notInArray } from 'drizzle-orm';
import type { Orm } from '../../db/database';
import { mobEvents, mobMarks } from '../../db/schema/mob';
import type { Instant } from '../runtime/time';
import type { MobEvent, MobMark } from './mob-state';

function convertRowToMark(row: typeof mobMarks.$inferSelect, now: Instant): MobMark {
  const { id, markedAtMs, lat, lon, accuracyM, fixOffsetMs, isAwaitingFix } = row;
  const hasPosition = lat !== null && lon !== null && accuracyM !== null && fixOffsetMs !== null;
  return {
    id,
    markedAt: { timeMs: markedAtMs, monotonicTimeMs: now.monotonicTimeMs - Math.max(0, now.timeMs - markedAtMs) },
    position: hasPosition ? { lat, lon, accuracyM, fixOffsetMs } : null,
    isAwaitingFix,
  };
}

/** Oldest first. There are several only after an event was opened while the database could not be read. */
export async function loadOpenEvents(orm: Orm, now: Instant): Promise<MobEvent[]> {
  const eventRows = await orm
    .select()
    .from(mobEvents)
    .where(isNull(mobEvents.recoveredAtMs))
    .orderBy(mobEvents.startedAtMs);
  const events = [];
  for (const { id, startedAtMs, targetMarkId } of eventRows) {
    const markRows = await orm.select().from(mobMarks).where(eq(mobMarks.eventId, id)).orderBy(mobMarks.markIndex);
    events.push({ id, startedAtMs, targetMarkId, marks: markRows.map((row) => convertRowToMark(row, now)) });
  }
  return events;
}

/** Also deletes each event whose marks were all merged into this one. */
export async function saveEvent(
  orm: Orm,
  { marks, ...event }: MobEvent & { updatedAtMs: number; recoveredAtMs: number | null },
): Promise<void> {
  await orm.insert(mobEvents).values(event).onConflictDoUpdate({ target: mobEvents.id, set: event });
  for (const [markIndex, { id, markedAt, position, isAwaitingFix }] of marks.entries()) {
    const { id: eventId, updatedAtMs } = event;
    const row = { id, eventId, updatedAtMs, markIndex, markedAtMs: markedAt.timeMs, isAwaitingFix, ...position };
    await orm.insert(mobMarks).values(row).onConflictDoUpdate({ target: mobMarks.id, set: row });
  }
  await orm.delete(mobEvents).where(notInArray(mobEvents.id, orm.select({ id: mobMarks.eventId }).from(mobMarks)));
}
