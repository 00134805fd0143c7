import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { DOUBLE_TAP_MS } from '@/theme/motion';

import { SheetContext, type SheetEntry, type SheetRegistry } from './Sheet';
import { SheetExit, SheetShell } from './SheetShell';

/** Hosts every `Sheet` below it in one modal shell. Mount it once, inside the navigation container. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const registry = useMemo<SheetRegistry>(
    () => ({
      put: (entry) => setEntries((current) => withEntry(current, entry)),
      remove: (id) => setEntries((current) => current.filter((entry) => entry.id !== id)),
    }),
    [],
  );
  return (
    <SheetContext value={registry}>
      {children}
      <SheetHost entries={entries} />
    </SheetContext>
  );
}

function withEntry(entries: SheetEntry[], entry: SheetEntry): SheetEntry[] {
  const known = entries.some(({ id }) => id === entry.id);
  return known ? entries.map((other) => (other.id === entry.id ? entry : other)) : [...entries, entry];
}

function SheetHost({ entries }: { entries: SheetEntry[] }): ReactElement | null {
  const [phase, setPhase] = useState<'closed' | 'open' | 'leaving'>('closed');
  const [height, setHeight] = useState(0);
  const top = entries.at(-1);
  const topId = top?.id;
  if (top && phase !== 'open') setPhase('open');

  useEffect(() => {
    if (topId || phase === 'closed') return undefined;
    // An empty shell waits one tick, in case another sheet is about to take it over.
    const timer =
      phase === 'open'
        ? setTimeout(() => setPhase('leaving'), 0)
        : setTimeout(() => setPhase('closed'), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [topId, phase]);

  // A field that has just been covered must not go on taking keystrokes.
  useEffect(() => {
    if (topId && Keyboard.isVisible()) Keyboard.dismiss();
  }, [topId]);

  if (phase === 'closed') return null;
  if (phase === 'leaving') return <SheetExit height={height} />;
  return (
    <SheetShell label={top?.label} onClose={() => top?.onClose()} onHeight={top && setHeight}>
      {entries.map((entry) => (
        <View key={entry.id} style={entry === top ? styles.shown : styles.hidden}>
          <CrashBoundary inSheet onBack={entry.onClose}>
            {entry.children}
          </CrashBoundary>
        </View>
      ))}
      {!top && <View style={{ height }} />}
    </SheetShell>
  );
}

const styles = StyleSheet.create({ shown: { flexShrink: 1 }, hidden: { display: 'none' } });
