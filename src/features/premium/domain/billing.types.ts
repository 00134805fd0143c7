export interface Billing {
  isPremium(): Promise<'yes' | 'no' | 'unknown'>;
}
