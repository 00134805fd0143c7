import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import {
  selectActiveOrg,
  selectOrg,
  selectReachable,
} from '@/features/account/application/account.selectors';
import type { ObjectView } from '@/features/ads/domain/object.types';
import { isReadOnly } from '@/features/ads/domain/org.rules';
import type { Org } from '@/features/ads/domain/org.types';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { selectPremium } from '@/features/premium/application/premium.selectors';

import type { Change } from '../domain/change.types';
import { writeAccess, type WriteAccess } from '../domain/gate.rules';
import type { World } from '../domain/kind.types';
import { reviewChange, termsOf, type History, type ReviewLine } from '../domain/review.rules';
import { itemsBySubject, selectBatch, selectOpenResumes, selectUnsettled } from './activity.selectors';
import type { Proposal } from './proposal.slice';

/** A proposal, held against the objects as they are now. */
export interface Review {
  proposal: Proposal;
  world: World;
  lines: ReviewLine[];
  /** The lines that a Confirm would send. */
  going: ReviewLine[];
  terms: string;
}

export function selectWriteAccess(state: RootState, orgId: number, kind: Change['kind']): WriteAccess {
  const org = selectOrg(state, orgId);
  return writeAccess(kind, {
    reachable: selectReachable(state),
    readOnly: !org || isReadOnly(org),
    premium: selectPremium(state),
  });
}

/** With an id, only that proposal. */
export function selectProposal({ changes: { proposal } }: RootState, id?: string): Proposal | null {
  return id === undefined || proposal?.id === id ? proposal : null;
}

const reviewOf = weakMapMemoize(
  (
    proposal: Proposal,
    objects: ObjectView,
    unsettled: History['unsettled'],
    resuming: History['resuming'],
    undone: History['undone'],
    { name, timeZone }: Org,
    active: boolean,
  ): Review => {
    const { checkedAt, openedAt, unticked } = proposal;
    const world = { objects, timeZone, checked: checkedAt !== null, now: checkedAt ?? openedAt };
    const lines = proposal.changes
      .map((change) => reviewChange(change, world, { unsettled, resuming, undone }))
      .map((line) =>
        active ? line : { ...line, warning: `This is in ${name}. ${line.warning ?? ''}`.trim() },
      );
    const going = lines.filter((line) => !line.obstacle && !unticked?.includes(line.subject));
    return { proposal, world, lines, going, terms: termsOf(going, world) };
  },
);

/** Null unless a proposal is waiting for the user or for its check. */
export function selectReview(state: RootState, id?: string): Review | null {
  const proposal = selectProposal(state, id);
  const org = proposal && selectOrg(state, proposal.orgId);
  if (!org || proposal.stage === 'sent') return null;
  return reviewOf(
    proposal,
    selectObjects(state, org.orgId),
    selectUnsettled(state, org.orgId),
    selectOpenResumes(state, org.orgId),
    itemsBySubject(selectBatch(state, proposal.undoes)?.items),
    org,
    org === selectActiveOrg(state),
  );
}
