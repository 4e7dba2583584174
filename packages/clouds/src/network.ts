import type { Convolution, Layer, Model } from './model';
import { INPUT_SIZE, RGB_CHANNEL_COUNT, type SkyPhotoOptions } from './photo';

const KERNEL_SIZE = 3;
/** About 15 ms on Hermes. */
const MULTIPLY_ADDS_PER_STEP = 1_000_000;

/** A square image ordered [y][x][channel], stored with a border of one zero pixel on each side. */
interface FeatureMap {
  readonly size: number;
  readonly channelCount: number;
  readonly values: Float32Array;
}

function createFeatureMap(size: number, channelCount: number): FeatureMap {
  return { size, channelCount, values: new Float32Array((size + 2) ** 2 * channelCount) };
}

/** x and y range from -1 to size, which includes the border. */
function getPixelOffset({ size, channelCount }: FeatureMap, x: number, y: number): number {
  return ((y + 1) * (size + 2) + x + 1) * channelCount;
}

function createInputMap(pixels: Float32Array, isMirrored: boolean): FeatureMap {
  const input = createFeatureMap(INPUT_SIZE, RGB_CHANNEL_COUNT);
  let sourceOffset = 0;
  for (let y = 0; y < INPUT_SIZE; y++) {
    for (let x = 0; x < INPUT_SIZE; x++) {
      const offset = getPixelOffset(input, isMirrored ? INPUT_SIZE - 1 - x : x, y);
      for (let channel = 0; channel < RGB_CHANNEL_COUNT; channel++) {
        input.values[offset + channel] = pixels[sourceOffset++]! / 127.5 - 1;
      }
    }
  }
  return input;
}

/**
 * Computes 3 pixels by 4 channels at a time. Array reads dominate on Hermes, and such a tile needs 7 reads for
 * 12 multiply-adds rather than 24. output.size must be a multiple of 3, and output.channelCount of 4.
 */
function convolveRow(layer: Convolution, input: FeatureMap, output: FeatureMap, y: number): void {
  const { weights, scales, biases, stride } = layer;
  const { values } = input;
  const { channelCount, values: outputValues } = output;
  const kernelRowLength = KERNEL_SIZE * input.channelCount;
  const kernelLength = KERNEL_SIZE * kernelRowLength;
  const pixelStep = stride * input.channelCount;
  const valuesB = values.subarray(pixelStep);
  const valuesC = values.subarray(2 * pixelStep);
  const weights1 = weights.subarray(kernelLength);
  const weights2 = weights.subarray(2 * kernelLength);
  const weights3 = weights.subarray(3 * kernelLength);
  const rowSkip = (input.size + 2) * input.channelCount - kernelRowLength;

  function storeChannel(offset: number, channel: number, sumA: number, sumB: number, sumC: number): void {
    const scale = scales[channel]!;
    const bias = biases[channel]!;
    outputValues[offset + channel] = Math.max(0, bias + scale * sumA);
    outputValues[offset + channelCount + channel] = Math.max(0, bias + scale * sumB);
    outputValues[offset + 2 * channelCount + channel] = Math.max(0, bias + scale * sumC);
  }

  for (let x = 0; x < output.size; x += 3) {
    const windowOffset = getPixelOffset(input, x * stride - 1, y * stride - 1);
    const outputOffset = getPixelOffset(output, x, y);
    for (let channel = 0; channel < channelCount; channel += 4) {
      // The sums of pixels A to C and channels 0 to 3.
      // prettier-ignore
      let sumA0 = 0, sumA1 = 0, sumA2 = 0, sumA3 = 0,
        sumB0 = 0, sumB1 = 0, sumB2 = 0, sumB3 = 0,
        sumC0 = 0, sumC1 = 0, sumC2 = 0, sumC3 = 0;
      let weightOffset = channel * kernelLength;
      let inputOffset = windowOffset;
      for (let kernelY = 0; kernelY < KERNEL_SIZE; kernelY++, inputOffset += rowSkip) {
        for (const endOffset = weightOffset + kernelRowLength; weightOffset < endOffset; weightOffset++) {
          const valueA = values[inputOffset]!;
          const valueB = valuesB[inputOffset]!;
          const valueC = valuesC[inputOffset++]!;
          let weight = weights[weightOffset]!;
          sumA0 += weight * valueA;
          sumB0 += weight * valueB;
          sumC0 += weight * valueC;
          weight = weights1[weightOffset]!;
          sumA1 += weight * valueA;
          sumB1 += weight * valueB;
          sumC1 += weight * valueC;
          weight = weights2[weightOffset]!;
          sumA2 += weight * valueA;
          sumB2 += weight * valueB;
          sumC2 += weight * valueC;
          weight = weights3[weightOffset]!;
          sumA3 += weight * valueA;
          sumB3 += weight * valueB;
          sumC3 += weight * valueC;
        }
      }
      storeChannel(outputOffset, channel, sumA0, sumB0, sumC0);
      storeChannel(outputOffset, channel + 1, sumA1, sumB1, sumC1);
      storeChannel(outputOffset, channel + 2, sumA2, sumB2, sumC2);
      storeChannel(outputOffset, channel + 3, sumA3, sumB3, sumC3);
    }
  }
}

/** Global average pooling, then the linear layer. */
function applyClassifier({ weights, scales, biases }: Layer, { size, channelCount, values }: FeatureMap): number[] {
  const means = new Float64Array(channelCount);
  for (let index = 0; index < values.length; index++) means[index % channelCount]! += values[index]! / (size * size);
  return biases.map((bias, labelIndex) => {
    const sum = means.reduce((total, mean, channel) => total + mean * weights[labelIndex * channelCount + channel]!, 0);
    return bias + scales[labelIndex]! * sum;
  });
}

async function runNetwork(model: Model, input: FeatureMap, { yieldControl }: SkyPhotoOptions): Promise<number[]> {
  let featureMap = input;
  for (const layer of model.convolutions) {
    const output = createFeatureMap(featureMap.size / layer.stride, layer.biases.length);
    const rowsPerStep = Math.max(1, Math.floor(MULTIPLY_ADDS_PER_STEP / (output.size * layer.weights.length)));
    for (let y = 0; y < output.size; y++) {
      if (y % rowsPerStep === 0) await yieldControl?.();
      convolveRow(layer, featureMap, output, y);
    }
    featureMap = output;
  }
  return applyClassifier(model.classifier, featureMap);
}

/** Returns the mean logits of the image and its mirror image, in the order of model.labels. */
export async function computeLogits(model: Model, pixels: Float32Array, options: SkyPhotoOptions): Promise<number[]> {
  const logits = await runNetwork(model, createInputMap(pixels, false), options);
  const mirroredLogits = await runNetwork(model, createInputMap(pixels, true), options);
  return logits.map((logit, index) => (logit + mirroredLogits[index]!) / 2);
}

export function computeSoftmax(logits: readonly number[]): number[] {
  const maximum = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maximum));
  const sum = exponentials.reduce((total, exponential) => total + exponential);
  return exponentials.map((exponential) => exponential / sum);
}
