import { expect, test } from 'vitest';
import { computeBaseRadiusM, computeRodeM, computeSwingRadiusM } from '../src';

test.each([
  { depthM: 5, tideRiseM: 1, bowHeightM: 1, scopeRatio: 5, expected: 35 },
  { depthM: 7, tideRiseM: 4.2, bowHeightM: 1.2, scopeRatio: 4, expected: 49.6 },
])('computeRodeM returns $expected', ({ expected, ...input }) => {
  expect(computeRodeM(input)).toBeCloseTo(expected, 9);
});

test.each([
  { rodeM: 49.6, depthM: 3, expected: 60.4 },
  { rodeM: 5, depthM: 7, expected: 11 },
])('computeSwingRadiusM returns $expected for rodeM=$rodeM, depthM=$depthM', ({ expected, ...input }) => {
  expect(computeSwingRadiusM({ ...input, bowHeightM: 1.2, boatLengthM: 11 })).toBeCloseTo(expected, 1);
});

test.each([
  [60, 11, 71],
  [3, 4, 10],
  [600, 11, 500],
])('computeBaseRadiusM(%d, %d) returns %d', (rodeM, boatLengthM, expected) => {
  expect(computeBaseRadiusM({ rodeM, boatLengthM })).toBe(expected);
});
