import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A `FlashList`'s `CellRendererComponent`. A row's size can be reported after the list has shrunk, and
 * FlashList throws on the row's old index. Here the report goes to the row's present index, or nowhere.
 */
export function ListCell({ onLayout, ...view }: ViewProps): ReactElement {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => {
      listener.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => listener.current?.(event)} />;
}
