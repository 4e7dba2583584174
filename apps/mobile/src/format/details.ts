const NUMBER_UNIT_SPACE_PATTERN = /(\d) (?=(?:m|ft|nm|km|mi|kn|mph|hPa|s|min|h)\b)/g;

/** Omits each falsy detail. */
export function joinDetails(...details: readonly (string | null | undefined | false | 0)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Replaces the space between a number and its unit with a no-break space. */
export function preventUnitBreaks(text: string): string {
  return text.replace(NUMBER_UNIT_SPACE_PATTERN, '$1\u00a0');
}
