import { formatGpx, parseCoordinates } from '@skipper/geo';

const POSITIONS_BY_NAME = {
  Needles: '50 38.00N 1 39.00W',
  'Alderney Race': '49 44.00N 2 04.00W',
  'Little Russel': '49 31.00N 2 27.00W',
  'St Peter Port': '49 27.40N 2 31.40W',
};
const points = Object.entries(POSITIONS_BY_NAME).map(([name, text]) => ({ name, ...parseCoordinates(text) }));

/** Holds two routes, so the import offers a choice. */
export const CHANNEL_CROSSING_FILE = {
  name: 'routes.gpx',
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(
    formatGpx({
      routes: [
        { name: 'To Guernsey', points },
        { name: 'Home', points: points.toReversed() },
      ],
    }),
  ),
};
