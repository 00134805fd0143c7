import type { Parsed } from '@/core/text/parsed.types';

import type { Keyword } from './object.types';

const LONGEST_KEYWORD = 80;
const LONGEST_NAME = 200;

/** Drops the invisible marks that come with copied text. Persian spelling and emoji need the two joiners. */
export function visibleText(text: string): string {
  return text.replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '');
}

function parseLine(text: string, what: string, longest: number): Parsed<string> {
  const value = visibleText(text).replace(/\s+/g, ' ').trim();
  const characters = Array.from(value).length;
  if (characters === 0) return { problem: `Enter a ${what}.` };
  if (characters > longest) {
    return { problem: `A ${what} can have at most ${longest} characters. This one has ${characters}.` };
  }
  return { value };
}

export function parseKeywordText(text: string): Parsed<string> {
  return parseLine(text, 'keyword', LONGEST_KEYWORD);
}

export function parseName(text: string): Parsed<string> {
  return parseLine(text, 'name', LONGEST_NAME);
}

/** Most text has only its case to fold. Normalizing it would be a native call on a phone. */
const PLAIN_WORDS = /^[!-~]+(?: [!-~]+)*$/;

/** The form in which keyword texts are compared. iOS types curly quotes where a desktop types straight ones. */
export function foldKeywordText(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return visibleText(text)
    .normalize('NFC')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u201C\u201D]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Equal for duplicates. The same text may exist once for each match type. */
export function keywordIdentity({ text, matchType }: Pick<Keyword, 'text' | 'matchType'>): string {
  return `${matchType}:${foldKeywordText(text)}`;
}

/** An exact negative blocks that very search, and a broad one any search that has all of its words. */
export function blocks({ text, matchType }: Pick<Keyword, 'text' | 'matchType'>, search: string): boolean {
  const [negative, sought] = [foldKeywordText(text), foldKeywordText(search)];
  if (matchType === 'EXACT') return negative === sought;
  return negative.split(' ').every((word) => ` ${sought} `.includes(` ${word} `));
}

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Text without case or accents. */
export function foldForSearch(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return foldKeywordText(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
