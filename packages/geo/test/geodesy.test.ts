import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as geo from '../src';
import { positionArbitrary } from './arbitraries';

test('Falmouth to Horta is 1221.3 nm on 244°, or 1225.6 nm on 235° by rhumb line', () => {
  const from = geo.parseCoordinates('50 08N 5 01W');
  const to = geo.parseCoordinates('38 32N 28 37W');
  expect(geo.computeDistanceNm(from, to)).toBeCloseTo(1221.3, 1);
  expect(geo.computeBearingDeg(from, to)).toBeCloseTo(244, 0);
  expect(geo.computeRhumbLine(from, to)).toEqual({
    distanceNm: expect.closeTo(1225.6, 1),
    bearingDeg: expect.closeTo(235, 0),
  });
});

test.each([
  { lat: 10, lon: -180 },
  { lat: -10, lon: 0 },
])('the bearing from 10, 180 to %j is undefined', (to) => {
  expect(geo.computeBearingDeg({ lat: 10, lon: 180 }, to)).toBeNull();
});

test('cross-track distance is positive to starboard, and along-track distance negative before the leg', () => {
  const legAndPosition = [
    { lat: 0, lon: -179.5 },
    { lat: 0, lon: -170 },
    { lat: -1, lon: 179.5 },
  ];
  expect(geo.computeCrossTrackDistanceNm(...legAndPosition)).toBeCloseTo(60.04046, 4);
  expect(geo.computeAlongTrackDistanceNm(...legAndPosition)).toBeCloseTo(-60.04046, 4);
});

test('computeBounds takes the short way across the antimeridian', () => {
  const positions = [
    { lat: -16, lon: 179 },
    { lat: -18, lon: -174 },
    { lat: -17, lon: -179 },
  ];
  expect(geo.computeBounds(positions)).toEqual({ west: 179, south: -18, east: 186, north: -16 });
  expect(geo.computeBounds([{ lat: 1, lon: -2 }])).toEqual({ west: -2, south: 1, east: -2, north: 1 });
  expect(() => geo.computeBounds([])).toThrow(RangeError);
});

test('unprojectFromLocalPlane inverts projectToLocalPlane', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (origin, position) => {
      fc.pre(geo.computeDistanceNm(origin, position) < 10_000);
      const offset = geo.projectToLocalPlane(origin, position);
      expect(geo.computeDistanceM(position, geo.unprojectFromLocalPlane(origin, offset))).toBeLessThan(1e-3);
    }),
  );
});

test('an interpolated position lies on the leg at its fraction of the distance', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, fc.nat(100), (from, to, percent) => {
      const distanceNm = geo.computeDistanceNm(from, to);
      fc.pre(distanceNm < 10_000);
      const position = geo.interpolateGreatCircle(from, to, percent / 100);
      expect(geo.computeCrossTrackDistanceNm(from, to, position)).toBeCloseTo(0, 6);
      expect(geo.computeAlongTrackDistanceNm(from, to, position)).toBeCloseTo((distanceNm * percent) / 100, 6);
    }),
  );
});

test('normalized angles are in their half-open ranges', () => {
  fc.assert(
    fc.property(fc.double({ min: -1e4, max: 1e4, noNaN: true }), (angleDeg) => {
      expect(geo.normalizeBearingDeg(angleDeg)).toSatisfy((value) => value >= 0 && value < 360);
      expect(geo.computeAngleDifferenceDeg(180, angleDeg)).toSatisfy((value) => value >= -180 && value < 180);
    }),
  );
});
