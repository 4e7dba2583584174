import { normalizeLongitudeDeg } from '../angles';
import { escapeElementText } from '../formatting/markup';
import { isValidPosition } from '../geodesy';
import type { Position } from '../types';
import type { GpxDocument, GpxPoint } from './types';

export type GpxPointInput = Position & Partial<GpxPoint>;

/** The complement of the Char production of XML 1.0. No escape can represent these characters. */
const INVALID_CHARACTER_PATTERN = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function formatTextElement(tagName: string, text: string | null | undefined): string {
  if (!text) return '';
  // Readers normalize a literal carriage return, and trim literal white space at either end.
  const escapedText = escapeElementText(text)
    .replace(INVALID_CHARACTER_PATTERN, '\ufffd')
    .replace(/\r|^\s|\s$/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<${tagName}>${escapedText}</${tagName}>`;
}

/** xsd:decimal has no exponent, which String uses below 1e-6. */
function formatDecimal(value: number): string {
  return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(15) : String(value);
}

function formatPoint(tagName: string, point: GpxPointInput): string {
  const { lat, name, description, timestampMs } = point;
  const lon = normalizeLongitudeDeg(point.lon);
  if (!isValidPosition({ lat, lon })) throw new RangeError(`point must be valid, received lat=${lat}, lon=${lon}`);
  const children =
    (typeof timestampMs === 'number' ? `<time>${new Date(timestampMs).toISOString().replace('.000', '')}</time>` : '') +
    formatTextElement('name', name) +
    formatTextElement('desc', description);
  return `<${tagName} lat="${formatDecimal(lat)}" lon="${formatDecimal(lon)}">${children}</${tagName}>\n`;
}

function formatPoints(tagName: string, points: readonly GpxPointInput[]): string {
  return points.map((point) => formatPoint(tagName, point)).join('');
}

/** Returns a GPX 1.1 document. Longitude 180 is written as -180, as the schema requires. */
export function formatGpx({ waypoints = [], routes = [], tracks = [] }: Partial<GpxDocument<GpxPointInput>>): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Boat Skipper Toolbox">\n',
    formatPoints('wpt', waypoints),
    ...routes.map(
      ({ name, points }) => `<rte>${formatTextElement('name', name)}\n${formatPoints('rtept', points)}</rte>\n`,
    ),
    ...tracks.flatMap(({ name, segments }) => [
      `<trk>${formatTextElement('name', name)}\n`,
      ...segments.map((points) => `<trkseg>\n${formatPoints('trkpt', points)}</trkseg>\n`),
      '</trk>\n',
    ]),
    '</gpx>\n',
  ].join('');
}
