import { InputError, isValidPosition, type Fix } from '@skipper/geo';
import Papa from 'papaparse';
import type { Unsubscribe } from '../../src/platform/subscription';
import type { BoatState } from './phone-state';
import type { VirtualTime } from './virtual-time';

const DEFAULT_ACCURACY_M = 5;
const HEADER_PATTERN = /^.*\btimestampMs\b/im;

/** Reads CSV with the columns timestampMs, lat, lon and, optionally, accuracyM, cogDeg, sogKn and headingDeg. */
export function parseRecordedLog(csvText: string): Fix[] {
  const headerIndex = csvText.search(HEADER_PATTERN);
  const { data: rows } = Papa.parse<Record<string, string>>(csvText.slice(headerIndex).replace(/\r\n?/g, '\n'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
  });
  if (headerIndex < 0 || rows.length === 0) throw new InputError('The file needs rows of timestampMs, lat and lon.');
  return rows.map((row, rowIndex) => {
    function readNumber(columnName: keyof Fix): number | null {
      const text = row[columnName.toLowerCase()]?.trim();
      const value = text ? Number(text.replace(',', '.')) : null;
      if (Number.isNaN(value)) throw new InputError(`Row ${rowIndex + 1}: ${columnName} “${text}” is not a number.`);
      return value;
    }
    const fix = {
      timestampMs: readNumber('timestampMs') ?? NaN,
      lat: readNumber('lat') ?? NaN,
      lon: readNumber('lon') ?? NaN,
      accuracyM: readNumber('accuracyM') ?? DEFAULT_ACCURACY_M,
      cogDeg: readNumber('cogDeg'),
      sogKn: readNumber('sogKn'),
      headingDeg: readNumber('headingDeg'),
    };
    if (isValidPosition(fix) && Number.isFinite(fix.timestampMs) && !('__parsed_extra' in row)) return fix;
    throw new InputError(`Row ${rowIndex + 1} needs a valid timestampMs, lat and lon, and one value for each column.`);
  });
}

export function playRecordedLog(
  fixes: readonly Fix[],
  time: VirtualTime,
  onFix: (boat: BoatState) => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;
  function playFix(index: number): void {
    const fix = fixes[index];
    if (!fix) return;
    const { timestampMs, ...boat } = fix;
    cancelTimer = time.startTimer(() => playFix(index + 1), (fixes[index + 1]?.timestampMs ?? 0) - timestampMs);
    onFix(boat);
  }
  playFix(0);
  return () => cancelTimer?.();
}
