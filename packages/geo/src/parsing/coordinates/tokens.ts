import { COMPONENT_SEPARATOR } from './angle-text';

export interface Token {
  readonly type: 'angle' | 'hemisphere' | 'label' | 'word';
  /** A hemisphere is N, S, E, W or O, and a label is LAT or LON. */
  readonly text: string;
  readonly startIndex: number;
  readonly endIndex: number;
}

const LETTER = '[a-z\\u00c0-\\u1fff]';
// A fraction ends an angle. A comma before a number with its own decimal point is a separator.
const ANGLE = `[+-]?(?:(?<![^ \\n+-])\\.)?\\d+(?:${COMPONENT_SEPARATOR}\\d+)*(?:(?:\\.\\d+)+|,\\d+(?!\\.?\\d))?(?: ?[°'"])?`;
const TOKEN_PATTERN = new RegExp(`(${ANGLE})|${LETTER}+(?:'${LETTER}+|/s\\b)?`, 'gi');

/** Rewrites unit words as marks, and moves a mark that precedes its fraction (39'.73) behind it. */
export function normalizeMarks(text: string): string {
  return text
    .replace(/(\d) ?[d°] ?(\d{1,2}) ?m ?([\d.,]{1,12}) ?s(?=[nsew]?(?![a-z]))/gi, `$1°$2'$3"`)
    .replace(/(\d) ?[d°] ?([\d.,]{1,12}) ?m(?=[nsew]?(?![a-z]))/gi, `$1°$2'`)
    .replace(/(\d) ?(?:[*^]|(?:degrees?|degs?|d)(?:\.(?!\d))?(?=[nsew]?(?![a-z])))/gi, '$1°')
    .replace(/(\d) ?(?:minutes?|mins?)(?:\.(?!\d))?(?=[nsew]?(?![a-z]))/gi, "$1'")
    .replace(/(\d) ?(?:seconds?|secs?)(?:\.(?!\d))?(?=[nsew]?(?![a-z]))/gi, '$1"')
    .replace(/(\d)o(?= ?\d)/g, '$1°')
    .replace(/(\d)([°'"])(\.\d+|,\d+(?= ?[nsew](?![a-z])))[°'"]?/gi, '$1$3$2')
    .replace(/(°), ?(?=[\d.]{1,12}')|('), ?(?=[\d.]{1,12}")/g, '$1$2');
}

function classifyWord(word: string): Pick<Token, 'type' | 'text'> {
  if (/^(?:[NSEWO]|NORTH|SOUTH|EAST|WEST)$/.test(word)) return { type: 'hemisphere', text: word.charAt(0) };
  if (/^LAT(?:ITUDE)?$/.test(word)) return { type: 'label', text: 'LAT' };
  if (/^(?:LNG|LONG?|LONGITUDE)$/.test(word)) return { type: 'label', text: 'LON' };
  return { type: 'word', text: word };
}

/** Punctuation and the word "and" are dropped. */
export function tokenizeCoordinates(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    ...(match[1] ? { type: 'angle' as const, text: match[1] } : classifyWord(match[0].toUpperCase())),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  })).filter((token) => token.text !== 'AND');
}
