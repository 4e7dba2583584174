import { InputError } from '../../input-error';
import type { Position } from '../../types';
import { MULTIPLE_POSITIONS_MESSAGE, requireSinglePosition, UNCLEAR_POSITION_MESSAGE } from './angle-text';
import { isLatitudeMarker, parseHemispherePosition, parseLabeledPosition } from './marked-position';
import { findPrecisePositions, parseSignedPosition } from './signed-position';
import { normalizeMarks, tokenizeCoordinates, type Token } from './tokens';

const QUOTED_NUMBERS_PATTERN = /(?<!\d ?|[a-z])(["'])([+-]?\d[\d\s.,+-]*)\1/gi;

/** True when two consecutive labels put the longitude first, as in "lon, lat: -1.3, 50.7". */
function isLongitudeFirst(tokens: readonly Token[]): boolean {
  return tokens.some(({ text }, index) => text === 'LON' && tokens[index + 1]?.text === 'LAT');
}

function findAngleMarker(tokens: readonly Token[], markerType: Token['type']): Token | undefined {
  return tokens.find(
    ({ type }, index) => type === markerType && [tokens[index - 1]?.type, tokens[index + 1]?.type].includes('angle'),
  );
}

/** Beside a pair of precise decimal degrees, a number such as that of "wind W 15" is surrounding text. */
function convertImpreciseAngleToWord(token: Token): Token {
  return token.type === 'angle' && !/\.\d{4}|°/.test(token.text) ? { ...token, type: 'word' } : token;
}

function describeMissingPosition(tokens: readonly Token[]): string {
  const angleCount = tokens.filter(({ type }) => type === 'angle').length;
  const marker = findAngleMarker(tokens, 'hemisphere') ?? findAngleMarker(tokens, 'label');
  if (angleCount === 0 || (!marker && angleCount < tokens.length)) {
    return 'No position found. Write it like 50°45.1′N 1°18.4′W.';
  }
  if (angleCount === 1) return `The ${!marker || isLatitudeMarker(marker) ? 'longitude' : 'latitude'} is missing.`;
  if (tokens.filter(({ type }) => type === 'hemisphere').length === 1) {
    return 'A hemisphere is missing. Give N or S, and E or W.';
  }
  return !marker && angleCount % 2 === 0 && angleCount > 2 ? MULTIPLE_POSITIONS_MESSAGE : UNCLEAR_POSITION_MESSAGE;
}

/** True when text has at least two numbers and no word other than a hemisphere, label or unit. */
export function isCoordinateText(text: string): boolean {
  return /\d[^\d.]+\d/.test(text) && tokenizeCoordinates(normalizeMarks(text)).every(({ type }) => type !== 'word');
}

/** Parses normalized text that contains no link. hasLink is true when a link was removed from it. */
export function parseTextPosition(normalizedText: string, hasLink = false): Position {
  const text = normalizeMarks(normalizedText.replace(QUOTED_NUMBERS_PATTERN, '$2'));
  const tokens = tokenizeCoordinates(text);
  let position = parseHemispherePosition(tokens);
  const precisePositions = findPrecisePositions(text);
  if (position) return requireSinglePosition(position, precisePositions);
  if (!findAngleMarker(precisePositions.length > 0 ? tokens.map(convertImpreciseAngleToWord) : tokens, 'hemisphere')) {
    if (/(?:^|[^a-z ]|\b(?:lat|long?|lng|latitude|longitude)) ?-[ -]\d/i.test(text)) {
      throw new InputError('The dash could be a minus sign. Put it right before its number, or remove it.');
    }
    const hasOtherText = hasLink || tokens.some(({ type }) => type === 'word');
    position = parseLabeledPosition(tokens) ?? parseSignedPosition(text, hasOtherText, isLongitudeFirst(tokens));
  }
  if (!position) throw new InputError(describeMissingPosition(tokens));
  return position;
}
