import { startTransition, useCallback, useState } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import type { Pausable, Status } from '@/features/ads/domain/object.types';
import { proposeStatus } from '@/features/changes/application/proposal.thunks';
import { objectOf, type Line } from '@/features/monitoring/domain/lines.rules';
import { useHardwareBack } from '@/hooks/useHardwareBack';

/** What is ticked among the rows that the search and filter show. A hidden row is never changed. */
export interface Selection {
  chosen: Pausable[];
  /** How many of the rows shown can be ticked. */
  total: number;
  of(line: Line): { selected: boolean; onToggle: () => void };
  toggleAll(): void;
  propose(to: Status, partialList: boolean): Promise<void>;
}

interface Selecting {
  active: boolean;
  start(): void;
  end(): void;
  among(shown: readonly Line[]): Selection | null;
}

export function useSelecting(): Selecting {
  const dispatch = useAppDispatch();
  const [keys, setKeys] = useState<ReadonlySet<string> | null>(null);
  const active = keys !== null;
  const end = useCallback(() => setKeys(null), []);
  useHardwareBack(active ? end : undefined);

  function toggle(key: string): void {
    setKeys((current) => {
      const next = new Set(current);
      return next.delete(key) ? next : next.add(key);
    });
  }

  function among(shown: readonly Line[]): Selection | null {
    if (!keys) return null;
    const selectable = shown.filter(objectOf);
    const chosen = selectable.filter(({ key }) => keys.has(key)).flatMap((line) => objectOf(line) ?? []);
    return {
      chosen,
      total: selectable.length,
      of: ({ key }) => ({ selected: keys.has(key), onToggle: () => toggle(key) }),
      toggleAll: () =>
        setKeys(new Set(chosen.length < selectable.length ? selectable.map(({ key }) => key) : [])),
      async propose(to, partialList) {
        const confirmed = await dispatch(proposeStatus(chosen, to, { partialList }));
        // Not urgent, so the change leaves for Apple before the rows are redrawn.
        if (confirmed) startTransition(() => setKeys(null));
      },
    };
  }

  return { active, start: () => setKeys(new Set()), end, among };
}
