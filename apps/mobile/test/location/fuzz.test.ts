import { InputError, isValidPosition } from '@skipper/geo';
import fc from 'fast-check';
import * as v from 'valibot';
import { test } from 'vitest';
import { parseRecordedLog } from '../../dev/fakes/recorded-log';
import { TRACK_SCHEMA } from '../../src/services/backup/json-column-schemas';
import { decodeTrack } from '../../src/services/location/track-codec';

const isValidPoint = (point) =>
  isValidPosition(point) && Object.values(point).every((value) => value === null || Number.isFinite(value));

/** Generates text with up to three of its characters replaced by fragments. */
function createMutationArbitrary(text, fragments) {
  return fc
    .array(fc.tuple(fc.noBias(fc.nat(text.length)), fc.constantFrom('', ...fragments.split('|'))), { maxLength: 3 })
    .map((edits) =>
      edits.reduce((result, [index, fragment]) => result.slice(0, index) + fragment + result.slice(index + 1), text),
    );
}

test('parseRecordedLog returns valid fixes or throws InputError for a mutated log', () => {
  const rowsText = '1000,50.5,-4.25,3\n2000,50.6,-4.26,4\n';
  fc.assert(
    fc.property(createMutationArbitrary(rowsText, ',|;|\t|"|\n|\r|-|.|9|99999|\0|\ufeff'), (text) => {
      try {
        return parseRecordedLog(`timestampMs,lat,lon,sogKn\n${text}`).every(isValidPoint);
      } catch (error) {
        return error instanceof InputError;
      }
    }),
    { numRuns: 2000 },
  );
});

// A restore is the only source of track text that encodeTrack did not write.
test('decodeTrack returns valid points for any text that a restore accepts', () => {
  const trackText = '[1812533400,50153500,-5017333,5,10,-20,30,1]';
  fc.assert(
    fc.property(createMutationArbitrary(trackText, ',|[|]|"|-|.|9|e999|null|{}'), (text) => {
      try {
        v.assert(TRACK_SCHEMA, text);
      } catch {
        return true;
      }
      return decodeTrack(text).every(isValidPoint);
    }),
    { numRuns: 2000 },
  );
});
