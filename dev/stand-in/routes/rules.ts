import { demand } from '../http/reply';
import { type Money, toUnits } from '../money';
import type { Campaign } from '../state/model';
import { positiveAmount } from './schemas';

type Schedule = Pick<Campaign, 'startTime' | 'endTime'>;

export function checkSchedule(asked: Partial<Schedule>, current: Schedule | null, now: string): void {
  for (const field of ['startTime', 'endTime'] as const) {
    const [before, after] = [current?.[field], asked[field]];
    if (after === undefined || after === before) continue;
    demand(!before || before > now, field, `${field} has passed and can no longer be changed.`);
    demand(after === null || after > now, field, `${field} must be in the future.`);
  }
  const { startTime = now, endTime } = { ...current, ...asked };
  demand(!endTime || endTime > startTime, 'endTime', 'endTime must be after startTime.');
}

export function checkUniqueName(
  name: string | undefined,
  siblings: { id: number; name: string }[],
  ownId?: number,
): void {
  const taken = siblings.some((sibling) => sibling.id !== ownId && sibling.name === name);
  demand(!taken, 'name', 'This name is already in use.', 'DUPLICATE_NAME');
}

export function bidAmount(bid: Money, campaign: Campaign, field: string): string {
  const amount = positiveAmount(bid, campaign.currency, field);
  demand(toUnits(amount) <= toUnits(campaign.dailyBudget), field, 'A bid cannot exceed the daily budget.');
  return amount;
}
