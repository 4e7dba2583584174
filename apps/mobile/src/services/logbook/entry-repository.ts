import { MINUTE_MS } from '@skipper/geo';
import { and, desc, eq, gte, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Orm } from '../../db/database';
import { logEntries, voyages } from '../../db/schema/logbook';
import type { Clock } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import type { LiveFix } from '../location/fix-filter';
import { computeAgeMs, getInstant } from '../runtime/time';
import { computeSearchText, createSearchConditions } from './search-index';

export type LogEntry = typeof logEntries.$inferSelect;
export type NewLogEntry = Omit<typeof logEntries.$inferInsert, 'searchText'>;
export type EntryValues = Partial<NewLogEntry> & Pick<LogEntry, 'type'>;
type EntryPosition = Pick<LogEntry, 'lat' | 'lon' | 'accuracyM' | 'fixAgeMs'>;

export interface EntryFilter {
  readonly voyageId: string | null;
  /** An entry must contain every word. */
  readonly searchText: string;
  readonly limit: number;
}

/** Orders the entries that share one occurredAtMs. Every index ends with it. */
const INSERTION_ORDER = sql`${logEntries}.rowid`;

/** A new updatedAtMs that exceeds the stored one even if the clock was set back, so that an edit wins a merge. */
export function computeUpdateTime(table: { readonly updatedAtMs: SQLiteColumn }, clock: Clock): SQL {
  return sql`max(${table.updatedAtMs} + 1, ${clock.getTimeMs()})`;
}

export function getFixPosition(fix: LiveFix | null, clock: Clock): EntryPosition {
  if (!fix) return { lat: null, lon: null, accuracyM: null, fixAgeMs: null };
  const { lat, lon, accuracyM, measuredAt } = fix;
  return { lat, lon, accuracyM, fixAgeMs: Math.round(computeAgeMs(measuredAt, getInstant(clock))) };
}

/** Completes values with a new id, the present time and the phone's zone. */
export function createEntry({ clock, device }: Pick<Platform, 'clock' | 'device'>, values: EntryValues): NewLogEntry {
  const timeMs = clock.getTimeMs();
  const times = { occurredAtMs: timeMs, createdAtMs: timeMs, updatedAtMs: timeMs };
  return { id: device.createUuid(), timeZone: clock.getTimeZone(), ...times, ...values };
}

/** The voyage that was open at timeMs. A typed time has no seconds, so the voyage's whole first minute counts. */
export async function findVoyageId(orm: Orm, timeMs: number): Promise<string | null> {
  const [voyage] = await orm
    .select({ id: voyages.id })
    .from(voyages)
    .where(
      and(lt(voyages.startedAtMs, timeMs + MINUTE_MS), or(isNull(voyages.endedAtMs), gte(voyages.endedAtMs, timeMs))),
    )
    .orderBy(desc(voyages.startedAtMs))
    .limit(1);
  return voyage?.id ?? null;
}

/** Unless entry names its voyage, it joins the one that was open at its time. */
export async function insertEntry(orm: Orm, entry: NewLogEntry): Promise<void> {
  const voyageId = entry.voyageId ?? (await findVoyageId(orm, entry.occurredAtMs));
  await orm
    .insert(logEntries)
    .values({ ...entry, voyageId, searchText: computeSearchText(entry) })
    .onConflictDoNothing();
}

export async function selectEntry(orm: Orm, entryId: string): Promise<LogEntry | null> {
  const [entry] = await orm.select().from(logEntries).where(eq(logEntries.id, entryId));
  return entry ?? null;
}

export async function updateEntry(
  orm: Orm,
  clock: Clock,
  entryId: string,
  changes: Partial<NewLogEntry>,
): Promise<void> {
  const searchText = computeSearchText({ ...(await selectEntry(orm, entryId)), ...changes });
  await orm
    .update(logEntries)
    .set({ ...changes, searchText, updatedAtMs: computeUpdateTime(logEntries, clock) })
    .where(eq(logEntries.id, entryId));
}

/** Most recent first. */
export async function selectEntries(orm: Orm, { voyageId, searchText, limit }: EntryFilter): Promise<LogEntry[]> {
  const conditions = await createSearchConditions(orm, searchText);
  if (voyageId !== null) conditions.push(eq(logEntries.voyageId, voyageId));
  return orm
    .select()
    .from(logEntries)
    .where(and(...conditions))
    .orderBy(desc(logEntries.occurredAtMs), desc(INSERTION_ORDER))
    .limit(limit);
}

/** Oldest first. */
export function selectVoyageEntries(orm: Orm, voyageId: string): PromiseLike<LogEntry[]> {
  return orm
    .select()
    .from(logEntries)
    .where(eq(logEntries.voyageId, voyageId))
    .orderBy(logEntries.occurredAtMs, INSERTION_ORDER);
}
