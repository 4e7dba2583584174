import { expect, test } from 'vitest';
import { readReferenceJson, resolveReferencePath } from '../../../../test-support/reference-data';
import { createDragDetector } from '../../src';

const { BASELINE_DETECTORS, readLogFixes } = await import(resolveReferencePath('anchor/evaluate-drag-detector.mjs'));
const { simulateAnchorNights } = await import(resolveReferencePath('anchor/simulate-anchor-nights.mjs'));
const manifest = readReferenceJson('anchor/logs/manifest.json');

function listAlarmIndices(createDetector, { detectorConfig, fixes }) {
  const detector = createDetector(detectorConfig);
  return fixes.flatMap((fix, index) => (detector.processFix(fix) === 'dragging' ? [index] : []));
}

test('the detector alarms on the same fixes as the baseline rule on simulated nights', () => {
  let alarmNightCount = 0;
  for (const night of simulateAnchorNights({ seed: 7, holdingNightCount: 30, draggingNightCount: 30 })) {
    const expected = listAlarmIndices(BASELINE_DETECTORS.specification, night);
    expect(listAlarmIndices(createDragDetector, night), night.id).toEqual(expected);
    if (expected.length > 0) alarmNightCount++;
  }
  expect(alarmNightCount).toBeGreaterThanOrEqual(30);
});

test.each(manifest.logs)('the detector alarms on the same fixes as the baseline rule in $file', (log) => {
  const fixes = readLogFixes(resolveReferencePath(`anchor/logs/${log.file}`)).map((fix) => ({
    ...fix,
    accuracyM: fix.accuracyM ?? manifest.assumedAccuracyM,
  }));
  const night = { ...log, fixes };
  expect(listAlarmIndices(createDragDetector, night)).toEqual(
    listAlarmIndices(BASELINE_DETECTORS.specification, night),
  );
});
