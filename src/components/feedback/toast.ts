import Toast from 'react-native-toast-message';

import { announce } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme/palette';

export interface ToastMessage {
  tone: Tone;
  title: string;
  /** Never cut short. A success leaves it out when there is no room. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

const GLANCE_MS = 4000;
const ACTION_MS = 3000;
const MS_PER_CHARACTER = 60;

let showing: ToastMessage | null = null;

/** Shows and announces a toast, in place of any other. It stays for as long as it takes to read. */
export function showToast(message: ToastMessage): void {
  showing = message;
  presentToast();
  announce([message.title, message.detail].filter(Boolean).join('. '));
}

/** Draws the current toast, if there is one, in whichever host is now on top. */
export function presentToast(): void {
  const message = showing;
  if (!message) return;
  Toast.show({
    type: 'card',
    props: message,
    visibilityTime:
      GLANCE_MS + (message.action ? ACTION_MS : 0) + (message.detail?.length ?? 0) * MS_PER_CHARACTER,
    onHide: () => {
      if (showing === message) showing = null;
    },
  });
}
