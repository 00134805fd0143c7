import type { WriteCall } from '@/core/api/call.types';
import type { AdsApi, BulkResult } from '@/features/ads/domain/ads.api';
import { sameMoney } from '@/features/ads/domain/money.rules';
import type { Money } from '@/features/ads/domain/money.types';
import { objectKey } from '@/features/ads/domain/object.rules';
import type { AdObject, Patch } from '@/features/ads/domain/object.types';

import type { ChangeKind, Reply, Some, Verdict } from './kind.types';
import type { Target } from './target.rules';

export type Field = keyof Patch;

interface Patching {
  target: Target;
  from: Patch;
  to: Patch;
}

export const FIELD_LABELS: Record<Field, string> = {
  status: 'status',
  name: 'name',
  dailyBudget: 'daily budget',
  targetCpa: 'target CPA',
  endTime: 'end date',
  placements: 'placement',
  defaultBid: 'default bid',
  cpaGoal: 'CPA goal',
  searchMatch: 'Search Match',
  bid: 'bid',
};

/** In a form, the user sets the end date by way of a total. */
export const FORM_LABELS = { ...FIELD_LABELS, endTime: 'total budget' };

export function fieldsOf(patch: Patch): Field[] {
  return (Object.keys(FIELD_LABELS) as Field[]).filter((field) => patch[field] !== undefined);
}

export function pickFields(values: Patch, fields: readonly Field[]): Patch {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

export function isMoney(value: Patch[Field]): value is Money {
  return typeof value === 'object' && value !== null && 'amount' in value;
}

function sameValue(a: Patch[Field], b: Patch[Field]): boolean {
  return isMoney(a) && isMoney(b) ? sameMoney(a, b) : JSON.stringify(a) === JSON.stringify(b);
}

/** The fields of `patch` whose value is not the one in `values`. */
export function differingFields(patch: Patch, values: Patch): Field[] {
  return fieldsOf(patch).filter((field) => !sameValue(patch[field], values[field]));
}

/** A 200 proves nothing: Apple's object is compared with the request, field by field. */
function verifyPatch({ from, to: patch }: Patching, object: AdObject | undefined): Verdict {
  if (!object || object.deleted) return { outcome: 'not-applied', reason: 'It has been deleted.' };
  const unchanged = differingFields(patch, object);
  const goalHidden = unchanged.join() === 'cpaGoal' || (unchanged.length === 0 && from.cpaGoal === null);
  if (goalHidden && object.level === 'adGroup' && object.cpaGoal === null) {
    return { outcome: 'unverifiable', reason: 'Apple accepted the change, but does not show the CPA goal.' };
  }
  if (unchanged.length === 0) return { outcome: 'applied' };
  const labels = unchanged.map((field) => FIELD_LABELS[field]).join(' and ');
  const rest = unchanged.length < fieldsOf(patch).length ? ' The rest was saved.' : '';
  return { outcome: 'not-applied', reason: `Apple left the ${labels} unchanged.${rest}` };
}

export function bulkReplies(results: readonly BulkResult[]): Reply[] {
  return results.map(({ keyword, failure }) => ({ object: keyword, failure }));
}

async function sendPatches(updates: Some<Patching>, { writes }: AdsApi, call: WriteCall): Promise<Reply[]> {
  const [{ target, to }] = updates;
  if (target.level === 'campaign') return [{ object: await writes.updateCampaign(call, target.id, to) }];
  if (target.level === 'adGroup') return [{ object: await writes.updateAdGroup(call, target.id, to) }];
  const items = updates.map((update) => ({ id: update.target.id, patch: update.to }));
  return bulkReplies(await writes.updateKeywords(call, items));
}

/** How any change to an existing object's fields is sent and verified. */
export const patching: Omit<ChangeKind<Patching>, 'summarize'> = {
  subject: ({ target }) => objectKey(target),
  lookup: ({ target }) => ({ object: target }),
  locate: ({ target }, objects) => objects.find(target),
  verify: verifyPatch,
  isBulk: ({ target }) => target.level === 'keyword',
  send: sendPatches,
};
