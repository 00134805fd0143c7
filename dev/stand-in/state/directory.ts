import { Account } from './account';
import type { Ledger } from './ledger';
import type { Profile } from './model';

const FIRST_CUSTOM_ID = 9_100_000;
const IDS_PER_ACCOUNT = 1_000_000;

/** Every ad account. Its campaigns are made on first use, so that starting costs nothing. */
export class Directory {
  private readonly accounts = new Map<number, Account>();
  private readonly fillers = new Map<number, (account: Account) => void>();
  private readonly ledger: Ledger;

  constructor(ledger: Ledger) {
    this.ledger = ledger;
  }

  add(fields: Partial<Profile> = {}, fill?: (account: Account) => void): Account {
    const id = fields.id ?? FIRST_CUSTOM_ID + this.accounts.size;
    if (this.accounts.has(id)) throw new Error(`The stand-in already has account ${id}`);
    const profile: Profile = {
      id,
      // Unequal, so that sending one in place of the other fails.
      orgId: id + 500,
      name: `Account ${id}`,
      currency: 'EUR',
      timezone: 'Europe/Berlin',
      paymentModel: 'PAYG',
      productFeatures: ['APPSTORE_APP_MANUAL'],
      roles: ['API Campaign Manager'],
      systemStatusReasons: [],
      ...fields,
    };
    const account = new Account(profile, this.ledger, this.accounts.size * IDS_PER_ACCOUNT);
    this.accounts.set(id, account);
    if (fill) this.fillers.set(id, fill);
    return account;
  }

  profiles(): Profile[] {
    return Array.from(this.accounts.values(), (account) => account.profile);
  }

  open(id: number): Account {
    const account = this.accounts.get(id);
    if (!account) throw new Error(`The stand-in has no account ${id}`);
    this.fillers.get(id)?.(account);
    this.fillers.delete(id);
    return account;
  }
}
