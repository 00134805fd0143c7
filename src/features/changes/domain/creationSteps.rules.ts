import { isUnsettled } from './activity.rules';
import type { Batch, Item } from './activity.types';
import { standingOfItems, type BatchStanding } from './batchText.rules';
import type { Change } from './change.types';
import { isDeadEnd, itemsOfKind, plannedSteps } from './creation.rules';
import type { CampaignPlan } from './plan.types';

export interface Step {
  label: string;
  /** Undefined until the step is reached. */
  outcome?: BatchStanding;
  detail?: string;
}

const PAGE_REFUSED = 'The campaign will use the default product page.';

/** A reason that every item shares is said once. Otherwise each keyword is named. */
function reasonsOf(items: readonly Item[]): string[] {
  const shared = items.every(({ reason }) => reason === items[0]?.reason);
  return (shared ? items.slice(0, 1) : items).flatMap(({ change, reason }) => {
    if (!reason) return [];
    return change.kind === 'addKeyword' && !shared ? `‘${change.text}’: ${reason}` : reason;
  });
}

function detailOf(kind: Change['kind'], items: readonly Item[]): string {
  const reasons = reasonsOf(items);
  if (kind === 'addPage' && items.some(isDeadEnd)) reasons.push(PAGE_REFUSED);
  if (kind === 'addKeyword' && items.some((item) => !isUnsettled(item))) {
    const added = items.filter(({ outcome }) => outcome === 'applied').length;
    reasons.unshift(`${added} of ${items.length} added.`);
  }
  return reasons.join('\n');
}

/** How far each step of a new campaign has come. */
export function creationSteps(plan: CampaignPlan, batch: Batch): Step[] {
  return plannedSteps(plan).map(({ kind, label }) => {
    const items = itemsOfKind(batch.items, kind);
    if (items.length === 0) return { label };
    const outcome = standingOfItems(items);
    return { label, outcome, detail: detailOf(kind, items) || undefined };
  });
}

export function creationNote({ items }: Batch): string | undefined {
  // A Finish makes no campaign, and the one that it adds to may have been resumed since.
  const madeHere = items[0]?.outcome === 'applied' && items[0].createdId !== undefined;
  const mayRun = items.some(({ change, outcome }) => change.kind === 'status' && outcome !== 'not-applied');
  return madeHere && !mayRun ? 'The campaign stays paused until you resume it.' : undefined;
}
