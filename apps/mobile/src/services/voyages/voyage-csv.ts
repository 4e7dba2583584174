import { formatClockTime, formatUtcOffset, getIsoDate, roundNumber, SECOND_MS } from '@skipper/geo';
import { ENTRY_TYPE_NAMES } from '../logbook/entry-description';
import type { LogEntry } from '../logbook/entry-repository';

const BYTE_ORDER_MARK = '\ufeff';
/** Text that a spreadsheet would evaluate. Papa Parse prefixes it with an apostrophe. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

const roundReading = (value: number | null, fractionDigits: number): number | null =>
  value === null ? null : roundNumber(value, fractionDigits);

/** Units are fixed, whatever the user's preferences, and are named in the headers. */
const CSV_COLUMNS: Readonly<Record<string, (entry: LogEntry) => string | number | null>> = {
  'Time (UTC)': (entry) => new Date(entry.occurredAtMs).toISOString(),
  'Local date': (entry) => getIsoDate(entry.occurredAtMs, entry.timeZone),
  'Local time': (entry) => formatClockTime(entry.occurredAtMs, entry.timeZone),
  Zone: (entry) => formatUtcOffset(entry.occurredAtMs, entry.timeZone),
  Type: (entry) => ENTRY_TYPE_NAMES[entry.type],
  Title: (entry) => entry.title,
  Text: (entry) => entry.text,
  Transcript: (entry) => entry.transcript,
  Latitude: (entry) => roundReading(entry.lat, 6),
  Longitude: (entry) => roundReading(entry.lon, 6),
  'Accuracy (m)': (entry) => roundReading(entry.accuracyM, 0),
  'Fix age (s)': (entry) => roundReading(entry.fixAgeMs && entry.fixAgeMs / SECOND_MS, 0),
  'COG (°T)': (entry) => roundReading(entry.cogDeg, 1),
  'SOG (kn)': (entry) => roundReading(entry.sogKn, 1),
  'Heading (°T)': (entry) => roundReading(entry.headingDeg, 1),
  'Distance run (nm)': (entry) => roundReading(entry.distanceRunNm, 2),
  'Pressure (hPa)': (entry) => roundReading(entry.pressureHpa, 1),
  'Depth (m)': (entry) => roundReading(entry.depthM, 1),
  'Wind (kn)': (entry) => roundReading(entry.windSpeedKn, 1),
  'Wind from (°T)': (entry) => roundReading(entry.windDirectionDeg, 1),
  'Media file': (entry) => entry.mediaName,
  'Written (UTC)': (entry) => new Date(entry.createdAtMs).toISOString(),
};

export function convertEntryToCsvRow(entry: LogEntry): unknown[] {
  return Object.values(CSV_COLUMNS).map((getValue) => getValue(entry));
}

export async function formatVoyageCsv(rows: unknown[][]): Promise<string> {
  const { default: papaParse } = await import('papaparse');
  return (
    BYTE_ORDER_MARK +
    papaParse.unparse({ fields: Object.keys(CSV_COLUMNS), data: rows }, { escapeFormulae: FORMULA_PATTERN })
  );
}
