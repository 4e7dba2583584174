import { InputError } from '../input-error';
import { addDays, getIsoDate, getUtcMidnightMs, MONTH_NAMES, WEEKDAY_NAMES } from '../time/calendar';
import { normalizeField } from './normalize-text';

interface DateFields {
  readonly day: number;
  /** 1 to 12. */
  readonly month: number;
  readonly yearText: string | undefined;
}

const NOT_A_DATE_MESSAGE = 'That is not a date. Write it like 9 June 2027.';
const RELATIVE_DAY_NAMES = ['yesterday', 'today', 'tomorrow'];

function findNameIndex(names: readonly string[], word: string): number {
  return word.length < 3 ? -1 : names.findIndex((name) => name.toLowerCase().startsWith(word));
}

function parseNumericFields(numberTexts: readonly string[]): DateFields {
  const [firstText = '', secondText, thirdText] = numberTexts;
  if (secondText === undefined || numberTexts.length > 3) throw new InputError(NOT_A_DATE_MESSAGE);
  const first = Number(firstText);
  const second = Number(secondText);
  if (firstText.length === 4) {
    if (thirdText === undefined) throw new InputError(NOT_A_DATE_MESSAGE);
    return { yearText: firstText, month: second, day: Number(thirdText) };
  }
  if (first !== second && MONTH_NAMES[first - 1] && MONTH_NAMES[second - 1]) {
    const readings = `${first} ${MONTH_NAMES[second - 1]} or ${second} ${MONTH_NAMES[first - 1]}`;
    throw new InputError(`That could be ${readings}. Write the month as a word.`);
  }
  return { day: Math.max(first, second), month: Math.min(first, second), yearText: thirdText };
}

function parseNamedMonthFields(monthWords: readonly string[], numberTexts: readonly string[]): DateFields {
  const month = findNameIndex(MONTH_NAMES, monthWords.join(' ')) + 1;
  const [dayText, yearText] = numberTexts[0]?.length === 4 ? [numberTexts[1], numberTexts[0]] : numberTexts;
  if (month === 0 || dayText === undefined || numberTexts.length > 2) throw new InputError(NOT_A_DATE_MESSAGE);
  return { day: Number(dayText), month, yearText };
}

function listCandidateYears(yearText: string | undefined, currentYear: number): number[] {
  if (yearText === undefined) return [currentYear, currentYear - 1, currentYear + 1];
  if (yearText.length === 2) return [2000 + Number(yearText), 1900 + Number(yearText)];
  if (!/^(?:19|20)\d\d$/.test(yearText)) throw new InputError('The year must be between 1900 and 2099.');
  return [Number(yearText)];
}

/** Returns an ISO date. A missing year or century is the one that puts the date nearest to todayIsoDate. */
export function parseDate(text: string, todayIsoDate: string): string {
  const dateText = normalizeField(text, 'Enter a date.')
    .toLowerCase()
    .replace(/(\d)(?:st|nd|rd|th)\b|\b(?:the|of)\b/g, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (RELATIVE_DAY_NAMES.includes(dateText)) return addDays(todayIsoDate, RELATIVE_DAY_NAMES.indexOf(dateText) - 1);
  if (/[^a-z\d ,./'-]/.test(dateText)) throw new InputError(NOT_A_DATE_MESSAGE);

  const numberTexts = dateText.match(/\d+/g) ?? [];
  const words: string[] = dateText.match(/[a-z]+/g) ?? [];
  const weekdayWord = words.find((word) => findNameIndex(WEEKDAY_NAMES, word) >= 0);
  const monthWords = words.filter((word) => word !== weekdayWord);
  const { day, month, yearText } =
    monthWords.length > 0 ? parseNamedMonthFields(monthWords, numberTexts) : parseNumericFields(numberTexts);

  const todayMs = getUtcMidnightMs(todayIsoDate);
  const candidates = listCandidateYears(yearText, new Date(todayMs).getUTCFullYear())
    .map((year) => new Date(Date.UTC(year, month - 1, day)))
    .filter((date) => date.getUTCMonth() === month - 1 && date.getUTCDate() === day)
    .sort((left, right) => Math.abs(left.getTime() - todayMs) - Math.abs(right.getTime() - todayMs));
  if (!candidates[0]) throw new InputError('That date does not exist. Check the day and the month.');
  const date = weekdayWord
    ? candidates.find((candidate) => candidate.getUTCDay() === findNameIndex(WEEKDAY_NAMES, weekdayWord))
    : candidates[0];
  if (!date) throw new InputError(`That date is a ${WEEKDAY_NAMES[candidates[0].getUTCDay()]}. Check the day.`);
  return getIsoDate(date.getTime(), 'UTC');
}
