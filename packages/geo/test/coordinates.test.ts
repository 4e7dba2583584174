import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeDistanceM, formatPosition, parseCoordinates } from '../src';
import { positionArbitrary } from './arbitraries';

test.each([
  `50°45'N 1°30'W`,
  `50'45"N 1'30"W`,
  `50 45°N 1 30°W`,
  `50˚45´00´´n 1˚30´00´´w`,
  `50*45N 1*30W`,
  `50o45'N 1o30'W`,
  `50d45m00sN 1d30m00sW`,
  `N 50d 45m 0s W 1d 30m 0s`,
  `50:45:00N, 1:30:00W`,
  `50 degrees, 45 minutes North, 1 degree, 30 minutes West`,
  `50 deg. 45 min. 0 sec. N 1 deg. 30 min. 0 sec. W`,
  `50 degrees 45 minutes north and 1 degree 30 minutes west`,
  `50°45'N latitude, 1°30'W longitude`,
  `Latitude 50°45'N and longitude 1°30'W`,
  `50°45'00"N 1°30'W`,
  `50 45 00 N 1 30 W`,
  `50°45'N 1.5°W`,
  `50°.75N 1°.5W`,
  `50°45',0N 1°30',0W`,
  `５０°４５′Ｎ １°３０′Ｗ`,
  `50–45.0N 001–30.0W`,
  `50-45-00-N 001-30-00-W`,
  `N50.75W1.5`,
  `N: 50.75 W: 1.5`,
  `N50.75, 1.5W`,
  `W 1 30 N 50 45`,
  `50.75 N, -1.5 W`,
  `50\t45\tN\t1\t30\tW`,
  `504500N 0013000W`,
  `5045N00130W`,
  `N5045.0 W00130.0`,
  `50.45.000N 1.30.000W`,
  `$GPGGA,123519,5045.000,N,00130.000,W,1,08,0.9,545.4,M,46.9,M,,*47`,
  `$GPRMC,123519,A,5045.000,N,00130.000,W,022.4,084.4,230394,003.1,W*6A`,
  `12:00 50°45.0'N 001°30.0'W`,
  `1200 5045N 00130W`,
  `12:00 N50 45.0 W1 30.0`,
  `N50°45.0' W1°30.0' 12:00`,
  `N50°45' W1°30' 12 kn`,
  `50°45' N 1°30' W 12 kn`,
  `3. 50°45'N 1°30'W`,
  `Buoy 3 50°45'N 1°30'W`,
  `WP3 50 45.0N 1 30.0W`,
  `It's 50.75N 1.5W, wind 15 kn NW`,
  `Wind W 5, position 50 45N 1 30W, sea 2 m`,
  `Anchorage - 50°45'N 1°30'W`,
  `50°45'N - 1°30'W`,
  `50°45'00.0"N 1°30'00.0"W\n50.750000, -1.500000`,
  `50.75;-1.5`,
  `50.75 / -1.5`,
  `+50.75,-1.5`,
  `50.75\r\n–1.5`,
  `50,75,-1,5`,
  `50.75°, -1.5°`,
  `50 45 -1 30`,
  `50 45,0 -1 30,0`,
  `50:45:00 -1:30:00`,
  `"50.75, -1.5"`,
  `We are at 50.75, -1.5.`,
  `Berth 12, 50.7500, -1.5000`,
  `12:00 50.7500, -1.5000`,
  `lon -1.5 lat 50.75`,
  `lat=50,75; lng=-1,5`,
  `50.75 lat, -1.5 long`,
  `{"longitude": "-1.5", "latitude": "50.75"}`,
  `Lat/Lon: 50.75, -1.5`,
  `lon, lat: -1.5, 50.75`,
  `-1.5, 50.75 (lon, lat)`,
  `geo:50.75,-1.5,12?z=4`,
  `Meet here: https://maps.google.com/?q=50.75,-1.5.`,
  `maps.google.com/maps?ll=10,10&q=loc:50.75+-1.5`,
  `https://maps.apple.com/?q=Pier+39,+2&ll=50.75,-1.5`,
  `https://maps.apple.com/?q=12,5&ll=50.75,-1.5`,
  `https://maps.apple.com/?address=66,25&ll=50.75,-1.5`,
  `https://www.google.com/maps/place/50%C2%B045'00.0%22N+1%C2%B030'00.0%22W/@50.7,-1.6,17z`,
  `https://www.google.com/maps/search/50.75,+-1.5?entry=tts`,
  `https://www.openstreetmap.org/#map=12/50.75/-1.5`,
  `https://map.openseamap.org/?zoom=12&lon=-1.2&lat=50.1&mlat=50.75&mlon=-1.5`,
  `https://www.bing.com/maps?cp=50.75~-1.5`,
  `50°45'N 1°30'W https://maps.app.goo.gl/AbC123`,
])('parseCoordinates reads %j as 50.75, -1.5', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 50.75, lon: -1.5 });
});

