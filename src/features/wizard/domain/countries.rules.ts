import names from './countryNames.json';

// Phones have no Intl.DisplayNames.
const NAMES: Partial<Record<string, string>> = names;

export const FRANCE = 'FR';

export function countryName(code: string): string {
  return NAMES[code] ?? code;
}
