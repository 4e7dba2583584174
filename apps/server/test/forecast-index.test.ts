import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findByteRange } from '../src/weather/forecast-source';

const INDEX_NAME = 'GUST:surface';
const unit = fc.constantFrom(':', '\n', '\r\n', '.', '-', '0', '7', '900', '1:50:d=1:', `${INDEX_NAME}:`, '<html>');

test('findByteRange returns undefined or a valid HTTP range for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (indexText) => {
      const [, firstByte, lastByte] = /^(\d+)-(\d*)$/.exec(findByteRange(indexText, INDEX_NAME) ?? '0-');
      return lastByte === '' || Number(firstByte) <= Number(lastByte);
    }),
    { numRuns: 2000 },
  );
});

test('a truncated line does not hide the next one', () => {
  const line = '1:0:d=2027060900:PRMSL:mean sea level:anl:';
  for (let length = 0; length <= line.length; length++) {
    const indexText = `${line.slice(0, length)}\n2:100:d=2027060900:${INDEX_NAME}:anl:\n3:250:d=2027060900:TMP:surface:anl:`;
    expect(findByteRange(indexText, INDEX_NAME), indexText).toBe('100-249');
  }
});
