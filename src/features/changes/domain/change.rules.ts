import type { Change, ProposableChange } from './change.types';
import type { ChangeKind, Lookup, ProposableKind } from './kind.types';
import { addKeywordKind } from './kinds/addKeyword.kind';
import { addNegativeKind } from './kinds/addNegative.kind';
import { addPageKind } from './kinds/addPage.kind';
import { createAdGroupKind } from './kinds/createAdGroup.kind';
import { createCampaignKind } from './kinds/createCampaign.kind';
import { editKind } from './kinds/edit.kind';
import { removeNegativeKind } from './kinds/removeNegative.kind';
import { statusKind } from './kinds/status.kind';

const PROPOSABLE: Record<ProposableChange['kind'], ProposableKind<ProposableChange>> = {
  status: statusKind,
  edit: editKind,
  addKeyword: addKeywordKind,
  addNegative: addNegativeKind,
  removeNegative: removeNegativeKind,
  createCampaign: createCampaignKind,
};

const KINDS: Record<Change['kind'], ChangeKind<Change>> = {
  ...PROPOSABLE,
  createAdGroup: createAdGroupKind,
  addPage: addPageKind,
};

/** Pass the result only that change, or others of its kind. */
export function kindOf(change: ProposableChange): ProposableKind<ProposableChange>;
export function kindOf(change: Change): ChangeKind<Change>;
export function kindOf(change: Change): ChangeKind<Change> {
  return KINDS[change.kind];
}

export function isProposable(change: Change): change is ProposableChange {
  return change.kind in PROPOSABLE;
}

export function subjectOf(change: Change): string {
  return kindOf(change).subject(change);
}

/** Nothing of ours may stand in the way of one of these. */
export function isPause(change: Change): boolean {
  return change.kind === 'status' && change.to.status === 'PAUSED';
}

export function setsStatus(change: Change): boolean {
  return 'to' in change && change.to.status !== undefined;
}

/** Also true of an edit that sets the status among other things. */
export function resumes(change: Change): boolean {
  return 'to' in change && change.to.status === 'ENABLED';
}

export function checkLookups(change: ProposableChange): Lookup[] {
  return [kindOf(change).lookup(change), ...kindOf(change).context(change)];
}
