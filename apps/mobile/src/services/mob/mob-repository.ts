import { desc, eq, isNull } from 'drizzle-orm';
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

export async function loadOpenEvent(orm: Orm, now: Instant): Promise<MobEvent | null> {
  const [event] = await orm
    .select({ id: mobEvents.id, startedAtMs: mobEvents.startedAtMs, targetMarkId: mobEvents.targetMarkId })
    .from(mobEvents)
    .where(isNull(mobEvents.recoveredAtMs))
    .orderBy(desc(mobEvents.startedAtMs));
  if (!event) return null;
  const rows = await orm.select().from(mobMarks).where(eq(mobMarks.eventId, event.id)).orderBy(mobMarks.markIndex);
  return { ...event, marks: rows.map((row) => convertRowToMark(row, now)) };
}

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
}
