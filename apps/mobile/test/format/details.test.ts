import { expect, test } from 'vitest';
import { formatDayAndMonth } from '../../src/format/date-time';
import { joinDetails, preventUnitBreaks } from '../../src/format/details';

test('joinDetails omits absent details', () => {
  expect(joinDetails('Halcyon', null, '', 0, false, undefined, '11.0 m')).toBe('Halcyon · 11.0 m');
});

test('preventUnitBreaks changes only the space between a number and a unit', () => {
  expect(preventUnitBreaks('4 h 58 min · 0.5 m · 2 marks')).toBe('4\u00a0h 58\u00a0min · 0.5\u00a0m · 2 marks');
});

test('formatDayAndMonth uses the date in timeZone', () => {
  expect(formatDayAndMonth(Date.parse('2027-06-09T23:30:00Z'), 'Europe/London')).toBe('10 June');
});
