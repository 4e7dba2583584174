export const FAMILY_BY_SKY_TYPE = {
  cumulonimbus: 'rain-or-storm',
  nimbostratus: 'rain-or-storm',
  cirrus: 'high',
  cirrostratus: 'high',
  cirrocumulus: 'high',
  contrail: 'high',
  altocumulus: 'middle',
  altostratus: 'middle',
  stratus: 'low-layer',
  stratocumulus: 'low-layer',
  cumulus: 'fair',
  'clear-sky': 'fair',
} as const;

export type SkyType = keyof typeof FAMILY_BY_SKY_TYPE;
export type SkyFamily = (typeof FAMILY_BY_SKY_TYPE)[SkyType];
export type SkyLabel = SkyType | 'not-sky';

export const SKY_TYPES = Object.keys(FAMILY_BY_SKY_TYPE) as readonly SkyType[];

export interface Prediction<Label = SkyLabel> {
  readonly label: Label;
  readonly probability: number;
}

export function sortPredictions<Label>(predictions: readonly Prediction<Label>[]): Prediction<Label>[] {
  return [...predictions].sort((left, right) => right.probability - left.probability);
}
