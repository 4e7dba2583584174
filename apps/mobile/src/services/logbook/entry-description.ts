import { isFixAccurate } from '@skipper/anchor';
import { formatDateWithYear, formatDuration, formatUtcOffset, MINUTE_MS, SECOND_MS, type Position } from '@skipper/geo';
import { formatDateTime } from '../../format/date-time';
import { joinDetails } from '../../format/details';
import { formatBearing, UNKNOWN_VALUE, type FormattedQuantity, type UnitFormatter } from '../../format/unit-formatter';
import type { LogEntry } from './entry-repository';

/** An older fix is shown with its age. */
const MAXIMUM_UNMARKED_FIX_AGE_MS = 30 * SECOND_MS;
const MAXIMUM_UNMARKED_DELAY_MS = 5 * MINUTE_MS;

export const ENTRY_TYPE_NAMES: Readonly<Record<LogEntry['type'], string>> = {
  text: 'Note',
  photo: 'Photo',
  video: 'Video',
  audio: 'Voice note',
  cloud: 'Cloud scan',
  snapshot: 'Snapshot',
  hourly: 'Hourly log',
  voyage: 'Voyage',
  anchor: 'Anchor',
  alarm: 'Alarm',
  mob: 'Man overboard',
};

/** Whether the entry's time and position are measurements, which the user cannot change. */
export function isMeasuredEntry({ type }: Pick<LogEntry, 'type'>): boolean {
  return !['text', 'photo', 'video', 'audio', 'cloud'].includes(type);
}

export function getEntryPosition({ lat, lon }: Pick<LogEntry, 'lat' | 'lon'>): Position | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** 'fix 4 min old', or null for a fix that was current. A negative fixAgeMs is the first fix after a MOB mark. */
export function describeFixAge({ fixAgeMs }: LogEntry): string | null {
  if (fixAgeMs === null || Math.abs(fixAgeMs) <= MAXIMUM_UNMARKED_FIX_AGE_MS) return null;
  return `fix ${formatDuration(Math.abs(fixAgeMs))} ${fixAgeMs > 0 ? 'old' : 'later'}`;
}

/** The position, with the fix's age and accuracy when either is poor. */
export function describeEntryPosition(entry: LogEntry, units: UnitFormatter): string | null {
  const position = getEntryPosition(entry);
  const { accuracyM } = entry;
  const accuracyText = accuracyM !== null && !isFixAccurate({ accuracyM }) && `±${units.formatRange(accuracyM).text}`;
  return position && joinDetails(units.formatPosition(position), accuracyText, describeFixAge(entry));
}

/** The readings that entry holds. includesMissing adds those of the phone's own sensors as unknown values. */
export function listEntryReadings(
  entry: LogEntry,
  units: UnitFormatter,
  includesMissing = false,
): { label: string; quantity: FormattedQuantity }[] {
  const isKnown = ({ quantity }: { quantity: FormattedQuantity }): boolean => quantity.value !== UNKNOWN_VALUE;
  const phoneReadings = [
    { label: 'COG', quantity: formatBearing(entry.cogDeg) },
    { label: 'SOG', quantity: units.formatSpeed(entry.sogKn) },
    { label: 'Heading', quantity: formatBearing(entry.headingDeg) },
    { label: 'Pressure', quantity: units.formatPressure(entry.pressureHpa) },
  ];
  const otherReadings = [
    { label: 'Run', quantity: units.formatDistance(entry.distanceRunNm) },
    { label: 'Depth', quantity: units.formatLength(entry.depthM) },
    { label: 'Wind', quantity: units.formatSpeed(entry.windSpeedKn) },
    { label: 'Wind from', quantity: formatBearing(entry.windDirectionDeg) },
  ];
  return [...(includesMissing ? phoneReadings : phoneReadings.filter(isKnown)), ...otherReadings.filter(isKnown)];
}

/** 'COG 212°T · SOG 4.8 kn · 1015 hPa' */
export function describeEntryReadings(entry: LogEntry, units: UnitFormatter): string {
  return listEntryReadings(entry, units)
    .map(({ label, quantity }) => (label === 'Pressure' ? quantity.text : `${label} ${quantity.text}`))
    .join(' · ');
}

/** 'Wed 9 June 2027 · UTC+1', in the zone in which the entry was written. */
export function describeEntryDay({ occurredAtMs, timeZone }: LogEntry): string {
  return `${formatDateWithYear(occurredAtMs, timeZone)} · ${formatUtcOffset(occurredAtMs, timeZone)}`;
}

/** Groups consecutive items only: a phone that changes zone and back must not reorder the day's entries. */
export function groupByDay<Item>(
  items: readonly Item[],
  getDay: (item: Item) => string,
): { day: string; items: Item[] }[] {
  const days: { day: string; items: Item[] }[] = [];
  for (const item of items) {
    const day = getDay(item);
    if (day !== days.at(-1)?.day) days.push({ day, items: [] });
    days.at(-1)?.items.push(item);
  }
  return days;
}

export function formatPositionReport(entry: LogEntry, units: UnitFormatter): string {
  return [
    describeEntryPosition(entry, units),
    formatDateTime(entry.occurredAtMs, 'UTC'),
    describeEntryReadings(entry, units),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Says when a backdated entry was written and when an entry was edited, so that the log is honest as evidence. */
export function describeEntryHistory({ occurredAtMs, createdAtMs, updatedAtMs, timeZone }: LogEntry): string {
  const notes = [
    createdAtMs - occurredAtMs > MAXIMUM_UNMARKED_DELAY_MS && `Written ${formatDateTime(createdAtMs, timeZone)}`,
    updatedAtMs - createdAtMs > MAXIMUM_UNMARKED_DELAY_MS && `Edited ${formatDateTime(updatedAtMs, timeZone)}`,
  ];
  return joinDetails(...notes);
}
