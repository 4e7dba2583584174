import { InputError } from '../input-error';

const MAX_FIELD_LENGTH = 100;

/**
 * Maps lookalike characters to ASCII and the degree sign, removes invisible characters, and collapses each run of
 * white space to one space or line feed. NFKC is not applied to the whole text: it would turn the sounding 4₂ into 42.
 */
export function normalizeText(text: string, maxLength: number): string {
  if (text.length > maxLength) throw new InputError(`That is too long. Use at most ${maxLength} characters.`);
  return text
    .replace(/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g, '')
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]{1,2}[/\u2044][₀-₉]{1,2}/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2010-\u2015\u2212\ufe58\ufe63]/g, '-')
    .replace(/[\u2044\u2215]/g, '/')
    .replace(/[·∙⋅\u066b]/g, '.')
    .replace(/[º˚⁰∘◦ᵒ]/g, '°')
    .replace(/[′‘’‛´`ʹʼˈ‵]/g, "'")
    .replace(/[″“”„‟ʺ˝‶¨]|''/g, '"')
    .replace(/\s+/g, (whiteSpace) => (/[\r\n]/.test(whiteSpace) ? '\n' : ' '))
    .trim();
}

/** Normalizes the text of a single-line field. Throws emptyMessage when it is blank. */
export function normalizeField(text: string, emptyMessage: string): string {
  const normalizedText = normalizeText(text, MAX_FIELD_LENGTH).replace(/\n/g, ' ');
  if (normalizedText === '') throw new InputError(emptyMessage);
  return normalizedText;
}
