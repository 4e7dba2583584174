import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeClearance } from '../src';

const DEPTH = { kind: 'depth', chartedDepthM: 3, draftM: 2, marginM: 1 } as const;
const BRIDGE = { kind: 'bridge', bridgeHeightM: 18, referenceLevelM: 5, airDraftM: 19, marginM: 1 } as const;

test.each([
  [3, 0.5, 2, 1, 1.5, true],
  [2.5, 0.5, 2, 1, 1, true],
  [2.499, 0.5, 2, 1, 0.999, false],
  [2.3, 0.3, 1.6, 1, 1, true],
  [-4.2, 6.5, 1.8, 0.5, 0.5, true],
  [2, -0.5, 1.8, 0, -0.3, false],
])(
  'depth %d, tide %d, draft %d and margin %d give %d',
  (chartedDepthM, tideHeightM, draftM, marginM, clearanceM, isSufficient) => {
    expect(computeClearance({ kind: 'depth', chartedDepthM, draftM, marginM }, tideHeightM, 0)).toMatchObject({
      clearanceM,
      isSufficient,
    });
  },
);

test('the allowance reduces the clearance under a keel and under a bridge', () => {
  expect(computeClearance(DEPTH, 0.4, 0.5)).toEqual({
    availableM: 2.9,
    clearanceM: 0.9,
    shortfallM: 0.1,
    isSufficient: false,
  });
  expect(computeClearance(BRIDGE, 3, 0)).toMatchObject({ availableM: 20, clearanceM: 1, isSufficient: true });
  expect(computeClearance(BRIDGE, 3, 0.5)).toMatchObject({ availableM: 19.5, clearanceM: 0.5, isSufficient: false });
});

test('the comparison equals integer arithmetic in millimetres', () => {
  const lengthArbitrary = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(
      lengthArbitrary,
      lengthArbitrary,
      lengthArbitrary,
      fc.integer({ min: -1, max: 1 }),
      (tideMm, draftMm, marginMm, surplusMm) => {
        const limit = {
          ...DEPTH,
          chartedDepthM: (draftMm + marginMm + surplusMm - tideMm) / 1000,
          draftM: draftMm / 1000,
          marginM: marginMm / 1000,
        };
        expect(computeClearance(limit, tideMm / 1000, 0).isSufficient).toBe(surplusMm >= 0);
      },
    ),
  );
});

test.each([
  ['draftM', 0, DEPTH],
  ['marginM', -1, DEPTH],
  ['chartedDepthM', NaN, DEPTH],
  ['airDraftM', Infinity, BRIDGE],
])('an impossible %s is named', (name, value, limit) => {
  expect(() => computeClearance({ ...limit, [name]: value }, 1, 0)).toThrow(name);
});
