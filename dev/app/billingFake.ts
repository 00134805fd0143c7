import type {
  NativePurchase,
  NativeSync,
  StoreBillingModule,
} from '../../modules/store-billing/storeBilling.types';
import type { SyncStorage } from './syncStorage.types';

export const BILLING_KEY = 'adtiller.dev.billing';

/** Kept as JSON under `BILLING_KEY`, and read at every call, so it can be edited while the app runs. */
export interface FakeStoreState {
  owned?: boolean;
  /** A purchase waits for approval. */
  pending?: boolean;
  /** Bought on another device. This one learns of it through Restore. */
  ownedElsewhere?: boolean;
  /** The store's servers are out of reach. As on a phone, `owned` is still answered from the device. */
  offline?: boolean;
  /** How the next purchase ends. The one after it succeeds. */
  nextPurchase?: NativePurchase;
  /** How the next Restore's sign-in ends. */
  nextSync?: NativeSync;
}

export interface BillingFake extends StoreBillingModule {
  /** Something happens at the store, such as an approval or a refund, and the app is told. */
  announce(change: FakeStoreState): void;
}

/** Stands in for the native billing module, so that the app's own billing code runs unchanged. */
export function createBillingFake(storage: SyncStorage): BillingFake {
  const listeners = new Set<() => void>();
  const read = (): FakeStoreState => JSON.parse(storage.getItem(BILLING_KEY) ?? '{}');
  const update = (change: FakeStoreState): void =>
    storage.setItem(BILLING_KEY, JSON.stringify({ ...read(), ...change }));

  return {
    price: async () => (read().offline ? null : '$19.99'),

    async ownership() {
      const { owned, pending } = read();
      if (owned) return 'owned';
      return pending ? 'pending' : 'none';
    },

    async purchase() {
      const { offline, nextPurchase = 'purchased' } = read();
      if (offline) return 'unavailable';
      update({ nextPurchase: undefined });
      if (nextPurchase === 'purchased') update({ owned: true });
      if (nextPurchase === 'pending') update({ pending: true });
      return nextPurchase;
    },

    async sync() {
      const { offline, ownedElsewhere, nextSync = 'synced' } = read();
      if (offline) return 'unavailable';
      update({ nextSync: undefined });
      if (nextSync === 'synced' && ownedElsewhere) update({ owned: true, ownedElsewhere: undefined });
      return nextSync;
    },

    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    announce(change) {
      update(change);
      for (const listener of listeners) listener();
    },
  };
}
