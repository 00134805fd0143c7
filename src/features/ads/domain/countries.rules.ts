import names from './countryNames.json';

// Phones have no Intl.DisplayNames.
const NAMES: Partial<Record<string, string>> = names;

const SHORT_NAMES: Partial<Record<string, string[]>> = { US: ['USA'], GB: ['UK'], AE: ['UAE'] };

export const FRANCE = 'FR';

export function countryName(code: string): string {
  return NAMES[code] ?? code;
}

/** What else people type for a country. */
export function countryAliases(code: string): string[] {
  return [code, ...(SHORT_NAMES[code] ?? [])];
}
