// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- An import cannot load ambient declarations.
/// <reference path="../untyped-modules.d.ts" />
import { decode, Parser } from 'saxen';
import { InputError } from '../input-error';
import { SECOND_MS } from '../units';
import type { GpxDocument, GpxPoint, GpxRoute, GpxTrack } from './types';

export const MAX_GPX_SIZE_BYTES = 32 * 1024 * 1024;
export const GPX_TOO_LARGE_MESSAGE = `This file is too large. The limit is ${MAX_GPX_SIZE_BYTES / 1024 / 1024} MB.`;
const MAX_ELEMENT_DEPTH = 64;
const NOT_GPX_MESSAGE = 'This is not a GPX file.';
const SPACED_ATTRIBUTE_PATTERN = /\b(lat|lon)\s*=\s*(?=["'])/g;

type Mutable<Value> = { -readonly [Key in keyof Value]: Value[Key] };
type AttributeReader = () => Partial<Record<string, string>>;

/** saxen's decode truncates character references above U+FFFF, so it receives named entities only. */
function decodeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/&(?:#(x[\da-f]+|\d+)|\w+);/gi, (entity, digits?: string) => {
    if (digits === undefined) return decode(entity);
    const codePoint = Number(`0${digits}`);
    return codePoint > 0 && codePoint <= 0x10ffff ? String.fromCodePoint(codePoint) : '\ufffd';
  });
}

function parseCoordinateDeg(text: string | undefined, axisName: string, limitDeg: number, pointNumber: number): number {
  const plainDeg = Number(text);
  // Number returns an integer for blank and hexadecimal text, so only a fraction needs no further validation.
  if (plainDeg % 1 !== 0 && plainDeg >= -limitDeg && plainDeg <= limitDeg) return plainDeg;
  if (!text?.trim()) throw new InputError(`The ${axisName} is missing at point ${pointNumber} of this file.`);
  const angleDeg = /^[\s\d.,e+-]+$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (Math.abs(angleDeg) <= limitDeg) return angleDeg;
  const cause = Number.isNaN(angleDeg) ? 'is not a number' : 'is out of range';
  throw new InputError(`The ${axisName} “${text.slice(0, 24)}” ${cause} at point ${pointNumber} of this file.`);
}

/** Accepts ISO 8601, in UTC unless it has an offset, and the Unix time that Navionics writes. */
function parseTimestampMs(text: string): number | null {
  let timestampMs = NaN;
  if (text[4] === '-') {
    const hasZone = text.endsWith('Z') || /:.{2,12}[+-]\d\d:?\d\d$/.test(text);
    timestampMs = Date.parse((text[10] === ' ' ? text.replace(' ', 'T') : text) + (hasZone ? '' : 'Z'));
  } else if (/^\d{9,10}(?:\.\d+)?$/.test(text)) timestampMs = Number(text) * SECOND_MS;
  else if (/^\d{13}$/.test(text)) timestampMs = Number(text);
  return Number.isNaN(timestampMs) ? null : timestampMs;
}

