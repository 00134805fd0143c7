import { startTransition, useCallback, useState } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import type { ObjectView, Pausable, Status } from '@/features/ads/domain/object.types';
import { proposeStatus } from '@/features/changes/application/proposal.thunks';
import { objectOf, type Line } from '@/features/monitoring/domain/lines.rules';
import { useHardwareBack } from '@/hooks/useHardwareBack';

/** A tick outlasts the search or filter that hides its row, so that one selection can take several searches. */
export interface Selection {
  chosen: Pausable[];
  /** How many of the chosen are not among the rows shown. */
  hidden: number;
  /** How many of the rows shown can be ticked. */
  total: number;
  allShownTicked: boolean;
  of(line: Line): { selected: boolean; onToggle: () => void };
  toggleAll(): void;
  propose(to: Status, partialList: boolean): Promise<void>;
}

interface Selecting {
  active: boolean;
  start(): void;
  end(): void;
  among(shown: readonly Line[], objects: ObjectView): Selection | null;
}

/** Each ticked line's object, by the line's key, as it was when ticked. */
type Ticks = ReadonlyMap<string, Pausable>;

function withTicks(ticks: Ticks | null, lines: readonly Line[]): Ticks {
  const next = new Map(ticks);
  for (const line of lines) {
    const object = objectOf(line);
    if (object) next.set(line.key, object);
  }
  return next;
}

export function useSelecting(): Selecting {
  const dispatch = useAppDispatch();
  const [ticks, setTicks] = useState<Ticks | null>(null);
  const active = ticks !== null;
  const end = useCallback(() => setTicks(null), []);
  useHardwareBack(active ? end : undefined);

  function toggle(line: Line): void {
    setTicks((current) => {
      const others = new Map(current);
      return others.delete(line.key) ? others : withTicks(current, [line]);
    });
  }

  function among(shown: readonly Line[], objects: ObjectView): Selection | null {
    if (!ticks) return null;
    const selectable = shown.filter(objectOf);
    const tickedShown = selectable.filter(({ key }) => ticks.has(key)).length;
    const allShownTicked = tickedShown > 0 && tickedShown === selectable.length;
    const chosen = Array.from(ticks.values(), (object) => objects.find(object) ?? object);
    return {
      chosen,
      hidden: chosen.length - tickedShown,
      total: selectable.length,
      allShownTicked,
      of: (line) => ({ selected: ticks.has(line.key), onToggle: () => toggle(line) }),
      toggleAll: () => setTicks(allShownTicked ? new Map() : withTicks(ticks, selectable)),
      async propose(to, partialList) {
        const confirmed = await dispatch(proposeStatus(chosen, to, { partialList }));
        // Not urgent, so the change leaves for Apple before the rows are redrawn.
        if (confirmed) startTransition(() => setTicks(null));
      },
    };
  }

  return { active, start: () => setTicks(new Map()), end, among };
}
