import type { ReactElement } from 'react';

import { Icon } from '@/components/layout/Icon';
import { usePalette } from '@/theme/look';

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  circle: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

/** The picture of a checkbox, a radio or a selection circle. Its parent carries the role and the state. */
export function CheckMark({ shape, checked }: { shape: keyof typeof MARKS; checked: boolean }): ReactElement {
  const { accent, inkHint } = usePalette();
  return <Icon name={MARKS[shape][checked ? 'on' : 'off']} size={26} color={checked ? accent : inkHint} />;
}
