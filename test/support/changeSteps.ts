import { onAction } from '@/bootstrap/store.listeners';
import { nameOf, objectKey } from '@/features/ads/domain/object.rules';
import { selectBatch, selectUnsettled } from '@/features/changes/application/activity.selectors';
import { confirmProposal } from '@/features/changes/application/confirm.thunks';
import { announced } from '@/features/changes/application/news.actions';
import { selectProposal, selectReview } from '@/features/changes/application/proposal.selectors';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { readList } from '@/features/monitoring/application/objects.thunks';

/** What a user does with the confirm sheet, for an app from `startApp`. */
export function changeSteps(app) {
  const news = [];
  app.dispatch(onAction(announced.match, ({ payload }) => news.push(payload)));

  const list = async (scope) =>
    (await app.dispatch(readList({ orgId: app.orgId, lane: 'screen' }, scope))).rows;
  const review = () => selectReview(app.getState());

  /** Opens the sheet, and waits for its check unless told not to. */
  async function open(proposing, { checked = true } = {}) {
    const before = selectProposal(app.getState())?.id;
    void app.dispatch(proposing);
    await app.until((state) => ![before, undefined].includes(selectProposal(state)?.id));
    if (checked) await app.until((state) => !selectProposal(state).checking);
    return review();
  }

  /** Resolves with the batch when it has ended, or with undefined if the Confirm did not hold. */
  async function confirm({ proposal, terms } = review()) {
    await app.dispatch(confirmProposal(proposal.id, terms));
    return selectBatch(app.getState(), proposal.id);
  }

  return {
    news,
    list,
    review,
    open,
    confirm,
    make: async (proposing) => confirm(await open(proposing)),
    named: async (name, scope = { level: 'campaign' }) =>
      (await list(scope)).find((row) => nameOf(row) === name),
    held: (ref) => selectObjects(app.getState(), app.orgId).find(ref),
    markOn: (ref) => selectUnsettled(app.getState(), app.orgId).get(objectKey(ref))?.outcome,
    outcomesOf: ({ id }) => selectBatch(app.getState(), id).items.map(({ outcome }) => outcome),
    settled: () => app.until((state) => selectUnsettled(state, app.orgId).size === 0),
    writes: () => app.standIn.requests.filter(({ isWrite }) => isWrite),
  };
}
