import { expect, test } from 'vitest';
import { formatClearance, formatShortfall } from '../../src/components/tides/tide-text';
import { formatClearanceWorking, formatLimitWorking } from '../../src/components/tides/working-text';
import { createUnitFormatter, DEFAULT_UNIT_PREFERENCES } from '../../src/format/unit-formatter';

const METRIC_UNITS = createUnitFormatter(DEFAULT_UNIT_PREFERENCES);
const IMPERIAL_UNITS = createUnitFormatter({ ...DEFAULT_UNIT_PREFERENCES, length: 'ft' });
const SILL = { kind: 'depth', chartedDepthM: -4.2, draftM: 1.8, marginM: 0.5 } as const;
const BRIDGE = { kind: 'bridge', bridgeHeightM: 18, referenceLevelM: 5, airDraftM: 19, marginM: 1 } as const;
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  [118, '−4.2 drying + 7.33 tide − 1.8 draft = 1.33 m'],
  [178, '−4.2 drying + 5.39 tide − 1.8 draft = −0.61 m'],
])('the working for a sill %d min after high water', (elapsedMin, expectedText) => {
  const heightM = 5.1 + 4.1 * Math.cos((2 * Math.PI * elapsedMin) / 745);
  expect(normalizeSpaces(formatClearanceWorking(METRIC_UNITS, SILL, heightM, 0))).toBe(expectedText);
});

test.each([
  ['Tide needed: 1.8 draft + 0.5 clearance + 4.2 drying + 0.5 allowance = 7.0 m', SILL],
  ['Highest tide: 18.0 bridge + 5.0 level − 19.0 air draft − 1.0 clearance − 0.5 allowance = 2.5 m', BRIDGE],
])('the working shows the allowance toward safety: %s', (expectedText, limit) => {
  expect(normalizeSpaces(formatLimitWorking(METRIC_UNITS, limit, 0.5))).toBe(expectedText);
});

test('a clearance rounds down and a shortfall up, with no step lost to rounding at 1 mm', () => {
  expect([0.499, 0.5, -0.001].map((lengthM) => formatClearance(METRIC_UNITS, lengthM).value)).toEqual([
    '0.4',
    '0.5',
    '−0.1',
  ]);
  expect([0.001, 0.1, 0.101].map((lengthM) => formatShortfall(METRIC_UNITS, lengthM))).toEqual([
    '0.1 m',
    '0.1 m',
    '0.2 m',
  ]);
  expect(formatClearance(IMPERIAL_UNITS, 0.091).text).toBe('0.3 ft');
  expect(formatShortfall(IMPERIAL_UNITS, 0.305)).toBe('1.0 ft');
});