test.each([
  { text: '-0 30, -0 15', expected: { lat: -0.5, lon: -0.25 } },
  { text: `26°30'S-064°00'E`, expected: { lat: -26.5, lon: 64 } },
  { text: '50,5 1,25', expected: { lat: 50.5, lon: 1.25 } },
  { text: '50,75,1,5', expected: { lat: 50.75, lon: 1.5 } },
  { text: '50.5,1', expected: { lat: 50.5, lon: 1 } },
  { text: '-.5, .5', expected: { lat: -0.5, lon: 0.5 } },
  { text: '50,-1', expected: { lat: 50, lon: -1 } },
  { text: '50 30 1 15', expected: { lat: 50.5, lon: 1.25 } },
  { text: '90S 180W', expected: { lat: -90, lon: -180 } },
  { text: '0S 0W', expected: { lat: 0, lon: 0 } },
  { text: 'geo:50,1', expected: { lat: 50, lon: 1 } },
])('parseCoordinates reads $text', ({ text, expected }) => {
  expect(parseCoordinates(text)).toEqual(expected);
});

test.each([
  [' ', /Enter a position/],
  ['Harbour Road 66, 25 Quay', /No position/],
  ['50.7521', /longitude is missing/],
  [`50° 45.1'`, /longitude is missing/],
  ['50 45.1', /longitude is missing/],
  [`1°18'W`, /latitude is missing/],
  ['50.75, 1.5W', /hemisphere is missing/],
  ['N50.75 1.5', /hemisphere is missing/],
  ['1E 2W', /two longitudes/],
  ['50 60N 1 0W', /Minutes/],
  ['50 0 60N 1 0 0W', /Seconds/],
  ['90 00.1N 1 0W', /Latitude/],
  ['50.1, 181', /Longitude/],
  ['50.75N -1.5E', /contradicts/],
  ['+50.75S 1.5E', /contradicts/],
  ['Lat 1.5W Lon 50.75N', /contradict/],
  ['N54 19 O10 09', /“O”/],
  ['50,5,1', /comma/],
  ['187,44', /comma/],
  ['5012N 123W', /degrees end/],
  [`50.5°30'N 1°18'W`, /unclear/],
  [`5x°45.1'N 1°18.4'W`, /unclear/],
  ['50 45 12 30 N 1 18 27 W', /unclear/],
  ['Buoy 3 50 10.0N 1 42.0W', /unclear/],
  ['- 33.85, 151.2', /dash/],
  ['50.1, -1.2 to 49.5, -2.1', /more than one/],
  ['50.1, -1.2\n49.5, -2.1', /more than one/],
  ['N50 10 W1 20 N49 30 W2 10', /more than one/],
  [`50°45'N 1°30'W to 49.5012, -2.1034`, /more than one/],
  ['geo:50,1 geo:51,1', /more than one/],
  ['geo:91,1', /Latitude/],
  ['https://www.google.com/maps/place/66+Harbour+Road,+25', /no coordinates/],
  ['https://www.google.com/maps/dir/50.1,-1.2/49.5,-2.1/@49.8,-1.6,9z', /route/],
  ['1'.repeat(2001), /too long/],
])('parseCoordinates rejects case %#', (text, expectedMessage) => {
  expect(() => parseCoordinates(text), text).toThrow(expectedMessage);
});

test.each([
  { format: 'ddm', expected: '50°09.21′N 005°01.04′W' },
  { format: 'dms', expected: '50°09′13″N 005°01′02″W' },
  { format: 'dd', expected: '50.1535°N 005.0173°W' },
])('formatPosition writes $format', ({ format, expected }) => {
  expect(formatPosition({ lat: 50.1535, lon: -5.01733 }, format)).toBe(expected);
});

test('formatPosition carries rounded minutes and has no negative zero', () => {
  expect(formatPosition({ lat: 32.999999, lon: -1e-9 }, 'ddm')).toBe('33°00.00′N 000°00.00′E');
});

test('parseCoordinates inverts formatPosition, also within other text', () => {
  fc.assert(
    fc.property(
      positionArbitrary,
      fc.constantFrom('ddm', 'dms', 'dd'),
      fc.integer({ min: 0, max: 3 }),
      fc.constantFrom('', 'MOB at ', '0630 ', '2027-06-09 12:00 ', 'Waypoint 7: ', '('),
      fc.constantFrom('', '.', ' at 0630 UTC', ' 6.5 kn', ')'),
      (position, format, extraDigits, prefix, suffix) => {
        const parsedPosition = parseCoordinates(prefix + formatPosition(position, format, extraDigits) + suffix);
        expect(computeDistanceM(position, parsedPosition)).toBeLessThan(22 / 10 ** extraDigits);
      },
    ),
    { numRuns: 3000 },
  );
});

test.each(['50N45.1 1W18.4', 'N50,45.1,W1,18.4', '50,45.1N 1,18.4W', 'N50.5 30 W1 18', 'N50.5S E1.3W'])(
  'a fragment of %s is not read as a position',
  (text) => expect(() => parseCoordinates(text)).toThrow('unclear which numbers'),
);

test.each(['Wind W 15 kn, at 50.7521, -1.3076', 'geo:0,0?q=50.7521,-1.3076(me@home)'])(
  'the text around the decimal degrees of %s is ignored',
  (text) => expect(parseCoordinates(text)).toEqual({ lat: 50.7521, lon: -1.3076 }),
);
