import type { ReactElement } from 'react';

import { IconButton } from '@/components/inputs/IconButton';

export function ChartButton({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  return <IconButton outlined icon="analytics-outline" label={`Chart of ${name}`} onPress={onPress} />;
}
