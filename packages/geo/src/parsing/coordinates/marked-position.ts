// Positions in which each angle has a marker: a hemisphere, or a latitude or longitude label.
import { InputError } from '../../input-error';
import type { Position } from '../../types';
import {
  createPosition,
  getNotation,
  MULTIPLE_POSITIONS_MESSAGE,
  parseAngleDeg,
  splitComponents,
  UNCLEAR_POSITION_MESSAGE,
} from './angle-text';
import type { Token } from './tokens';

interface MarkedAngle {
  readonly angle: Token;
  readonly marker: Token;
  readonly isPrefixed: boolean;
}

/** Two consecutive marked angles: the four tokens from tokenIndex. */
interface Candidate {
  readonly tokenIndex: number;
  readonly first: MarkedAngle;
  readonly second: MarkedAngle;
}

type TextPair = readonly [string, string];

const CANDIDATE_TOKEN_COUNT = 4;
const DOTTED_PATTERN = /^([+-]?\d{1,3})\.(\d\d?\.(\d+))[°'"]?$/;
const COMPACT_PATTERN = /^[+-]?(\d{4,7})(?:[.,]\d+)?[°'"]?$/;

export function isLatitudeMarker({ text }: Token): boolean {
  return ['N', 'S', 'LAT'].includes(text);
}

function isAdjacent(left: Token, right: Token): boolean {
  return left.endIndex === right.startIndex || right.endIndex === left.startIndex;
}

function readMarkedAngle(tokens: readonly Token[], index: number, markerType: Token['type']): MarkedAngle | null {
  const [left, right] = [tokens[index], tokens[index + 1]];
  if (left?.type === 'angle' && right?.type === markerType) return { angle: left, marker: right, isPrefixed: false };
  if (left?.type === markerType && right?.type === 'angle') return { angle: right, marker: left, isPrefixed: true };
  return null;
}

function countFractionDigits(angle: Token): number {
  return /[.,](\d+)/.exec(angle.text)?.[1]?.length ?? 0;
}

/** Ranks overlapping candidates: in "12:00 N50 45 W1 18", N can belong to the time or to the latitude. */
function scoreCandidate({ first, second }: Candidate): number {
  return [
    isAdjacent(first.angle, first.marker),
    isAdjacent(second.angle, second.marker),
    first.isPrefixed === second.isPrefixed,
    getNotation(first.angle.text) === getNotation(second.angle.text),
    countFractionDigits(first.angle) === countFractionDigits(second.angle),
  ].filter(Boolean).length;
}

function findCandidate(tokens: readonly Token[], markerType: Token['type']): Candidate | null {
  const candidates = tokens.flatMap((_, tokenIndex) => {
    const first = readMarkedAngle(tokens, tokenIndex, markerType);
    const second = readMarkedAngle(tokens, tokenIndex + 2, markerType);
    return first && second ? [{ tokenIndex, first, second }] : [];
  });
  const tokenIndexes = candidates.map(({ tokenIndex }) => tokenIndex);
  if (Math.max(...tokenIndexes) - Math.min(...tokenIndexes) >= CANDIDATE_TOKEN_COUNT) {
    throw new InputError(MULTIPLE_POSITIONS_MESSAGE);
  }
  const [best, ...others] = candidates.sort((left, right) => scoreCandidate(right) - scoreCandidate(left));
  if (!best) return null;
  if (others[0] && scoreCandidate(others[0]) === scoreCandidate(best)) throw new InputError(UNCLEAR_POSITION_MESSAGE);
  return best;
}

/**
 * The outer angle borders the surrounding text, so its token can include an unrelated number ("12:00 50°10'N").
 * innerText lies between the two markers and shows the notation. neighbor is the token beyond the outer angle.
 */
function trimOuterAngle({ angle, isPrefixed }: MarkedAngle, innerText: string, neighbor: Token | undefined): string {
  if (
    neighbor?.type === 'angle' &&
    /[°'"]$/.test(neighbor.text) &&
    getNotation(angle.text) !== getNotation(innerText)
  ) {
    throw new InputError(UNCLEAR_POSITION_MESSAGE);
  }
  if (splitComponents(angle.text).length === splitComponents(innerText).length) return angle.text;
  const isBoundaryUnknown =
    /^[+-]?\d{1,3}(?: \d\d?)+(?:[.,]\d+)?$/.test(angle.text) && !(neighbor && isAdjacent(neighbor, angle));
  for (const { index } of isBoundaryUnknown ? [] : angle.text.matchAll(/ /g)) {
    const [head, tail] = [angle.text.slice(0, index), angle.text.slice(index + 1)];
    const [keptText, removedText] = isPrefixed ? [head, tail] : [tail, head];
    if (getNotation(keptText) === getNotation(innerText) && !/[°'"]/.test(removedText)) return keptText;
  }
  const isWholeAngle = neighbor ? /^\d+ ?°|^\d+[:-]\S+$/ : /^(?![\d :-]+ \d+ ?°)/;
  if (!isWholeAngle.test(angle.text)) throw new InputError(UNCLEAR_POSITION_MESSAGE);
  return angle.text;
}

function extractAngleTexts(tokens: readonly Token[], { tokenIndex, first, second }: Candidate): TextPair {
  if (first.isPrefixed !== second.isPrefixed) {
    // In "50N45.1 1W18.4", the candidate "N45.1 1W" is a fragment of another notation.
    const neighbors = [tokens[tokenIndex - 1], tokens[tokenIndex + CANDIDATE_TOKEN_COUNT]];
    if (neighbors.some((neighbor) => neighbor && neighbor.type !== 'word'))
      throw new InputError(UNCLEAR_POSITION_MESSAGE);
    return [first.angle.text, second.angle.text];
  }
  if (first.isPrefixed) {
    return [first.angle.text, trimOuterAngle(second, first.angle.text, tokens[tokenIndex + CANDIDATE_TOKEN_COUNT])];
  }
  // The hyphen in "26°34'N-064°00'E" is a separator.
  const secondText = isAdjacent(first.marker, second.angle) ? second.angle.text.replace(/^-/, '') : second.angle.text;
  return [trimOuterAngle(first, secondText, tokens[tokenIndex - 1]), secondText];
}

/** Rewrites "54.30.96" as degrees and decimal minutes. One last group that cannot be seconds decides for both angles. */
function expandDottedNotation(angleTexts: TextPair): TextPair {
  const lastGroups = angleTexts.flatMap((angleText) => DOTTED_PATTERN.exec(angleText)?.[3] ?? []);
  if (lastGroups.length > 0 && lastGroups.every((group) => group.length <= 2 && Number(group) < 60)) {
    throw new InputError('The last digits could be seconds or decimal minutes. Write 50 45 12 or 50 45.12.');
  }
  return [angleTexts[0].replace(DOTTED_PATTERN, '$1 $2'), angleTexts[1].replace(DOTTED_PATTERN, '$1 $2')];
}

/** Separates the components of DDMM DDDMM and DDMMSS DDDMMSS. */
function expandCompactNotation([latText, lonText]: TextPair): TextPair {
  const latDigitCount = COMPACT_PATTERN.exec(latText)?.[1]?.length ?? 0;
  const lonDigitCount = COMPACT_PATTERN.exec(lonText)?.[1]?.length ?? 0;
  if (latDigitCount === 0 && lonDigitCount === 0) return [latText, lonText];
  if (![4, 6].includes(latDigitCount) || lonDigitCount !== latDigitCount + 1) {
    throw new InputError('It is unclear where the degrees end. Write it like 50 12N 001 23W.');
  }
  const pattern = latDigitCount === 4 ? /(\d+)(\d\d)/ : /(\d+)(\d\d)(\d\d)/;
  const replacement = latDigitCount === 4 ? '$1 $2' : '$1 $2 $3';
  return [latText.replace(pattern, replacement), lonText.replace(pattern, replacement)];
}

function parseMarkedAngleDeg(angleText: string, marker: Token): number {
  const angleDeg = parseAngleDeg(angleText);
  if (marker.type === 'label') return angleDeg;
  const isNegative = marker.text === 'S' || marker.text === 'W';
  if (angleText.startsWith(isNegative ? '+' : '-')) {
    throw new InputError(`The sign contradicts ${marker.text}. Use a sign or a letter, not both.`);
  }
  return isNegative ? -Math.abs(angleDeg) : angleDeg;
}

function parseCandidate(tokens: readonly Token[], candidate: Candidate): Position {
  const { first, second } = candidate;
  if (first.marker.text === 'O' || second.marker.text === 'O') {
    throw new InputError('“O” is east in some languages and west in others. Use E or W.');
  }
  const isLatitudeFirst = isLatitudeMarker(first.marker);
  if (isLatitudeFirst === isLatitudeMarker(second.marker)) {
    throw new InputError(
      isLatitudeFirst
        ? 'That is two latitudes. A longitude is E or W.'
        : 'That is two longitudes. A latitude is N or S.',
    );
  }
  const [firstText, secondText] = expandDottedNotation(extractAngleTexts(tokens, candidate));
  const [latText, lonText] = expandCompactNotation(isLatitudeFirst ? [firstText, secondText] : [secondText, firstText]);
  const [latitude, longitude] = isLatitudeFirst ? [first, second] : [second, first];
  return createPosition(parseMarkedAngleDeg(latText, latitude.marker), parseMarkedAngleDeg(lonText, longitude.marker));
}

/** Returns null when tokens has no pair of angles with hemispheres. */
export function parseHemispherePosition(tokens: readonly Token[]): Position | null {
  const unlabeledTokens = tokens.filter(({ type }) => type !== 'label');
  const candidate = findCandidate(unlabeledTokens, 'hemisphere');
  if (!candidate) return null;
  const hasSwappedLabels = [candidate.first, candidate.second].every(({ angle, marker, isPrefixed }) => {
    const previousToken = tokens[tokens.indexOf(isPrefixed ? marker : angle) - 1];
    return previousToken?.type === 'label' && isLatitudeMarker(previousToken) !== isLatitudeMarker(marker);
  });
  if (hasSwappedLabels)
    throw new InputError('The labels contradict the letters. Latitude is N or S, longitude E or W.');
  return parseCandidate(unlabeledTokens, candidate);
}

/** Returns null when tokens has no pair of angles with labels. */
export function parseLabeledPosition(tokens: readonly Token[]): Position | null {
  const candidate = findCandidate(tokens, 'label');
  return candidate && parseCandidate(tokens, candidate);
}
