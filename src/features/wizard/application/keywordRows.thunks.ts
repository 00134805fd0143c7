import type { AppThunk } from '@/bootstrap/store.types';
import type { Parsed } from '@/core/text/parsed.types';
import type { MatchType } from '@/features/ads/domain/object.types';

import { readKeywordList } from '../domain/keywordList.rules';
import { spreadRow, withBlankRow, withPastedList, type Spread } from '../domain/keywordRows.rules';
import type { KeywordRow } from '../domain/wizard.types';
import { draftEdited } from './wizard.reducer';
import { selectDraft } from './wizard.selectors';

export function editRow(orgId: number, id: number, edits: Partial<KeywordRow>): AppThunk {
  return (dispatch, getState) => {
    const rows = selectDraft(getState(), orgId).keywords;
    const keywords = rows.map((row) => (row.id === id ? { ...row, ...edits } : row));
    dispatch(draftEdited({ orgId, edits: { keywords } }));
  };
}

export function removeRow(orgId: number, id: number): AppThunk {
  return (dispatch, getState) => {
    const keywords = selectDraft(getState(), orgId).keywords.filter((row) => row.id !== id);
    dispatch(draftEdited({ orgId, edits: { keywords } }));
  };
}

/** The row after this one. After the last, or with no id, that is a new row at the end. */
export function rowAfter(orgId: number, id?: number): AppThunk<Parsed<KeywordRow | undefined>> {
  return (dispatch, getState) => {
    const rows = selectDraft(getState(), orgId).keywords;
    const place = id === undefined ? rows.length : rows.findIndex((row) => row.id === id) + 1;
    if (place < rows.length) return { value: rows[place] };

    const longer = withBlankRow(rows);
    if (!longer.value) return longer;
    dispatch(draftEdited({ orgId, edits: { keywords: longer.value } }));
    return { value: longer.value[place] };
  };
}

/** Turns a row that holds a list into rows. A list that is refused stays in its row, which says why. */
export function spreadListIn(orgId: number, id: number): AppThunk<Parsed<Spread> | undefined> {
  return (dispatch, getState) => {
    const rows = selectDraft(getState(), orgId).keywords;
    const row = rows.find((other) => other.id === id);
    if (!row) return undefined;
    const list = readKeywordList(row.text).value;
    if (list && list.length <= 1) {
      dispatch(editRow(orgId, id, { text: row.text.trim() }));
      return undefined;
    }
    const spread = spreadRow(rows, row);
    if (spread.value) dispatch(draftEdited({ orgId, edits: { keywords: spread.value.rows } }));
    return spread;
  };
}

export function addPastedList(orgId: number, matchType: MatchType): AppThunk<Parsed<Spread>> {
  return (dispatch, getState) => {
    const { keywords, pastedList } = selectDraft(getState(), orgId);
    const spread = withPastedList(keywords, { text: pastedList, matchType });
    if (spread.value)
      dispatch(draftEdited({ orgId, edits: { keywords: spread.value.rows, pastedList: '' } }));
    return spread;
  };
}
