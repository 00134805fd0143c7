/** `unknown` never takes premium away. `pending` is a purchase that is not paid for yet. */
export type Ownership = 'yes' | 'no' | 'pending' | 'unknown';

type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'unavailable' | 'failed';

/** The one-time premium unlock, sold by the device's app store. No call rejects. */
export interface Billing {
  isPremium(): Promise<Ownership>;
  /** The price as the store words it, or null when the store does not answer. */
  price(): Promise<string | null>;
  purchase(): Promise<PurchaseOutcome>;
  /** May ask the user to sign in to the store, so it is only for the Restore button. */
  restore(): Promise<Ownership | 'cancelled'>;
  /** Calls back when ownership may have changed outside the app. Returns the way to stop. */
  watch(listener: () => void): () => void;
}

/** Why the user is without premium after something that they did, or that the store did. */
export type Setback =
  Exclude<PurchaseOutcome, 'purchased'> | 'restore-cancelled' | 'nothing-to-restore' | 'refunded';
