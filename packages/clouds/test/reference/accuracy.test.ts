import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readReferenceJson, resolveReferencePath } from '../../../../test-support/reference-data';
import { classifySkyPhoto, FAMILY_BY_SKY_TYPE } from '../../src';
import { interpretPredictions } from '../../src/interpret';

const CALIBRATION_BIN_COUNT = 10;

async function classifyValidationPhotos() {
  const directory = resolveReferencePath('clouds/validation');
  const results = [];
  for (const label of readdirSync(directory)) {
    for (const fileName of readdirSync(path.join(directory, label))) {
      const predictions = await classifySkyPhoto(readFileSync(path.join(directory, label, fileName)));
      results.push({ label, top: predictions[0], ...interpretPredictions(predictions) });
    }
  }
  return results;
}

const computePercent = (results, predicate) => (100 * results.filter(predicate).length) / results.length;
const isTypeCorrect = ({ label, top }) => top.label === label;
const isFamilyCorrect = ({ label, family }) => family?.label === FAMILY_BY_SKY_TYPE[label];

/** Expected calibration error: the mean gap between confidence and accuracy over bins of equal width. */
function computeCalibrationErrorPercent(results) {
  const gapSums = new Array(CALIBRATION_BIN_COUNT).fill(0);
  for (const result of results) {
    const binIndex = Math.ceil(result.top.probability * CALIBRATION_BIN_COUNT) - 1;
    gapSums[binIndex] += result.top.probability - Number(isTypeCorrect(result));
  }
  return (100 * gapSums.reduce((sum, gap) => sum + Math.abs(gap), 0)) / results.length;
}

test('the families are those of the reference data', () => {
  const labelsByFamily = readReferenceJson('clouds/groups.json');
  for (const [label, family] of Object.entries(FAMILY_BY_SKY_TYPE)) expect(labelsByFamily[family]).toContain(label);
});

test('accuracy and calibration on photos that training never saw', async () => {
  const results = await classifyValidationPhotos();
  const selectLabels = (...labels) => results.filter(({ label }) => labels.includes(label));
  const clouds = results.filter(({ label }) => label !== 'not-sky' && label !== 'clear-sky');
  const selectLead = (lead) => clouds.filter((result) => result.lead === lead);
  const isMentioned = (result) => result.isCumulonimbusPossible;
  const percents = {
    type: computePercent(clouds, isTypeCorrect),
    typeInTopThree: computePercent(clouds, ({ label, candidates }) => candidates?.some((type) => type.label === label)),
    family: computePercent(clouds, isFamilyCorrect),
    rainFound: computePercent(selectLabels('cumulonimbus', 'nimbostratus'), isFamilyCorrect),
    rainPrecision: computePercent(
      clouds.filter(({ family }) => family?.label === 'rain-or-storm'),
      isFamilyCorrect,
    ),
    cumulonimbusMentioned: computePercent(selectLabels('cumulonimbus'), isMentioned),
    cumulonimbusMentionedWrongly: computePercent(
      clouds.filter(({ label }) => label !== 'cumulonimbus'),
      isMentioned,
    ),
    leadsWithType: computePercent(clouds, ({ lead }) => lead === 'type'),
    leadingTypeCorrect: computePercent(selectLead('type'), isTypeCorrect),
    leadingFamilyCorrect: computePercent(selectLead('family'), isFamilyCorrect),
    noSkyRejected: computePercent(selectLabels('not-sky'), isTypeCorrect),
    cloudsRejected: computePercent(clouds, ({ outcome }) => outcome !== 'sky'),
    calibrationError: computeCalibrationErrorPercent(clouds),
    calibrationErrorOfAllPhotos: computeCalibrationErrorPercent(results),
  };
  console.table(percents);
  expect(percents.type).toBeGreaterThanOrEqual(47);
  expect(percents.family).toBeGreaterThanOrEqual(62);
  expect(percents.rainFound).toBeGreaterThanOrEqual(65);
  expect(percents.noSkyRejected).toBeGreaterThanOrEqual(95);
  expect(percents.calibrationError).toBeLessThanOrEqual(8);
  expect(percents.calibrationErrorOfAllPhotos).toBeLessThanOrEqual(8);
});
