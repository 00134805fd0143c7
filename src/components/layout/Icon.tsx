import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import type { Tone } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

/** The icon that goes with each tone, so that colour is never the only signal. */
export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  error: 'warning-outline',
};

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** A decorative Ionicon, hidden from screen readers: 16 inline, 20 for actions, 22 for navigation. */
export const Icon = memo(function Icon({ name, color, size = 20 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} color={color} size={size} />;
});
