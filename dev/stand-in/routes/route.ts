import type { Fault } from '../http/faults';
import type { Account } from '../state/account';
import type { ServingStates } from '../state/serving';

/** A request that has passed sign-in and the account's access checks. */
export interface Call {
  account: Account;
  serving: ServingStates;
  /** The `{id}` in the path. */
  id: number;
  body: unknown;
  query: Record<string, string>;
  fault?: Fault;
}

/** By method and path, as in `PUT /campaigns/{id}`. A handler returns the body of a 200, or throws a refusal. */
export type Routes = Record<string, (call: Call) => object>;
