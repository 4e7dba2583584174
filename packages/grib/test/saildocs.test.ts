import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSaildocsRequest, SAILDOCS_OPTIONS } from '../src';

const SELECTION = {
  area: { west: -19.2, south: 40.7, east: -0.3, north: 59.1 },
  resolutionDeg: 0.5,
  dayCount: 3,
  stepHours: 24,
  layers: ['wind', 'pressure'],
};

test.each([
  [{}, 'send gfs:40N,60N,20W,0W|0.5,0.5|0,24..72|WIND,PRMSL'],
  [{ dayCount: 1 }, 'send gfs:40N,60N,20W,0W|0.5,0.5|0,24|WIND,PRMSL'],
  [
    { area: { west: 171, south: -21, east: 187, north: -15 }, resolutionDeg: 2, dayCount: 2 },
    'send gfs:22S,14S,170E,172W|2,2|0,24,48|WIND,PRMSL',
  ],
  [
    { layers: ['current', 'wind'], dayCount: 10 },
    'send gfs:40N,60N,20W,0W|0.5,0.5|0,24..240|WIND\nsend rtofs:40N,60N,20W,0W|0.5,0.5|0,24..192|CUR',
  ],
  [
    { layers: ['wind', 'gust', 'pressure', 'waves', 'rain'], resolutionDeg: 0.25, dayCount: 7 },
    'send gfs:40N,60N,20W,0W|0.25,0.25|0,24..168|=\nWIND,GUST,PRMSL,WAVES,RAIN',
  ],
])('builds the body for %j', (overrides, expected) => {
  const { body, mailtoUrl } = buildSaildocsRequest({ ...SELECTION, ...overrides });
  const url = new URL(mailtoUrl);
  expect(body).toBe(expected);
  expect([url.pathname, url.searchParams.get('body')]).toEqual(['query@saildocs.com', expected.replace('\n', '\r\n')]);
});

test('estimates the size of a received file: 61 x 56 points of wind and pressure in 5 steps were 76,832 bytes', () => {
  const area = { west: 130, south: -50, east: 250, north: 60 };
  const { estimatedByteCount } = buildSaildocsRequest({ ...SELECTION, area, resolutionDeg: 2, dayCount: 4 });
  expect(estimatedByteCount / 76_832).toBeCloseTo(1, 1);
});

test('the requested area is in whole degrees, not empty, and under the maximum width', () => {
  const createAngle = (min, max) => fc.double({ min, max, noNaN: true });
  const resolution = fc.constantFrom(...SAILDOCS_OPTIONS.resolutionsDeg);
  const angles = [createAngle(-180, 180), createAngle(0, 360), createAngle(-90, 90), createAngle(0, 180)];
  fc.assert(
    fc.property(resolution, ...angles, (resolutionDeg, west, widthDeg, south, heightDeg) => {
      const selectedArea = { west, south, east: west + widthDeg, north: Math.min(90, south + heightDeg) };
      const { area, body } = buildSaildocsRequest({ ...SELECTION, area: selectedArea, resolutionDeg });
      expect(body).toMatch(/^send gfs:\d+[NS],\d+[NS],\d+[EW],\d+[EW]\|/);
      expect(area.north > area.south && area.north <= 90 && area.east > area.west).toBe(true);
      expect(area.east - area.west).toBeLessThan(SAILDOCS_OPTIONS.maxWidthDeg);
    }),
  );
});

test.each([
  [{ layers: [] }, /layers/],
  [{ dayCount: 17 }, /dayCount/],
  [{ area: { west: NaN, south: 0, east: 1, north: 1 } }, /area/],
])('rejects %j', (overrides, expectedMessage) => {
  expect(() => buildSaildocsRequest({ ...SELECTION, ...overrides })).toThrow(expectedMessage);
});
