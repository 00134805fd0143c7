import type { Send } from '@/core/api/errands';
import { ApiError, failureOf } from '@/core/api/failure';

import { zeroMoney } from '../domain/money.rules';
import type { AdObject } from '../domain/object.types';
import { readAccount } from './orgs';

function budgetCurrency(object: AdObject): string | null {
  return object.level === 'campaign' ? object.dailyBudget.currency : null;
}

async function accountCurrency(send: Send, orgId: number): Promise<string> {
  try {
    return (await readAccount(send, orgId)).currency;
  } catch (error) {
    // The campaign may be the reply to a write, which this failure must not pass off as refused.
    throw new ApiError({ ...failureOf(error), unanswered: true });
  }
}

/**
 * A campaign from the days of lifetime budgets can have no daily one, and so names no currency.
 * It must still be listed and paused, so it gets a budget of zero in its account's currency.
 */
export async function budgetFiller(
  send: Send,
  orgId: number,
  objects: readonly AdObject[],
): Promise<<O extends AdObject>(object: O) => O> {
  const currencies = objects.map(budgetCurrency);
  if (!currencies.includes('')) return (object) => object;
  const dailyBudget = zeroMoney(currencies.find(Boolean) ?? (await accountCurrency(send, orgId)));
  return (object) => (budgetCurrency(object) === '' ? { ...object, dailyBudget } : object);
}
