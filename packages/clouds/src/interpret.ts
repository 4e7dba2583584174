import { analyzePhoto } from './classify';
import type { ExposureFault } from './exposure';
import { FAMILY_BY_SKY_TYPE, sortPredictions, type Prediction, type SkyFamily, type SkyType } from './labels';
import { SkyPhotoError, type SkyPhotoOptions } from './photo';

const CANDIDATE_COUNT = 3;
/** A type or a family leads when it is more likely than not. */
const MIN_LEAD_PROBABILITY = 0.5;
const MIN_CUMULONIMBUS_PROBABILITY = 0.1;

export interface SkyAssessment {
  readonly outcome: 'sky';
  /** What to show first: candidates[0], the family, or a statement that both are uncertain. */
  readonly lead: 'type' | 'family' | 'uncertain';
  /** The three most probable types, most probable first. */
  readonly candidates: readonly Prediction<SkyType>[];
  /** The most probable family, which need not contain candidates[0]. */
  readonly family: Prediction<SkyFamily>;
  readonly cumulonimbusProbability: number;
  /** True when cumulonimbus deserves a mention, whatever its rank. False does not mean that there is none. */
  readonly isCumulonimbusPossible: boolean;
}

export type SkyInterpretation = SkyAssessment | { readonly outcome: ExposureFault | SkyPhotoError['code'] | 'no-sky' };

function findMostProbableFamily(predictions: readonly Prediction<SkyType>[]): Prediction<SkyFamily> {
  const probabilities = new Map<SkyFamily, number>();
  for (const { label, probability } of predictions) {
    const family = FAMILY_BY_SKY_TYPE[label];
    probabilities.set(family, (probabilities.get(family) ?? 0) + probability);
  }
  return sortPredictions([...probabilities].map(([label, probability]) => ({ label, probability })))[0]!;
}

/** predictions is a result of classifySkyPhoto. */
export function interpretPredictions(predictions: readonly Prediction[]): SkyInterpretation {
  if (predictions[0]!.label === 'not-sky') return { outcome: 'no-sky' };
  const types = predictions.filter((prediction): prediction is Prediction<SkyType> => prediction.label !== 'not-sky');
  const family = findMostProbableFamily(types);
  const cumulonimbusProbability = types.find(({ label }) => label === 'cumulonimbus')?.probability ?? 0;
  let lead: SkyAssessment['lead'] = 'uncertain';
  if (types[0]!.probability >= MIN_LEAD_PROBABILITY) lead = 'type';
  else if (family.probability >= MIN_LEAD_PROBABILITY) lead = 'family';
  return {
    outcome: 'sky',
    lead,
    candidates: types.slice(0, CANDIDATE_COUNT),
    family,
    cumulonimbusProbability,
    isCumulonimbusPossible: cumulonimbusProbability >= MIN_CUMULONIMBUS_PROBABILITY,
  };
}

/** Classifies a photo for display. An unusable picture or file is an outcome, not a rejection. */
export async function interpretSkyPhoto(
  jpegBytes: Uint8Array,
  options: SkyPhotoOptions = {},
): Promise<SkyInterpretation> {
  try {
    const result = await analyzePhoto(jpegBytes, options);
    return typeof result === 'string' ? { outcome: result } : interpretPredictions(result);
  } catch (error) {
    if (error instanceof SkyPhotoError) return { outcome: error.code };
    throw error;
  }
}
