import { toByteArray } from 'base64-js';
import type { SkyLabel } from './labels';
import type { SkyPhotoOptions } from './photo';

/** output[i] = biases[i] + scales[i] * (row i of weights · input). */
export interface Layer {
  readonly weights: Int16Array;
  readonly scales: readonly number[];
  readonly biases: readonly number[];
}

/** A 3 x 3 convolution with zero padding, followed by ReLU. A row of weights is ordered [y][x][channel]. */
export interface Convolution extends Layer {
  readonly stride: number;
}

export interface Model {
  readonly labels: readonly SkyLabel[];
  readonly convolutions: readonly Convolution[];
  readonly classifier: Layer;
}

let model: Model | undefined;

async function decodeModel({ yieldControl }: SkyPhotoOptions): Promise<Model> {
  async function decodeWeights(base64Text: string): Promise<Int16Array> {
    await yieldControl?.();
    return new Int16Array(toByteArray(base64Text).buffer);
  }
  const { default: stored } = await import('./weights.generated.json');
  const convolutions: Convolution[] = [];
  for (const layer of stored.convolutions) convolutions.push({ ...layer, weights: await decodeWeights(layer.weights) });
  const classifier = { ...stored.classifier, weights: await decodeWeights(stored.classifier.weights) };
  return { labels: stored.labels as SkyLabel[], convolutions, classifier };
}

/** Loads the weights that training/train.py writes, on first use. */
export async function loadModel(options: SkyPhotoOptions): Promise<Model> {
  return (model ??= await decodeModel(options));
}
