import { InputError } from '../../input-error';
import type { Position } from '../../types';
import { normalizeText } from '../normalize-text';
import { MULTIPLE_POSITIONS_MESSAGE } from './angle-text';
import { isCoordinateText, parseTextPosition } from './text-position';

export const LINK_PATTERN =
  /\b(?:[a-z]{2,20}:\/\/|geo:(?=\S)|www\.|(?:[a-z]{1,30}\.){1,3}[a-z]{2,3}\/(?=\S*[=@/]))\S*/gi;

// Parameter names in order of precedence. A space separates the names of a latitude and longitude pair.
const MARKER_PARAMETERS = ['mlat mlon', 'coordinate', 'q', 'query', 'destination', 'daddr', 'marker', 'markers', 'pin'];
const CENTER_PARAMETERS = ['ll', 'lat lon', 'lat lng', 'lat long', 'latitude longitude', 'center', 'viewpoint', 'cp'];

const DECIMAL = '([+-]?\\d+(?:\\.\\d+)?)';
const GOOGLE_MARKER_PATTERN = new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`, 'g');
const BING_MARKER_PATTERN = new RegExp(`[?&]sp=point\\.${DECIMAL}_${DECIMAL}`, 'g');
const CENTER_PATTERNS = [
  new RegExp(`^geo:${DECIMAL}, ?${DECIMAL}`, 'gi'),
  new RegExp(`/@${DECIMAL},${DECIMAL}`, 'g'),
  new RegExp(`[#&]map=[\\d.]+/${DECIMAL}/${DECIMAL}`, 'g'),
];

function decodeLink(link: string): string {
  const decodedLink = link.replace(/\+/g, ' ').replace(/(?:%(?!2[36])[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      // A label that is not UTF-8 does not invalidate the coordinates beside it.
      return escapes;
    }
  });
  return normalizeText(decodedLink, link.length);
}

function matchPairs(link: string, pattern: RegExp): string[] {
  return Array.from(link.matchAll(pattern), ([, lat, lon]) => `${lat}, ${lon}`);
}

function readParameters(link: string, names: string): string {
  const values = names.split(' ').map((name) => new RegExp(`[?&#]${name}=([^&#]*)`, 'i').exec(link)?.[1]);
  return values.every(Boolean) ? values.join(', ') : '';
}

/** Removes the label and prefix of "loc:50,-1(Berth)". In a link, a sole comma is always the separator. */
function removeLabel(value: string): string {
  return value.replace(/^loc:|^.*[@|](?= ?[+-]?\d)|\(.*$/g, '').replace(/^([^,]*)[,~](?=[^ ,][^,]*$)/, '$1, ');
}

/** Returns the marker of a map link, otherwise its centre, or null when it has no coordinates. */
export function parseLinkPosition(encodedLink: string): Position | null {
  const link = decodeLink(encodedLink);
  const dataMarkers = new Set([...matchPairs(link, GOOGLE_MARKER_PATTERN), ...matchPairs(link, BING_MARKER_PATTERN)]);
  if (dataMarkers.size > 1) throw new InputError(MULTIPLE_POSITIONS_MESSAGE);
  if (/\/maps\/dir\/[^?]/.test(link)) throw new InputError('That link is a route. Share a single place instead.');
  // geo:0,0 is the placeholder of a link whose query gives the location.
  const hasCenter = !/^geo:0(?:\.0+)?,0(?:\.0+)?\?(?:.*&)?q=/i.test(link);
  const coordinateText = [
    ...dataMarkers,
    // In Apple's links, ll is the marker and q its label.
    link.includes('maps.apple.') ? readParameters(link, 'coordinate') || readParameters(link, 'll') : '',
    ...MARKER_PARAMETERS.map((names) => readParameters(link, names)),
    /\/maps\/(?:place|search)\/([^/?@]+)/.exec(link)?.[1] ?? '',
    ...CENTER_PARAMETERS.map((names) => readParameters(link, names)),
    ...(hasCenter ? CENTER_PATTERNS.flatMap((pattern) => matchPairs(link, pattern)) : []),
  ]
    .map(removeLabel)
    .find(isCoordinateText);
  return coordinateText === undefined ? null : parseTextPosition(coordinateText);
}
