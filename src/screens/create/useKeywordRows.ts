import { useMemo, useState } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { showToast } from '@/components/feedback/toast';
import { countOf } from '@/core/format/numbers';
import { editRow, removeRow, rowAfter, spreadListIn } from '@/features/wizard/application/keywordRows.thunks';
import type { Spread } from '@/features/wizard/domain/keywordRows.rules';
import type { KeywordRow } from '@/features/wizard/domain/wizard.types';

export interface RowActions {
  add(): void;
  edit(id: number, edits: Partial<KeywordRow>): void;
  remove(id: number): void;
  enter(id: number): void;
  leave(id: number): void;
  /** The return key, which leads to the next row. */
  submit(id: number): void;
}

export function nameDuplicates({ duplicates }: Spread): void {
  if (duplicates.length === 0) return;
  showToast({
    tone: 'info',
    title: `${countOf(duplicates.length, 'duplicate')} left out`,
    detail: duplicates.map((text) => `‘${text}’`).join(', '),
  });
}

/** `actions` never changes, and `currentId` is the row that has the caret, or is to get it. */
export function useKeywordRows(orgId: number): { actions: RowActions; currentId?: number } {
  const dispatch = useAppDispatch();
  const [currentId, setCurrentId] = useState<number>();

  const actions = useMemo((): RowActions => {
    function moveOn(fromId?: number): void {
      const { value: row, problem } = dispatch(rowAfter(orgId, fromId));
      if (problem) showToast({ tone: 'warning', title: 'No room for another keyword', detail: problem });
      setCurrentId(row?.id);
    }

    return {
      add: () => moveOn(),
      edit: (id, edits) => dispatch(editRow(orgId, id, edits)),
      remove: (id) => dispatch(removeRow(orgId, id)),
      enter: setCurrentId,
      leave(id) {
        const spread = dispatch(spreadListIn(orgId, id));
        if (spread?.value) nameDuplicates(spread.value);
        setCurrentId((current) => (current === id ? undefined : current));
      },
      submit(id) {
        const spread = dispatch(spreadListIn(orgId, id));
        if (!spread) return moveOn(id);
        if (spread.value) nameDuplicates(spread.value);
        setCurrentId(spread.value?.lastId);
      },
    };
  }, [dispatch, orgId]);

  return { actions, currentId };
}
