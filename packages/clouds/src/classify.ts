import { detectExposureFault, type ExposureFault } from './exposure';
import { SKY_TYPES, sortPredictions, type Prediction } from './labels';
import { loadModel } from './model';
import { computeLogits, computeSoftmax } from './network';
import type { SkyPhotoOptions } from './photo';

export async function analyzePhoto(
  jpegBytes: Uint8Array,
  options: SkyPhotoOptions,
): Promise<Prediction[] | ExposureFault> {
  const { decodePhoto } = await import('./decode-photo');
  await options.yieldControl?.();
  const pixels = await decodePhoto(jpegBytes, options);
  const fault = detectExposureFault(pixels);
  if (fault) return fault;
  const model = await loadModel(options);
  const probabilities = computeSoftmax(await computeLogits(model, pixels, options));
  return sortPredictions(model.labels.map((label, index) => ({ label, probability: probabilities[index]! })));
}

/**
 * Returns the probability of every label, most probable first. A dark, blank or overexposed picture is 'not-sky'.
 * Rejects with a SkyPhotoError when jpegBytes is not a JPEG image or exceeds SKY_PHOTO_LIMITS.
 */
export async function classifySkyPhoto(jpegBytes: Uint8Array, options: SkyPhotoOptions = {}): Promise<Prediction[]> {
  const result = await analyzePhoto(jpegBytes, options);
  if (typeof result !== 'string') return result;
  return [{ label: 'not-sky', probability: 1 }, ...SKY_TYPES.map((label) => ({ label, probability: 0 }))];
}
