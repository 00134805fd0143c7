import type { Batch, Item, Outcome } from './activity.types';
import type { Change } from './change.types';
import type { CampaignPlan } from './plan.types';

export interface Step {
  label: string;
  /** Undefined until the step is reached. */
  outcome?: Outcome;
  detail?: string;
}

const PAGE_REFUSED = 'The campaign will use the default product page.';

/** The outcome that most needs the user's eye comes first. */
const URGENCY: readonly Outcome[] = ['sending', 'not-confirmed', 'not-applied', 'unverifiable', 'applied'];

function detailOf(kind: Change['kind'], items: readonly Item[]): string {
  const reasons = items.flatMap(({ change, reason }) => {
    if (!reason) return [];
    return change.kind === 'addKeyword' ? `‘${change.text}’: ${reason}` : reason;
  });
  if (kind === 'addPage' && items[0]?.outcome === 'not-applied') reasons.push(PAGE_REFUSED);
  if (kind === 'addKeyword' && items.some(({ outcome }) => outcome !== 'sending')) {
    const added = items.filter(({ outcome }) => outcome === 'applied').length;
    reasons.unshift(`${added} of ${items.length} added.`);
  }
  return reasons.join('\n');
}

/** How far each step of a new campaign has come. */
export function creationSteps(plan: CampaignPlan, batch: Batch): Step[] {
  const planned: [Change['kind'], string, boolean][] = [
    ['createCampaign', 'Campaign', true],
    ['createAdGroup', 'Ad group', true],
    ['addKeyword', 'Keywords', plan.keywords.length > 0],
    ['addPage', 'Custom product page', plan.page !== null],
    ['status', 'Start', plan.startNow],
  ];
  const steps = planned.filter(([, , wanted]) => wanted);
  const lastKind = batch.items[batch.items.length - 1]?.change.kind;
  const reached = steps.findIndex(([kind]) => kind === lastKind);

  return steps.map(([kind, label], index) => {
    const items = batch.items.filter(({ change }) => change.kind === kind);
    // A step that was passed with nothing to send was done by an earlier attempt.
    if (items.length === 0) return { label, outcome: index < reached ? 'applied' : undefined };
    const outcome = URGENCY.find((urgent) => items.some((item) => item.outcome === urgent));
    return { label, outcome, detail: detailOf(kind, items) || undefined };
  });
}

export function creationNote({ items }: Batch): string | undefined {
  const exists = items[0]?.outcome === 'applied';
  const mayRun = items.some(({ change, outcome }) => change.kind === 'status' && outcome !== 'not-applied');
  return exists && !mayRun ? 'The campaign stays paused until you resume it.' : undefined;
}
