import { expect, test } from 'vitest';
import { parseRecordedLog } from '../../dev/fakes/recorded-log';

test.each([
  'timestampMs,lat,lon,accuracyM\n1000,50.5,-4.25,\n',
  'timestampMs,lat,lon\r\n1000,50.5,-4.25\n,,\r\n',
  'Night 1\r\n\r\nTimestampMs;LAT;Lon\r\n1000;50,5;-4,25\r\n;;\r\n',
])('parseRecordedLog reads %j', (text) => {
  expect(parseRecordedLog(text)).toMatchObject([
    { timestampMs: 1000, lat: 50.5, lon: -4.25, accuracyM: 5, sogKn: null },
  ]);
});

test('parseRecordedLog names the row and the column of a bad value', () => {
  expect(() => parseRecordedLog('timestampMs,lat,lon\n1,north,2')).toThrow('Row 1: lat “north” is not a number.');
});
