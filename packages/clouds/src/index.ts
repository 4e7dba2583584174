export { classifySkyPhoto } from './classify';
export { interpretSkyPhoto, type SkyAssessment, type SkyInterpretation } from './interpret';
export { FAMILY_BY_SKY_TYPE, SKY_TYPES, type Prediction, type SkyFamily, type SkyLabel, type SkyType } from './labels';
export { SKY_PHOTO_LIMITS, SkyPhotoError, type SkyPhotoOptions } from './photo';
