import type { ReactElement } from 'react';

import { Button } from '@/components/inputs/Button';
import { SelectionBar } from '@/components/layout/SelectionBar';
import { formatNumber } from '@/core/format/numbers';

import type { ScopeView } from './useScope';
import type { Selection } from './useSelecting';

export function selectionCaption({ chosen, hidden, total }: Selection): string {
  if (hidden > 0) return `${formatNumber(chosen.length)} selected, ${formatNumber(hidden)} hidden`;
  return `${formatNumber(chosen.length)} of ${formatNumber(total)} selected`;
}

export function SelectAllButton({ selection }: { selection: Selection }): ReactElement {
  return (
    <Button
      compact
      inBar
      variant="text"
      label={selection.allShownTicked ? 'Select none' : 'Select all'}
      onPress={selection.toggleAll}
    />
  );
}

interface SelectionActionsProps {
  selection: Selection;
  view: ScopeView;
  onDone: () => void;
}

export function SelectionActions({ selection, view, onDone }: SelectionActionsProps): ReactElement {
  const { chosen, propose } = selection;
  const { partial } = view.standing;
  const paused = chosen.filter(({ status }) => status === 'PAUSED').length;
  return (
    <SelectionBar
      onDone={onDone}
      onPause={paused === 0 || paused < chosen.length ? () => void propose('PAUSED', partial) : undefined}
      onResume={paused > 0 ? () => void propose('ENABLED', partial) : undefined}
      disabled={chosen.length === 0 || !view.reachable}
    />
  );
}
