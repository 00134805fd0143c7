import type {
  NativeOwnership,
  StoreBillingModule,
} from '../../../../modules/store-billing/storeBilling.types';
import type { Billing, Ownership } from '../domain/billing.types';

/** A non-consumable in App Store Connect, and a one-time product in the Play Console. */
const PRODUCT_ID = 'com.adtiller.premium';

const OWNERSHIP: Record<NativeOwnership, Ownership> = {
  owned: 'yes',
  none: 'no',
  pending: 'pending',
  // A wrong clock is enough to fail the store's signature check.
  unverified: 'unknown',
  unavailable: 'unknown',
};

export function createStoreBilling(store: StoreBillingModule | null): Billing {
  /** With no native module, or one that throws, the store is unavailable. */
  async function statusOf<Status>(reply: Promise<Status> | undefined): Promise<Status | 'unavailable'> {
    return (await reply?.catch(() => null)) ?? 'unavailable';
  }

  const readOwnership = (): Promise<NativeOwnership> => statusOf(store?.ownership(PRODUCT_ID));

  return {
    isPremium: async () => OWNERSHIP[await readOwnership()],
    price: async () => (await store?.price(PRODUCT_ID).catch(() => null)) ?? null,

    async purchase() {
      const status = await statusOf(store?.purchase(PRODUCT_ID));
      if (status === 'unverified') return 'failed';
      if (status !== 'already-owned') return status;
      // Google Play also says this of a purchase that is not paid for yet.
      const ownership = await readOwnership();
      if (ownership === 'owned') return 'purchased';
      return ownership === 'pending' ? 'pending' : 'failed';
    },

    async restore() {
      const sync = await statusOf(store?.sync());
      const ownership = await readOwnership();
      if (ownership === 'pending') return 'pending';
      if (ownership === 'owned' || sync === 'synced') return OWNERSHIP[ownership];
      return sync === 'cancelled' ? 'cancelled' : 'unknown';
    },

    watch(listener) {
      const subscription = store?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}