function readDocument(xml: string): GpxDocument {
  const waypoints: GpxPoint[] = [];
  const routes: GpxRoute[] = [];
  const tracks: GpxTrack[] = [];
  /** Local names of the open elements that are read. Any other element is skipped with its descendants. */
  const openElements: string[] = [];
  let depth = 0;
  let skippedDepth = 0;
  let hasRoot = false;
  let pointCount = 0;
  let routeOrTrack: { name: string | null } = { name: null };
  let segments: GpxPoint[][] = [];
  let points: GpxPoint[] = [];
  let point: Mutable<GpxPoint> | null = null;
  /** The escaped content of the open name, desc or time element. */
  let fieldText: string | null = null;

  function addPoint(target: GpxPoint[], getAttributes: AttributeReader): void {
    const attributes = getAttributes();
    pointCount++;
    point = {
      lat: parseCoordinateDeg(attributes.lat, 'latitude', 90, pointCount),
      lon: parseCoordinateDeg(attributes.lon, 'longitude', 180, pointCount),
      name: null,
      description: null,
      timestampMs: null,
    };
    target.push(point);
  }

  /** Returns false for an element that is skipped. */
  function openElement(name: string, getAttributes: AttributeReader): boolean {
    const parentName = depth === 0 ? null : openElements[depth - 1];
    if (fieldText !== null) return false;
    if (point) {
      if (name !== 'time' && name !== 'name' && name !== 'desc') return false;
      fieldText = '';
    } else if ((name === 'trkpt' && parentName === 'trkseg') || (name === 'rtept' && parentName === 'rte')) {
      addPoint(points, getAttributes);
    } else if (parentName === null) {
      if (name !== 'gpx') throw new InputError(NOT_GPX_MESSAGE);
      hasRoot = true;
    } else if (name === 'wpt' && parentName === 'gpx') addPoint(waypoints, getAttributes);
    else if (name === 'rte' && parentName === 'gpx') {
      points = [];
      const route = { name: null, points };
      routes.push(route);
      routeOrTrack = route;
    } else if (name === 'trk' && parentName === 'gpx') {
      segments = [];
      const track = { name: null, segments };
      tracks.push(track);
      routeOrTrack = track;
    } else if (name === 'trkseg' && parentName === 'trk') {
      points = [];
      segments.push(points);
    } else if (name === 'name' && (parentName === 'rte' || parentName === 'trk')) fieldText = '';
    else if (name === 'wpt' || name === 'rtept' || name === 'trkpt') {
      throw new InputError(`This GPX file is damaged: point ${pointCount + 1} is outside its route or track.`);
    } else return false;
    return true;
  }

  function closeElement(): void {
    const name = openElements[--depth];
    if (fieldText === null) {
      point = null;
      return;
    }
    const text = fieldText.trim();
    fieldText = null;
    if (!point) routeOrTrack.name = decodeText(text) || null;
    else if (name === 'time') point.timestampMs = parseTimestampMs(text);
    else point[name === 'name' ? 'name' : 'description'] = decodeText(text) || null;
  }

  new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      if (skippedDepth === 0) {
        const colonIndex = qualifiedName.indexOf(':');
        const name = colonIndex < 0 ? qualifiedName : qualifiedName.slice(colonIndex + 1);
        if (openElement(name, getAttributes)) {
          openElements[depth++] = name;
          return;
        }
      }
      if (depth + ++skippedDepth > MAX_ELEMENT_DEPTH) {
        throw new InputError(`This GPX file is nested more than ${MAX_ELEMENT_DEPTH} levels deep.`);
      }
    })
    .on('closeTag', () => {
      if (skippedDepth > 0) skippedDepth--;
      else closeElement();
    })
    .on('text', (text) => {
      if (fieldText !== null) fieldText += text;
    })
    .on('cdata', (text) => {
      if (fieldText !== null) fieldText += text.replace(/&/g, '&amp;');
    })
    .on('error', (error, getContext) => {
      const isTruncated = /^unclosed|end of file/.test(error.message);
      if (isTruncated && (hasRoot || xml.includes('<gpx'))) {
        throw new InputError('This GPX file is incomplete. Export or download it again.');
      }
      throw new InputError(hasRoot ? `This GPX file is damaged at line ${getContext().line + 1}.` : NOT_GPX_MESSAGE);
    })
    .parse(xml);
  if (!hasRoot) throw new InputError(NOT_GPX_MESSAGE);
  return { waypoints, routes, tracks };
}

/** Reads GPX 1.0 and 1.1, with any namespace prefix. Custom entities are never expanded. Throws InputError. */
export function parseGpx(text: string): GpxDocument {
  if (text.length > MAX_GPX_SIZE_BYTES) throw new InputError(GPX_TOO_LARGE_MESSAGE);
  if (!/\S/.test(text)) throw new InputError('This file is empty.');
  try {
    return readDocument(text);
  } catch (error) {
    // saxen drops an attribute that has white space around its equals sign, which XML allows.
    const compactText = text.replace(SPACED_ATTRIBUTE_PATTERN, '$1=');
    if (compactText.length === text.length) throw error;
    return readDocument(compactText);
  }
}
