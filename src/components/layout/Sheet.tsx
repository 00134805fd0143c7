import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';

interface SheetProps {
  /** The dialog's spoken name. */
  label: string;
  /** Asked for by Android's back button, the scrim and a drag. The sheet closes once it is unmounted. */
  onClose: () => void;
  children: ReactNode;
}

export interface SheetEntry extends SheetProps {
  id: string;
}

export interface SheetRegistry {
  put: (entry: SheetEntry) => void;
  remove: (id: string) => void;
}

export const SheetContext = createContext<SheetRegistry | null>(null);

/**
 * A bottom sheet, open while mounted. Of several, the latest shows and the others keep their state.
 * Its children render under `SheetProvider`, so they see the app's contexts but not the screen's route.
 */
export function Sheet({ label, onClose, children }: SheetProps): null {
  const registry = useContext(SheetContext);
  if (!registry) throw new Error('A Sheet needs a SheetProvider above it.');
  const id = useId();

  useLayoutEffect(
    () => registry.put({ id, label, onClose, children }),
    [registry, id, label, onClose, children],
  );
  useLayoutEffect(() => () => registry.remove(id), [registry, id]);
  return null;
}
