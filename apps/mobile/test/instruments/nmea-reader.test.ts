import fc from 'fast-check';
import { expect, test } from 'vitest';
import { appendChecksum } from '../../dev/fakes/fake-tcp-client';
import { createNmeaReader } from '../../src/services/instruments/nmea-reader';

const readText = (text) => createNmeaReader()(new TextEncoder().encode(text));

test.each([
  ['$IIDPT,004.1,-0.7,', [{ transducerDepthM: 4.1, transducerOffsetM: -0.7 }]],
  ['$SDDBT,10,f,,M,,F', [{ transducerDepthM: 3.048 }]],
  ['$SDDBT,,f,,M,,F', []],
  ['$HCHDG,005,,,15,W', [{ headingDeg: 350 }]],
  ['$HCHDG,005,,,,', []],
  ['$HCHDT,,T', []],
  ['$WIMWV,20,R,18.52,K,A', [{ apparentWindSpeedKn: expect.closeTo(10), apparentWindAngleDeg: 20 }]],
  ['$WIMWV,20,R,12,N,V', []],
  ['$WIMWV,,R,,N,A', []],
  ['$WIMWD,,,,,8.5,N,4.4,M', [{ trueWindSpeedKn: 8.5 }]],
])('%s gives %j', (sentence, expected) => {
  expect(readText(`${appendChecksum(sentence)}\r\n`)).toEqual(expected);
});

test('a line with a wrong or missing checksum is dropped', () => {
  expect(readText(`${appendChecksum('$IIDPT,4.1,,').replace('4.1', '1.1')}\n$IIDPT,4.1,,\n`)).toEqual([]);
});

test('a good line is read after any bytes and any well-formed sentence', () => {
  const sentenceArbitrary = fc.stringMatching(
    /^\$(GP|II|PM)(APB|BWC|DBT|DPT|GGA|GLL|GSA|GSV|HDG|MWD|MWV|RMC|TK0|VTG|ZDA)(,[\dA-Z.-]{0,4}){1,12}$/,
  );
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 2000, size: 'max' }), sentenceArbitrary, (bytes, sentence) => {
      const readChunk = createNmeaReader();
      readChunk(bytes);
      const text = `\n${appendChecksum(sentence)}\n${appendChecksum('$IIDPT,4.1,,')}\n`;
      expect(readChunk(new TextEncoder().encode(text)).at(-1)).toEqual({ transducerDepthM: 4.1 });
    }),
    { numRuns: 1000 },
  );
});
