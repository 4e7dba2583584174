import { InputError } from '../../input-error';
import type { Position } from '../../types';
import { normalizeText } from '../normalize-text';
import { requireSinglePosition } from './angle-text';
import { LINK_PATTERN, parseLinkPosition } from './link-position';
import { parseTextPosition } from './text-position';

const MAX_TEXT_LENGTH = 2000;

/** Finds the one position in typed or pasted text, or in a map link. Links are never fetched. */
export function parseCoordinates(text: string): Position {
  const normalizedText = normalizeText(text, MAX_TEXT_LENGTH);
  if (normalizedText === '') throw new InputError('Enter a position.');
  const links = normalizedText.match(LINK_PATTERN);
  if (!links) return parseTextPosition(normalizedText);

  const [position, ...otherPositions] = links.flatMap((link) => parseLinkPosition(link) ?? []);
  if (position) return requireSinglePosition(position, otherPositions);
  const remainingText = normalizedText.replace(LINK_PATTERN, '\n');
  if (/\d/.test(remainingText)) return parseTextPosition(remainingText, true);
  throw new InputError('That link has no coordinates. Open it in your map app and copy the position.');
}
