import { InputError } from '@skipper/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTimeOffset, parseTimeOffsetMin } from '../src/time-offset';

test('parseTimeOffsetMin throws InputError, or returns whole minutes that survive formatting', () => {
  const unit = fc.constantFrom(...'0|00|1|13|59|60|99|.|,|:|-|−|+| |h|min|½|e'.split('|'));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit, maxLength: 6 }), fc.string({ unit: 'binary' })), (text) => {
      let offsetMin;
      try {
        offsetMin = parseTimeOffsetMin(text);
      } catch (error) {
        return error instanceof InputError;
      }
      return Number.isInteger(offsetMin) && parseTimeOffsetMin(formatTimeOffset(offsetMin)) === offsetMin;
    }),
    { numRuns: 3000 },
  );
  expect(() => parseTimeOffsetMin('1 '.repeat(1e6))).toThrow('too long');
});
