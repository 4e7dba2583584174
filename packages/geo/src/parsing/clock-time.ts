import { formatClockTime, formatUtcOffset } from '../formatting/times';
import { InputError } from '../input-error';
import { findLocalTimestampsMs, getDayRange, getUtcMidnightMs } from '../time/calendar';
import { MINUTE_MS } from '../units';
import { normalizeField } from './normalize-text';

export interface ClockTime {
  /** 0 to 1440; 1440 is the end of the day. */
  readonly minuteOfDay: number;
  /** Present when the text names a zone. */
  readonly utcOffsetMin?: number;
}

const MINUTES_PER_DAY = 24 * 60;
const MAX_UTC_OFFSET_MIN = 14 * 60;
// A negative offset requires the zone name, because "0600-0800" is a range.
const ZONE_PATTERN = / ?\(?(?:(?:zulu|z|utc|ut|gmt) ?|(?=\+))(?:([+-]) ?(\d{1,2})(?::?([0-5]\d))?)?\)?$/;
const MERIDIEM_PATTERN = / ?([ap])\.?(?: ?m\.?)?$/;
const COMPACT_PATTERN = /^(\d{1,2}?)(\d\d)?$/;
const SEPARATED_PATTERN = /^(\d{1,2})(?: ?[:.,h] ?| )(\d+)(?::[0-5]\d| ?m| ?mins?)?$/;

function parseMinuteOfDay(timeText: string): number {
  if (/^(?:12 ?)?(?:noon|midday)$/.test(timeText)) return 12 * 60;
  if (timeText === 'midnight') throw new InputError('Enter 0000 for the start of the day, or 2400 for its end.');
  const meridiem = MERIDIEM_PATTERN.exec(timeText)?.[1];
  const digitsText = timeText.replace(MERIDIEM_PATTERN, '').replace(/ ?(?:h|hrs?|hours?|o'clock)\.?$/, '');
  const match = COMPACT_PATTERN.exec(digitsText) ?? SEPARATED_PATTERN.exec(digitsText);
  if (!match) throw new InputError('That is not a time. Write it like 0630, 18:05 or 0630 UTC.');
  const [, hoursText, minutesText = '00'] = match;
  const hours = Number(hoursText);
  const minutes = Number(minutesText);
  if (minutesText.length !== 2) throw new InputError('Minutes need two digits, like 06:05 or 06:30.');
  if (minutes >= 60) throw new InputError('Minutes must be less than 60.');
  if (meridiem) {
    if (hours < 1 || hours > 12) throw new InputError('With am or pm, hours must be between 1 and 12.');
    return ((hours % 12) + (meridiem === 'p' ? 12 : 0)) * 60 + minutes;
  }
  if (hours * 60 + minutes > MINUTES_PER_DAY) throw new InputError('Hours must be between 00:00 and 24:00.');
  return hours * 60 + minutes;
}

export function parseClockTime(text: string): ClockTime {
  const timeText = normalizeField(text, 'Enter a time.').toLowerCase();
  const zoneMatch = ZONE_PATTERN.exec(timeText);
  if (!zoneMatch) return { minuteOfDay: parseMinuteOfDay(timeText.replace(/ ?(?:lt|local(?: time)?)$/, '')) };
  const [, sign, hours = '0', minutes = '0'] = zoneMatch;
  const offsetMin = Number(hours) * 60 + Number(minutes);
  if (offsetMin > MAX_UTC_OFFSET_MIN) throw new InputError('A time zone is at most 14 hours from UTC.');
  return {
    minuteOfDay: parseMinuteOfDay(timeText.slice(0, zoneMatch.index)),
    utcOffsetMin: sign === '-' ? 0 - offsetMin : offsetMin,
  };
}

/** Parses a clock time on isoDate. A zone in text overrides timeZone. */
export function parseLocalTimeMs(text: string, isoDate: string, timeZone: string): number {
  const { minuteOfDay, utcOffsetMin } = parseClockTime(text);
  if (utcOffsetMin !== undefined) return getUtcMidnightMs(isoDate) + (minuteOfDay - utcOffsetMin) * MINUTE_MS;
  if (minuteOfDay === MINUTES_PER_DAY) return getDayRange(isoDate, timeZone).endMs;
  const timestampsMs = findLocalTimestampsMs(isoDate, minuteOfDay, timeZone);
  if (timestampsMs[0] === undefined) {
    throw new InputError('That time does not exist on this date, because the clocks go forward.');
  }
  if (timestampsMs.length === 1) return timestampsMs[0];
  const choices = timestampsMs.map(
    (timestampMs) => `${formatClockTime(timestampMs, timeZone)} ${formatUtcOffset(timestampMs, timeZone)}`,
  );
  throw new InputError(`That time occurs twice, because the clocks go back. Enter ${choices.join(' or ')}.`);
}
