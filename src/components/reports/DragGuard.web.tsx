import { useRef, type MouseEvent, type ReactNode } from 'react';

const DRAG_FROM = 10;

/** A browser ends every mouse drag with a click on what it began on. This drops that click. */
export function DragGuard({ children }: { children: ReactNode }): ReactNode {
  const pressedAt = useRef(0);

  function notePress({ clientX }: MouseEvent): void {
    pressedAt.current = clientX;
  }

  function dropAfterDrag(click: MouseEvent): void {
    const byPointer = click.detail > 0;
    if (byPointer && Math.abs(click.clientX - pressedAt.current) > DRAG_FROM) click.stopPropagation();
  }

  return (
    <div style={{ display: 'contents' }} onPointerDownCapture={notePress} onClickCapture={dropAfterDrag}>
      {children}
    </div>
  );
}
