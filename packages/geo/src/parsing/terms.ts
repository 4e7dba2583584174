import { InputError } from '../input-error';

/** A number and the text up to the next number. "6 ft 6" has two terms; the second has an empty unitText. */
export interface Term {
  readonly value: number;
  readonly numberText: string;
  readonly unitText: string;
}

const NOT_A_NUMBER_MESSAGE = 'That is not a number. Use digits, like 2.5.';
export const MULTIPLE_VALUES_MESSAGE = 'That is more than one value. Enter just one.';

export function parseUnsignedNumber(numberText: string): number {
  const fractionMatch = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(numberText);
  if (fractionMatch) {
    const fraction = Number(fractionMatch[2]) / Number(fractionMatch[3]);
    if (!(fraction < 1)) throw new InputError('That fraction is unclear. Write it like 6 1/2 or 6.5.');
    return Number(fractionMatch[1] ?? 0) + fraction;
  }
  if (!/^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/.test(numberText)) throw new InputError(NOT_A_NUMBER_MESSAGE);
  const value = Number(numberText.replace(',', '.'));
  if (value >= 1 && /,\d{3}$/.test(numberText)) {
    throw new InputError(`The comma could mean ${numberText.replace(',', '')} or ${value}. Enter one of those.`);
  }
  return value;
}

export function splitSign(text: string): { sign: 1 | -1; unsignedText: string } {
  return { sign: text.startsWith('-') ? -1 : 1, unsignedText: text.replace(/^[+-] ?/, '') };
}

/** Removes a plus sign and rejects a minus sign. quantityName is the user's word for the value. */
export function requireUnsignedText(text: string, quantityName: string): string {
  const { sign, unsignedText } = splitSign(text);
  if (sign < 0) throw new InputError(`The ${quantityName} cannot be negative.`);
  return unsignedText;
}

export function splitTerms(unsignedText: string): [Term, ...Term[]] {
  if (!/^[.,]?\d/.test(unsignedText)) throw new InputError(NOT_A_NUMBER_MESSAGE);
  const [firstTerm, ...otherTerms] = Array.from(
    unsignedText.matchAll(/((?:\d+[ -])?\d+\/\d+|[\d.,]+)(\D*?)(?=$|\d| [.,]\d)/g),
    ([, numberText = '', unitText = '']) => ({
      value: parseUnsignedNumber(numberText),
      numberText,
      unitText: unitText.replace(/(?: and)?[ .,]*$|(?<=') ?- ?$/i, '').trim(),
    }),
  );
  if (!firstTerm) throw new InputError(NOT_A_NUMBER_MESSAGE);
  return [firstTerm, ...otherTerms];
}
