import type { ReactNode } from 'react';

/** Keeps a drag from also pressing what it began on. A phone's gesture system does that by itself. */
export function DragGuard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
