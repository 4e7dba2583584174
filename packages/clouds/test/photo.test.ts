import fc from 'fast-check';
import { expect, test } from 'vitest';
import { classifySkyPhoto, interpretSkyPhoto, SKY_PHOTO_LIMITS, SKY_TYPES } from '../src';
import { decodePhoto } from '../src/decode-photo';
import { computeCloudySkyColor, computeNoise, encodePhoto } from './support/encode-photo';

const SKY_PHOTO = encodePhoto(computeCloudySkyColor);
const encodeNoisyColor = (color) =>
  encodePhoto((x, y) => color.map((level) => level + 10 * (computeNoise(x, y) - 0.5)));

function insertOrientation(photo, orientation, isLittleEndian) {
  const directory = isLittleEndian
    ? `49492a0008000000010012010300010000000${orientation}000000`
    : `4d4d002a0000000800010112000300000001000${orientation}0000`;
  const segment = Buffer.from(`ffe10022457869660000${directory}00000000`, 'hex');
  return Buffer.concat([photo.subarray(0, 2), segment, photo.subarray(2)]);
}

test('classifySkyPhoto returns a distribution over all labels, most probable first', async () => {
  const predictions = await classifySkyPhoto(SKY_PHOTO);
  const probabilities = predictions.map(({ probability }) => probability);
  expect(predictions.map(({ label }) => label).sort()).toEqual([...SKY_TYPES, 'not-sky'].sort());
  expect(probabilities).toEqual(probabilities.toSorted((left, right) => right - left));
  expect(probabilities.reduce((left, right) => left + right)).toBeCloseTo(1, 9);
});

test('yielding does not change the result', async () => {
  let yieldCount = 0;
  const result = await interpretSkyPhoto(SKY_PHOTO, { yieldControl: async () => void yieldCount++ });
  expect(result).toEqual(await interpretSkyPhoto(SKY_PHOTO));
  expect(result.outcome).toBe('sky');
  expect(yieldCount).toBeGreaterThan(10);
});

test.each([
  ['dark', [0, 0, 0]],
  ['dark', [15, 20, 45]],
  ['overexposed', [255, 255, 255]],
  ['blank', [128, 128, 128]],
  ['blank', [225, 222, 215]],
  ['blank', [190, 60, 40]],
])('the outcome is %s for the colour %j with sensor noise', async (outcome, color) => {
  expect(await interpretSkyPhoto(encodeNoisyColor(color))).toEqual({ outcome });
  expect((await classifySkyPhoto(encodeNoisyColor(color)))[0]).toEqual({ label: 'not-sky', probability: 1 });
});

test('uniform sky blue is a clear sky, not a blank picture', async () => {
  const { candidates } = await interpretSkyPhoto(encodePhoto(() => [95, 145, 215]));
  expect(candidates[0].label).toBe('clear-sky');
});

test('coloured tiles show no sky', async () => {
  const computeColor = (x, y) =>
    [1, 2, 3].map((seed) => 255 * computeNoise(Math.floor(9 * x), Math.floor(7 * y) + seed / 7));
  expect(await interpretSkyPhoto(encodePhoto(computeColor))).toEqual({ outcome: 'no-sky' });
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a PNG file', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  ['a truncated JPEG', SKY_PHOTO.subarray(0, SKY_PHOTO.length / 2)],
])('%s is unreadable', async (_name, bytes) => {
  expect(await interpretSkyPhoto(bytes)).toEqual({ outcome: 'unreadable' });
  await expect(classifySkyPhoto(bytes)).rejects.toMatchObject({ name: 'SkyPhotoError', code: 'unreadable' });
});

test('a file or a frame header over the limits is refused', async () => {
  const oversizedPhoto = Buffer.from(SKY_PHOTO);
  oversizedPhoto.writeUInt32BE(0xffffffff, oversizedPhoto.indexOf(Buffer.of(0xff, 0xc0)) + 5);
  expect(await interpretSkyPhoto(oversizedPhoto)).toEqual({ outcome: 'too-large' });
  expect(await interpretSkyPhoto(Buffer.alloc(SKY_PHOTO_LIMITS.maxByteCount + 1))).toEqual({ outcome: 'too-large' });
});

// Each function maps stored coordinates to upright ones, as the EXIF standard defines.
test.each([
  [1, (x, y) => [x, y]],
  [2, (x, y) => [1 - x, y]],
  [3, (x, y) => [1 - x, 1 - y]],
  [4, (x, y) => [x, 1 - y]],
  [5, (x, y) => [y, x]],
  [6, (x, y) => [1 - y, x]],
  [7, (x, y) => [1 - y, 1 - x]],
  [8, (x, y) => [y, 1 - x]],
])('EXIF orientation %d is applied', async (orientation, mapToUpright) => {
  const photo = encodePhoto((x, y) => [...mapToUpright(x, y), 0].map((fraction) => 255 * fraction), 96, 96);
  const pixels = await decodePhoto(insertOrientation(photo, orientation, orientation % 2 === 0), {});
  const getCorner = (index) => [0, 1].map((channel) => Math.round(pixels[3 * index + channel] / 255));
  expect([0, 95, 95 * 96].flatMap(getCorner)).toEqual([0, 0, 1, 0, 0, 1]);
});

test('the centre square of any size is averaged without changing its level', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 200 }), async (width, height) => {
      const halfSize = Math.min(width, height) / 2 + 8;
      const isOutside = (x, y) => Math.abs(x - 0.5) * width > halfSize || Math.abs(y - 0.5) * height > halfSize;
      const photo = encodePhoto((x, y) => new Array(3).fill(isOutside(x, y) ? 0 : 200), width, height);
      expect((await decodePhoto(photo, {})).every((level) => Math.abs(level - 200) < 2)).toBe(true);
    }),
    { numRuns: 30 },
  );
});

test('a mutated JPEG is decoded or refused with a SkyPhotoError', async () => {
  const photo = insertOrientation(SKY_PHOTO, 6, false);
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(700)), fc.nat(255)), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(edits, async (byteEdits) => {
      const bytes = Buffer.from(photo);
      for (const [offset, byte] of byteEdits) bytes[offset] = byte;
      await decodePhoto(bytes, {}).then(
        (pixels) => expect(pixels.every(Number.isFinite)).toBe(true),
        (error) => expect(error.name).toBe('SkyPhotoError'),
      );
    }),
  );
});
