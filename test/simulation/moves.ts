import { setTimeout as sleep } from 'node:timers/promises';

import { orgChosen } from '@/features/account/application/account.actions';
import { selectActiveOrg } from '@/features/account/application/account.selectors';
import { selectLog } from '@/features/changes/application/activity.selectors';
import { confirmProposal } from '@/features/changes/application/confirm.thunks';
import { proposeRetry, proposeUndo } from '@/features/changes/application/followUp.thunks';
import { proposePauseAll, proposeResumeSet } from '@/features/changes/application/pauseAll.thunks';
import { selectProposal, selectReview } from '@/features/changes/application/proposal.selectors';
import { proposalClosed } from '@/features/changes/application/proposal.slice';
import { proposeStatus, submitChange, submitEdit } from '@/features/changes/application/proposal.thunks';
import { removeNegative } from '@/features/changes/domain/kinds/removeNegative.kind';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { loadParts } from '@/features/monitoring/application/parts.thunks';
import { listPart } from '@/features/monitoring/domain/parts.rules';

import { TABLES } from './referee';

const TEXTS = ['alpha', 'beta', 'gamma'];

/** Waits a moment for work that a fault may be holding. What is not done by then overlaps the next move. */
const briefly = (work) => Promise.race([work, sleep(25)]);

/** Every list of an account, through the same cached read path as the screens. */
export function loadLists(app, account, maxAge = 0) {
  const scopes = account.campaigns
    .list()
    .flatMap(({ id }) => ['adGroup', 'keyword', 'negative'].map((level) => ({ level, campaignId: id })));
  const parts = [{ level: 'campaign' }, ...scopes].map((scope) => listPart(scope));
  return app.dispatch(loadParts(parts, { orgId: account.id, lane: 'screen', maxAge }));
}

/** What the user, and the world around them, can do. A move that is listed twice is twice as likely. */
export function createMoves({ app, accounts, dice, referee, mischief, restart }) {
  const orgId = () => selectActiveOrg(app.getState()).orgId;
  const held = (level) => {
    const objects = selectObjects(app.getState(), orgId());
    const campaigns = objects.list({ level: 'campaign' });
    return level === 'campaign'
      ? campaigns
      : campaigns.flatMap(({ id }) => objects.list({ level, campaignId: id }));
  };
  const money = (least) => ({ amount: `${least + dice.below(3)}.50`, currency: 'EUR' });
  const anyStatus = () => dice.pick(['PAUSED', 'ENABLED']);
  const anyLevel = () => dice.pick(Object.keys(TABLES));
  const recentBatch = () => dice.pick(selectLog(app.getState()).slice(-4));

  /** Opens a sheet, and cancels it, confirms it at once, or confirms it after its check. */
  const through = (choose, propose) => async () => {
    const chosen = choose();
    if (!chosen) return;
    void app.dispatch(propose(chosen));
    await sleep(0);
    if (dice.chance(0.6)) await briefly(app.until((state) => !selectProposal(state)?.checking));
    const review = selectReview(app.getState());
    if (review?.proposal.stage !== 'reading') return;
    const { proposal, terms } = review;
    if (dice.chance(0.1)) return app.dispatch(proposalClosed(proposal.id));

    referee.noteConfirm(proposal);
    const taps = Array.from({ length: dice.chance(0.2) ? 2 : 1 }, () =>
      app.dispatch(confirmProposal(proposal.id, terms)),
    );
    if (dice.chance(0.7)) await briefly(Promise.all(taps));
  };

  const one = (level) => () => dice.pick(held(level ?? anyLevel()));
  const toggle = through(one(), (object) =>
    proposeStatus([object], object.status === 'PAUSED' ? 'ENABLED' : 'PAUSED'),
  );
  const pause = through(one(), (object) => proposeStatus([object], 'PAUSED'));
  const batch = through(
    () => dice.some(held(anyLevel())),
    (objects) => proposeStatus(objects, anyStatus()),
  );
  const add = (kind, rest) =>
    through(one('adGroup'), ({ campaignId, id }) =>
      submitChange({
        kind,
        campaignId,
        adGroupId: id,
        text: dice.pick(TEXTS),
        matchType: 'EXACT',
        ...rest(),
      }),
    );
  const refresh = () =>
    briefly(
      loadLists(
        app,
        accounts.find(({ id }) => id === orgId()),
      ),
    );
  const wait = () => mischief.passTime(dice.below(20_000));

  function editElsewhere() {
    const table = dice.pick(accounts)[TABLES[anyLevel()]];
    referee.noteEditElsewhere(table.edit(dice.pick(table.list()).id, { status: anyStatus() }));
  }

  return [
    ...[toggle, toggle, toggle, toggle, pause, batch, batch],
    through(orgId, proposePauseAll),
    through(orgId, proposeResumeSet),
    through(recentBatch, ({ id }) => proposeUndo(id)),
    through(recentBatch, ({ id }) => proposeRetry(id)),
    through(one('keyword'), (keyword) => submitEdit(keyword, { bid: money(0) })),
    through(one('campaign'), (campaign) => submitEdit(campaign, { dailyBudget: money(20) })),
    add('addKeyword', () => ({ bid: money(0) })),
    add('addNegative', () => (dice.chance(0.5) ? { adGroupId: null } : {})),
    through(one('negative'), (negative) => submitChange(removeNegative(negative))),
    ...[mischief.inject, mischief.inject, mischief.inject, mischief.inject, mischief.inject],
    ...[wait, wait, wait, wait, wait, refresh, editElsewhere, restart],
    () => app.standIn.expireTokens(),
    () => app.dispatch(orgChosen(dice.pick(accounts).id)),
  ];
}
