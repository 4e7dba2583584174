import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatGpx, InputError, isValidPosition, MAX_GPX_SIZE_BYTES, parseGpx } from '../src';
import { positionArbitrary, timestampArbitrary } from './arbitraries';

const nameArbitrary = fc.option(
  fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
      fc.constantFrom('<', '&', '&amp;', '&#65;', ']]>', '</name>', '"', ' ', '\r', '\n', '\t', '\u00a0'),
    ),
    minLength: 1,
  }),
);
const pointsArbitrary = fc.array(
  fc
    .tuple(positionArbitrary, nameArbitrary, nameArbitrary, fc.option(timestampArbitrary))
    .map(([position, name, description, timestampMs]) => ({ ...position, name, description, timestampMs })),
  { maxLength: 3 },
);
const documentArbitrary = fc.record({
  waypoints: pointsArbitrary,
  routes: fc.array(fc.record({ name: nameArbitrary, points: pointsArbitrary }), { maxLength: 2 }),
  tracks: fc.array(fc.record({ name: nameArbitrary, segments: fc.array(pointsArbitrary, { maxLength: 2 }) }), {
    maxLength: 2,
  }),
});

const parseWaypoint = (children, attributes = 'lat="1" lon="2"') =>
  parseGpx(`<gpx><wpt ${attributes}>${children}</wpt></gpx>`).waypoints[0];

test('parseGpx inverts formatGpx, whatever the names contain', () => {
  fc.assert(
    fc.property(documentArbitrary, (document) => {
      expect(parseGpx(formatGpx(document))).toEqual(document);
    }),
  );
});

test('parseGpx rejects every truncation of a document', () => {
  const text = formatGpx({ routes: [{ name: 'A & B', points: [{ lat: 1, lon: 2, timestampMs: 0 }] }] }).trim();
  for (let length = 0; length < text.length; length++)
    expect(() => parseGpx(text.slice(0, length))).toThrow(InputError);
});

test('parseGpx returns valid positions or throws InputError for a corrupted document', () => {
  fc.assert(
    fc.property(documentArbitrary, fc.nat(), fc.string(), (document, offset, insertedText) => {
      const text = formatGpx(document);
      const index = offset % text.length;
      try {
        return parseGpx(text.slice(0, index) + insertedText + text.slice(index + 1)).waypoints.every(isValidPosition);
      } catch (error) {
        return error instanceof InputError;
      }
    }),
    { numRuns: 300 },
  );
});

test('formatGpx writes only values that the schema allows, in its element order', () => {
  const text = formatGpx({ waypoints: [{ lat: 1e-7, lon: 180, name: 'A\u0000\ud800', timestampMs: 0 }] });
  expect(text).toContain(
    '<wpt lat="0.000000100000000" lon="-180"><time>1970-01-01T00:00:00Z</time><name>A\ufffd\ufffd</name></wpt>',
  );
  expect(() => formatGpx({ waypoints: [{ lat: NaN, lon: 0 }] })).toThrow(RangeError);
});

test.each([
  ['<name>&#x1F6A4;&#9875;</name>', { name: '🚤⚓' }],
  ['<name>\n  A <![CDATA[&amp; <B>]]>\n</name>', { name: 'A &amp; <B>' }],
  ['<name/><link><name>Other</name></link>', { name: null }],
  ['<time>2027-06-09T12:00:00</time>', { timestampMs: Date.UTC(2027, 5, 9, 12) }],
  ['<time>2027-06-09 14:00:00+02:00</time>', { timestampMs: Date.UTC(2027, 5, 9, 12) }],
  ['<time>1704470540</time>', { timestampMs: 1_704_470_540_000 }],
  ['<time>June 1</time>', { timestampMs: null }],
])('parseGpx reads %j', (children, expected) => {
  expect(parseWaypoint(children)).toMatchObject(expected);
});

test.each(['lat = "50.5"\nlon= \'-1\'', 'lat="50,5" lon=" -1,0 "'])(
  'parseGpx reads the attributes %j',
  (attributes) => {
    expect(parseWaypoint('', attributes)).toMatchObject({ lat: 50.5, lon: -1 });
  },
);

test('parseGpx does not expand a custom entity', () => {
  const text = '<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx><rte><name>&a;</name></rte></gpx>';
  expect(parseGpx(text).routes[0].name).toBe('&a;');
});

test.each([
  { text: ' ', expected: /empty/ },
  { text: 'lat,lon\n1,2', expected: /not a GPX/ },
  { text: '<html><body>', expected: /not a GPX/ },
  { text: '<gpx version="1', expected: /incomplete/ },
  { text: '<gpx>\n<rte></trk>\n</gpx>', expected: /damaged at line 2/ },
  { text: '<gpx><trk><trkpt lat="1" lon="2"/></trk></gpx>', expected: /outside its route or track/ },
  { text: '<gpx><wpt lat="1"/></gpx>', expected: /longitude is missing at point 1/ },
  { text: '<gpx><wpt lat="90.1" lon="2"/></gpx>', expected: /out of range/ },
  { text: '<gpx><wpt lat="0x10" lon="2"/></gpx>', expected: /not a number/ },
  { text: `<gpx>${'<a>'.repeat(1e5)}`, expected: /nested/ },
  { text: ' '.repeat(MAX_GPX_SIZE_BYTES + 1), expected: /32 MB/ },
])('parseGpx throws $expected', ({ text, expected }) => {
  expect(() => parseGpx(text)).toThrow(expected);
});
