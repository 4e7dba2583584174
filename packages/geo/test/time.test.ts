import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import * as geo from '../src';
import { timestampArbitrary, timeZoneArbitrary } from './arbitraries';

test('the formatters agree with luxon, and parseDate reads their dates', () => {
  fc.assert(
    fc.property(timestampArbitrary, timeZoneArbitrary, (timestampMs, timeZone) => {
      const expected = DateTime.fromMillis(timestampMs, { zone: timeZone, locale: 'en-US' });
      const dateText = geo.formatDateWithYear(timestampMs, timeZone);
      expect(dateText).toBe(expected.toFormat('ccc d LLLL y'));
      expect(geo.formatClockTimeWithSeconds(timestampMs, timeZone)).toBe(expected.toFormat('HH:mm:ss'));
      expect(geo.parseDate(dateText, '2027-06-09')).toBe(expected.toISODate());
      const { startMs, endMs } = geo.getDayRange(geo.getIsoDate(timestampMs, timeZone), timeZone);
      expect(timestampMs).toBeGreaterThanOrEqual(startMs);
      expect(timestampMs).toBeLessThan(endMs);
    }),
    { numRuns: 500 },
  );
});

test('getUtcOffsetMin changes at the exact instant of a transition', () => {
  const transitionMs = Date.parse('2027-03-28T01:00Z');
  expect(geo.getUtcOffsetMin(transitionMs - 1, 'Europe/London')).toBe(0);
  expect(geo.getUtcOffsetMin(transitionMs, 'Europe/London')).toBe(60);
});

test.each([
  ['Europe/London', 'UTC+1'],
  ['America/St_Johns', 'UTC−2:30'],
  ['Etc/GMT+2', 'UTC−2'],
  ['GMT+05:30', 'UTC+5:30'],
  ['Ocean/Unlisted', 'UTC'],
])('formatUtcOffset names %s as %s', (timeZone, expected) => {
  expect(geo.formatUtcOffset(Date.UTC(2027, 5, 9), timeZone)).toBe(expected);
});

test.each([
  ['2027-03-28', 'Europe/London', '2027-03-28T00:00Z', 23],
  ['2027-10-31', 'Europe/London', '2027-10-30T23:00Z', 25],
  ['2027-03-28', 'Atlantic/Azores', '2027-03-28T01:00Z', 23],
  ['2027-10-31', 'Atlantic/Azores', '2027-10-31T00:00Z', 25],
  ['2027-07-01', 'Pacific/Tongatapu', '2027-06-30T11:00Z', 24],
])('%s in %s starts at %s and lasts %d hours', (isoDate, timeZone, startText, hourCount) => {
  const startMs = Date.parse(startText);
  expect(geo.getDayRange(isoDate, timeZone)).toEqual({ startMs, endMs: startMs + hourCount * geo.HOUR_MS });
});

test.each([
  ['6', { minuteOfDay: 360 }],
  ['12 p.m.', { minuteOfDay: 720 }],
  ['0630 hrs', { minuteOfDay: 390 }],
  ['06,30 LT', { minuteOfDay: 390 }],
  ['noon', { minuteOfDay: 720 }],
  ['6pm GMT', { minuteOfDay: 1080, utcOffsetMin: 0 }],
  ['06:30+02:00', { minuteOfDay: 390, utcOffsetMin: 120 }],
  ['0630 UTC−3:30', { minuteOfDay: 390, utcOffsetMin: -210 }],
])('parseClockTime reads %j', (text, expected) => {
  expect(geo.parseClockTime(text)).toEqual(expected);
});

test.each(['2401', '13 pm', '0600-0800', 'midnight', '0630 UTC+15', '0630 CST'])(
  'parseClockTime rejects %j',
  (text) => {
    expect(() => geo.parseClockTime(text)).toThrow(geo.InputError);
  },
);

test('parseLocalTimeMs accepts the choices that it offers for a repeated time', () => {
  const parseTime = (text) => geo.parseLocalTimeMs(text, '2027-10-31', 'Europe/London');
  expect(() => parseTime('0130')).toThrow('01:30 UTC+1 or 01:30 UTC');
  expect(parseTime('01:30 UTC+1')).toBe(Date.parse('2027-10-31T00:30Z'));
  expect(parseTime('01:30 UTC')).toBe(Date.parse('2027-10-31T01:30Z'));
});

test.each([
  ['2027-02-01', '2027-02-01'],
  ['20270201', '2027-02-01'],
  ['13.6.27', '2027-06-13'],
  ['6/13/2027', '2027-06-13'],
  ['5/5/99', '1999-05-05'],
  ['the 21st of August', '2027-08-21'],
  ['Sept. 3, 2026', '2026-09-03'],
  ['09JUN27', '2027-06-09'],
  ['2 jan', '2028-01-02'],
  ['29 feb', '2028-02-29'],
  ['Tomorrow', '2028-01-01'],
])('parseDate reads %j as %s', (text, expected) => {
  expect(geo.parseDate(text, '2027-12-31')).toBe(expected);
});

test.each([
  ['01/02', /1 February or 2 January/],
  ['31 June', /does not exist/],
  ['13/13/2027', /does not exist/],
  ['Mon 9 June 2027', /Wednesday/],
  ['June 2027', /not a date/],
  ['9 June 202', /year/],
])('parseDate rejects %j', (text, expectedMessage) => {
  expect(() => geo.parseDate(text, '2027-12-31')).toThrow(expectedMessage);
});
