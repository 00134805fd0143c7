import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { usePalette } from '@/theme/look';

interface ProgressBarProps {
  /** The spoken name, such as "Step 2 of 6". */
  label: string;
  done: number;
  total: number;
}

/** A full-width orange bar that shows how much of a job is done. */
export function ProgressBar({ label, done, total }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const still = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
    >
      <Bar
        progress={total > 0 ? done / total : 0}
        animated={!still}
        width={null}
        height={6}
        borderRadius={3}
        borderWidth={0}
        color={palette.accent}
        unfilledColor={palette.hairline}
      />
    </View>
  );
}
