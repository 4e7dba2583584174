import { expect, test } from 'vitest';
import { describeScanEntry } from '../../src/features/cloud-scanner/sky-descriptions';

const ASSESSMENT = {
  outcome: 'sky',
  candidates: [
    { label: 'cirrus', probability: 0.35 },
    { label: 'cirrostratus', probability: 0.3 },
    { label: 'cumulus', probability: 0.13 },
  ],
  family: { label: 'high', probability: 0.68 },
  cumulonimbusProbability: 0.12,
  isCumulonimbusPossible: true,
};

test.each([
  { lead: 'type', chosenType: null, expected: 'Sky: Cirrus, 35%' },
  { lead: 'family', chosenType: null, expected: 'Sky: High cloud, 68%' },
  { lead: 'uncertain', chosenType: null, expected: 'Sky: Hard to tell' },
  { lead: 'family', chosenType: 'stratus', expected: 'Sky: Stratus, by eye' },
])('the entry "$expected" mentions a cumulonimbus that is no candidate', ({ lead, chosenType, expected }) => {
  expect(describeScanEntry({ ...ASSESSMENT, lead }, chosenType)).toEqual({
    title: expected,
    text: expect.stringMatching(/^12% chance of cumulonimbus/),
  });
});
