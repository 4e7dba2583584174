import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  createSessionRequestSchema,
  emailSchema,
  fixRequestSchema,
  formatForecastTime,
  parseForecastTimeMs,
  sessionCodeSchema,
  signInCodeSchema,
  weatherQuerySchema,
} from '../src';

test.each(['K7M4QX', 'k7m 4qx', ' K7M-4QX\n', 'k7m\u00a04qx'])('sessionCodeSchema normalizes %j', (text) => {
  expect(v.parse(sessionCodeSchema, text)).toBe('K7M4QX');
});

test.each(['', 'K7M4Q', 'K7M4QXX', 'K7M4Q\0'])('sessionCodeSchema rejects %j', (text) => {
  expect(v.safeParse(sessionCodeSchema, text).success).toBe(false);
});

test('signInCodeSchema keeps leading zeros and removes spaces', () => {
  expect(v.parse(signInCodeSchema, '012 345')).toBe('012345');
});

test('emailSchema trims and lowercases an address', () => {
  expect(v.parse(emailSchema, " Sean.O'Brien+boat@Example.ORG ")).toBe("sean.o'brien+boat@example.org");
});

test.each(['a@example.org,b@example.org', 'a@example.org\r\nBcc: b@example.org', 'a@example', 'A <a@example.org>'])(
  'emailSchema rejects %j',
  (text) => {
    expect(v.safeParse(emailSchema, text).success).toBe(false);
  },
);

test('fixRequestSchema accepts a body with only lat, lon, accuracyM and state', () => {
  const body = { lat: 43.7, lon: 7.3, accuracyM: 5, state: 'armed' };
  expect(v.parse(fixRequestSchema, body)).toEqual({ ...body, fixAgeMs: 0 });
});

test.each([
  { vesselName: ' Ærø\n<2> ', expected: 'Ærø <2>' },
  { vesselName: '  ', expected: null },
])('vesselName $vesselName becomes $expected', ({ vesselName, expected }) => {
  expect(v.parse(createSessionRequestSchema, { vesselName }).vesselName).toBe(expected);
});

test('weatherQuerySchema reads every latitude as String() writes it', () => {
  fc.assert(
    fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (lat) => {
      expect(v.parse(weatherQuerySchema, { lat: String(lat), lon: '0' }).lat).toBeCloseTo(lat, 12);
    }),
  );
});

test.each(['', ' ', '0x10', 'NaN', '91', '1e999'])('weatherQuerySchema rejects lat=%j', (lat) => {
  expect(v.safeParse(weatherQuerySchema, { lat, lon: '0' }).success).toBe(false);
});

test('forecast times are UTC', () => {
  expect(parseForecastTimeMs('2026-06-01T05:00')).toBe(Date.UTC(2026, 5, 1, 5));
  expect(formatForecastTime(Date.UTC(2026, 5, 1, 5))).toBe('2026-06-01T05:00');
});
