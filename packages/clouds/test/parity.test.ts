import { statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { loadModel } from '../src/model';
import { computeLogits, computeSoftmax } from '../src/network';
import { INPUT_SIZE } from '../src/photo';
import expected from './fixtures/parity.generated.json';

const findLargestDifference = (left, right) => Math.max(...left.map((value, index) => Math.abs(value - right[index])));

test("the outputs match PyTorch's within 0.001 on the image that training/export.py generates", async () => {
  const pixels = Float32Array.from({ length: INPUT_SIZE * INPUT_SIZE * 3 }, (_, index) => {
    const [y, x, channel] = [Math.floor(index / 3 / INPUT_SIZE), Math.floor(index / 3) % INPUT_SIZE, index % 3];
    const wave = Math.abs(((Math.floor((x * x) / 40) + 3 * y) % 60) - 30);
    return 70 + 45 * channel + Math.floor(y / 3) + wave * (3 - channel);
  });
  const logits = await computeLogits(await loadModel({}), pixels, {});
  expect(findLargestDifference(expected.logits, logits)).toBeLessThan(0.001);
  expect(findLargestDifference(expected.probabilities, computeSoftmax(logits))).toBeLessThan(0.001);
});

test('the weights take under 1 MB', () => {
  expect(statSync(new URL('../src/weights.generated.json', import.meta.url)).size).toBeLessThan(1_000_000);
});
