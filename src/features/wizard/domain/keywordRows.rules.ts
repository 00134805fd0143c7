import { formatNumber } from '@/core/format/numbers';
import type { Parsed } from '@/core/text/parsed.types';
import { parseWithinBudget } from '@/features/ads/domain/budget.rules';
import type { Money } from '@/features/ads/domain/money.types';
import { MATCH_LABELS } from '@/features/ads/domain/object.rules';
import { keywordIdentity, parseKeywordText } from '@/features/ads/domain/text.rules';

import { readKeywordList } from './keywordList.rules';
import type { KeywordRow } from './wizard.types';

export const MOST_KEYWORDS = 50;

const LIMIT = `A new campaign can start with at most ${MOST_KEYWORDS} keywords.`;

export interface RowReading {
  row: KeywordRow;
  /** Its place on screen, from 1. */
  number: number;
  text: Parsed<string>;
  bid: Parsed<Money | null>;
}

export interface Spread {
  rows: KeywordRow[];
  /** The last row that the list made, if it made any. */
  lastId?: number;
  /** The keywords that were left out because they were there already. */
  duplicates: string[];
}

function isFilled({ text }: KeywordRow): boolean {
  return readKeywordList(text).value?.length !== 0;
}

function nextId(rows: readonly KeywordRow[]): number {
  return Math.max(0, ...rows.map(({ id }) => id)) + 1;
}

export function withBlankRow(rows: readonly KeywordRow[]): Parsed<KeywordRow[]> {
  if (rows.length >= MOST_KEYWORDS) return { problem: LIMIT };
  const matchType = rows[rows.length - 1]?.matchType ?? 'EXACT';
  return { value: [...rows, { id: nextId(rows), text: '', matchType, bid: '' }] };
}

/** Gives each keyword in one row's text a row of its own. A list that does not fit is refused whole. */
export function spreadRow(rows: readonly KeywordRow[], source: KeywordRow): Parsed<Spread> {
  const list = readKeywordList(source.text);
  if (!list.value) return list;

  const kept = rows.filter((row) => row === source || isFilled(row));
  const seen = new Set(kept.filter((row) => row !== source).map(keywordIdentity));
  const firstFreeId = nextId(rows);
  const made: KeywordRow[] = [];
  const duplicates = new Set<string>();
  for (const { text, exact } of list.value) {
    const id = made.length === 0 ? source.id : firstFreeId + made.length;
    const row: KeywordRow = { ...source, id, text, matchType: exact ? 'EXACT' : source.matchType };
    if (seen.has(keywordIdentity(row))) duplicates.add(text);
    else made.push(row);
    seen.add(keywordIdentity(row));
  }

  const spread = kept.flatMap((row) => (row === source ? made : row));
  if (spread.length > MOST_KEYWORDS) {
    return { problem: `${LIMIT} This list would make ${formatNumber(spread.length)}.` };
  }
  return { value: { rows: spread, lastId: made[made.length - 1]?.id, duplicates: [...duplicates] } };
}

export function withPastedList(
  rows: readonly KeywordRow[],
  list: Pick<KeywordRow, 'text' | 'matchType'>,
): Parsed<Spread> {
  const source = { ...list, id: nextId(rows), bid: '' };
  return isFilled(source) ? spreadRow([...rows, source], source) : { problem: 'Enter at least one keyword.' };
}

/** Undefined for an empty row. */
function readText(row: KeywordRow, rows: readonly KeywordRow[]): Parsed<string> | undefined {
  const list = readKeywordList(row.text);
  if (!list.value) return list;
  const [only, second] = list.value;
  if (second) return { problem: spreadRow(rows, row).problem ?? 'Give each keyword a row of its own.' };
  if (only?.exact && row.matchType !== 'EXACT') return { problem: 'Remove the brackets, or choose Exact.' };
  return only && parseKeywordText(only.text);
}

/** Reads every row that is not empty. With no budget to hold them against, bids are left out. */
export function readRows(rows: readonly KeywordRow[], bidLimit: Money | undefined): RowReading[] {
  const numbers = new Map<string, number>();

  function firstOfItsKind(text: string, { matchType }: KeywordRow, number: number): Parsed<string> {
    const identity = keywordIdentity({ text, matchType });
    const earlier = numbers.get(identity);
    if (earlier) return { problem: `‘${text}’ (${MATCH_LABELS[matchType]}) is already keyword ${earlier}.` };
    numbers.set(identity, number);
    return { value: text };
  }

  return rows.flatMap((row, index) => {
    const text = readText(row, rows);
    if (!text) return [];
    const number = index + 1;
    return {
      row,
      number,
      text: text.value === undefined ? text : firstOfItsKind(text.value, row, number),
      bid: bidLimit && row.bid.trim() ? parseWithinBudget(row.bid, 'bid', bidLimit) : { value: null },
    };
  });
}
