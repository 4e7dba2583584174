import { MINUTE_MS } from '@skipper/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeTendency } from '../../src/services/barometer/tendency';

const createReading = (minute, pressureHpa, source = 'sensor') => ({
  timestampMs: minute * MINUTE_MS,
  pressureHpa,
  source,
});
const createReadings = (computePressureHpa) =>
  Array.from({ length: 13 }, (_, index) => createReading(15 * index, computePressureHpa(index)));

test.each([
  [1022.1, 'falling fast'],
  [1022.2, 'falling'],
  [1024.6, 'falling slowly'],
  [1024.7, 'steady'],
  [1026.6, 'rising'],
  [1028.1, 'rising fast'],
  [1010, 'falling fast'],
])('1025.1 hPa followed by %f hPa after 3 h is %s', (pressureHpa, expected) => {
  expect(computeTendency([createReading(0, 1025.1), createReading(180, pressureHpa)]).trend).toBe(expected);
});

test('there is no tendency without a reading of the same source from about 3 h earlier', () => {
  expect(computeTendency([])).toBeNull();
  expect(computeTendency([createReading(0, 1020), createReading(40, 1019)])).toBeNull();
  expect(computeTendency([createReading(0, 1020), createReading(600, 1010)])).toBeNull();
  expect(computeTendency([createReading(0, 1020, 'forecast'), createReading(180, 1015)])).toBeNull();
});

test('a forecast reading between sensor readings is ignored', () => {
  const readings = [createReading(0, 1015), createReading(170, 1020, 'forecast'), createReading(180, 1015)];
  expect(computeTendency(readings)).toEqual({ trend: 'steady', changeHpa: 0, hasExcludedStep: false });
});

test('a change of height neither causes nor hides a trend', () => {
  const stepHpa = fc.oneof(fc.integer({ min: -40, max: -2 }), fc.integer({ min: 2, max: 40 }));
  fc.assert(
    fc.property(
      fc.integer({ min: -8, max: 8 }),
      stepHpa,
      fc.integer({ min: 1, max: 12 }),
      (changeHpa, step, stepIndex) => {
        const readings = createReadings((index) => 1010 + (changeHpa * index) / 12 + (index >= stepIndex ? step : 0));
        expect(computeTendency(readings)).toMatchObject({
          changeHpa: expect.closeTo(changeHpa),
          hasExcludedStep: true,
        });
      },
    ),
  );
});

test('an abrupt fall that lasts 45 min is weather', () => {
  const readings = createReadings((index) => 1000 - 1.5 * Math.max(0, index - 9));
  expect(computeTendency(readings)).toEqual({ trend: 'falling fast', changeHpa: -4.5, hasExcludedStep: false });
});
