import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readReferenceJson, readReferenceText } from '../../../../test-support/reference-data';
import { createNmeaReader } from '../../src/services/instruments/nmea-reader';

test.each(readReferenceJson('anchor/nmea/manifest.json').logs)(
  '$file reads the same when split at any bytes',
  (log) => {
    const bytes = new TextEncoder().encode(readReferenceText(`anchor/nmea/${log.file}`));
    const expected = createNmeaReader()(bytes);
    const { DBT = 0, DPT = 0, MWD = 0, MWV = 0 } = log.sentenceCounts;
    expect(expected.filter((values) => 'transducerDepthM' in values)).toHaveLength(DBT + DPT);
    expect(expected.filter((values) => 'trueWindSpeedKn' in values || 'apparentWindSpeedKn' in values)).toHaveLength(
      MWD + MWV,
    );

    const property = fc.property(fc.infiniteStream(fc.integer({ min: 1, max: 200 })), (chunkSizes) => {
      const readChunk = createNmeaReader();
      const values = [];
      for (let offset = 0; offset < bytes.length;)
        values.push(...readChunk(bytes.subarray(offset, (offset += chunkSizes.next().value))));
      expect(values).toEqual(expected);
    });
    fc.assert(property, { numRuns: 10 });
  },
);
