import { expect, test } from 'vitest';
import * as geo from '../src';

test.each([
  ['formatNumber', [0.4999999999999998, 1, 'down'], '0.5'],
  ['formatNumber', [0.499, 1, 'down'], '0.4'],
  ['formatNumber', [0.1 + 0.2, 1, 'up'], '0.3'],
  ['formatNumber', [-0.01, 1, 'down'], '−0.1'],
  ['formatNumber', [-0.01, 1], '0.0'],
  ['formatNumber', [1.005, 2], '1.01'],
  ['formatNumber', [-2.5, 0], '−3'],
  ['formatNumber', [NaN, 1], '—'],
  ['formatBearingDigits', [47], '047'],
  ['formatBearingDigits', [359.6], '000'],
  ['formatBearingDigits', [-10], '350'],
  ['formatCompassPoint', [350], 'N'],
  ['formatCompassPoint', [200], 'SSW'],
  ['formatCompassPoint', [200, 8], 'S'],
  ['formatFeetAndInches', [1.9812], '6 ft 6 in'],
  ['formatFeetAndInches', [1.825], '6 ft'],
  ['formatDuration', [40_000], '40 s'],
  ['formatDuration', [59_600], '1 min'],
  ['formatDuration', [-300_000], '−5 min'],
  ['formatDuration', [112 * 60_000], '1 h 52 min'],
  ['formatDuration', [86_390_000], '1 d'],
  ['formatDuration', [187.9 * 3_600_000], '7 d 20 h'],
  ['formatAge', [240_000], '4 min ago'],
  ['formatAge', [-5000], '0 s ago'],
  ['formatStopwatch', [134_900], '02:14'],
  ['formatStopwatch', [3_734_000], '1:02:14'],
])('%s(%j) returns %s', (formatterName, formatterArguments, expected) => {
  expect(geo[formatterName](...formatterArguments)).toBe(expected);
});
