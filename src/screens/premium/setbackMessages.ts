import type { ToastMessage } from '@/components/feedback/toast';
import type { Setback } from '@/features/premium/domain/billing.types';

export const SETBACK_MESSAGES: Record<Setback, ToastMessage> = {
  cancelled: { tone: 'neutral', title: 'Purchase cancelled', detail: 'You have not been charged.' },
  pending: {
    tone: 'info',
    title: 'Purchase pending',
    detail: 'Premium unlocks by itself once the payment is approved.',
  },
  unavailable: {
    tone: 'error',
    title: 'Store unavailable',
    detail: 'Check your connection, and that this device is signed in to the store and allows purchases.',
  },
  failed: {
    tone: 'error',
    title: 'The store did not confirm the purchase',
    detail: 'Try again. If you were charged, use Restore purchase.',
  },
  'restore-cancelled': {
    tone: 'neutral',
    title: 'Restore cancelled',
    detail: 'The store needs you to sign in before it can look for your purchase.',
  },
  'nothing-to-restore': {
    tone: 'info',
    title: 'No purchase to restore',
    detail: 'Check that this device uses the store account that bought Premium.',
  },
  refunded: {
    tone: 'warning',
    title: 'Premium has ended',
    detail:
      'The purchase was refunded, or belongs to another store account. You can still view, pause and resume.',
  },
};
