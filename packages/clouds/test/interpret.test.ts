import { expect, test } from 'vitest';
import { interpretPredictions } from '../src/interpret';

const interpretProbabilities = (probabilities) =>
  interpretPredictions(Object.entries(probabilities).map(([label, probability]) => ({ label, probability })));

test.each([
  [{ cumulus: 0.5, stratocumulus: 0.3, cirrus: 0.2 }, 'type', 'fair'],
  [{ altostratus: 0.35, cirrus: 0.33, cirrostratus: 0.32 }, 'family', 'high'],
  [{ stratus: 0.4, nimbostratus: 0.35, altostratus: 0.25 }, 'uncertain', 'low-layer'],
])('%j leads with %s, in the family %s', (probabilities, lead, familyLabel) => {
  expect(interpretProbabilities(probabilities)).toMatchObject({ lead, family: { label: familyLabel } });
});

test('the candidates are the three most probable types, without not-sky', () => {
  const result = interpretProbabilities({ cirrus: 0.4, 'not-sky': 0.3, contrail: 0.15, cumulus: 0.1, stratus: 0.05 });
  expect(result.candidates.map(({ label }) => label)).toEqual(['cirrus', 'contrail', 'cumulus']);
});

test.each([
  [0.1, true],
  [0.09, false],
])('cumulonimbus in fourth rank with probability %d is mentioned: %s', (cumulonimbus, expected) => {
  expect(interpretProbabilities({ cumulus: 0.5, stratus: 0.2, cirrus: 0.2, cumulonimbus })).toMatchObject({
    cumulonimbusProbability: cumulonimbus,
    isCumulonimbusPossible: expected,
  });
});

test('a picture that is most probably not sky gets no cloud type', () => {
  expect(interpretProbabilities({ 'not-sky': 0.4, cumulus: 0.35, stratus: 0.25 })).toEqual({ outcome: 'no-sky' });
});
