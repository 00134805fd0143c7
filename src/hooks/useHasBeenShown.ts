import { useEffect, useState } from 'react';

import { DOUBLE_TAP_MS } from '@/theme/motion';

/** Whether `content` has been on screen for so long that a tap on it is not the end of a double tap. */
export function useHasBeenShown(content: string | undefined): boolean {
  const [shown, setShown] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setShown(content), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [content]);
  return shown === content;
}
