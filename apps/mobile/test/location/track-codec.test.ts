import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeTrack, encodeTrack } from '../../src/services/location/track-codec';

const createDegrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
const pointArbitrary = fc.record({
  lat: createDegrees(90),
  lon: createDegrees(180),
  accuracyM: fc.nat(50),
  timestampMs: fc.nat().map((seconds) => seconds * 1000),
});

test('decodeTrack inverts encodeTrack', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary), (points) => void expect(decodeTrack(encodeTrack(points))).toEqual(points)),
  );
});
