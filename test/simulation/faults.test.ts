import { setTimeout as sleep } from 'node:timers/promises';

import { selectHoldUntil, selectReachable } from '@/features/account/application/account.selectors';
import { selectUnsettledTitles } from '@/features/changes/application/activity.selectors';

import { startApp } from '../support/appHarness';
import { createDice } from './dice';
import { createMischief } from './mischief';
import { createMoves, loadLists } from './moves';
import { createReferee } from './referee';

const CHANGES_A_SEED = 200;
const changes = Number(process.env.SIMULATED_CHANGES ?? 600);
const firstSeed = Number(process.env.SEED ?? 1);
const seeds = Array.from({ length: Math.ceil(changes / CHANGES_A_SEED) }, (_, index) => firstSeed + index);

/** Small, so that changes keep running into each other. */
function addAccount(standIn, name) {
  const account = standIn.addAccount({ name });
  for (const campaignName of ['One', 'Two', 'Three']) {
    const campaign = account.addCampaign({ name: campaignName, dailyBudget: '20' });
    const { id: adGroupId } = account.addAdGroup({ campaignId: campaign.id });
    for (const text of ['red', 'green']) account.addKeyword({ adGroupId, text, bid: '1' });
  }
  return account;
}

const isAtRest = (state) =>
  selectUnsettledTitles(state).length === 0 &&
  state.changes.activity.running.length === 0 &&
  state.changes.proposal?.stage !== 'waiting' &&
  Object.values(state.reads.queries).every(({ status }) => status !== 'pending') &&
  selectReachable(state) &&
  selectHoldUntil(state) === null;

const totals = { restarts: 0 };
const struck = new Set();

test.each(seeds)(
  'the change path keeps its promises under every fault, seed %i',
  async (seed) => {
    const accounts = [];
    const app = await startApp({
      premium: true,
      prepare(standIn) {
        accounts.push(addAccount(standIn, 'North'), addAccount(standIn, 'South'));
        return accounts[0];
      },
    });
    const dice = createDice(seed);
    const referee = createReferee(app, accounts);
    const mischief = createMischief(app, dice);
    const loadAll = (maxAge) => Promise.all(accounts.map((account) => loadLists(app, account, maxAge)));

    await loadAll();
    let stopWatching = app.store.subscribe(referee.checkState);
    async function restart() {
      stopWatching();
      await app.restart();
      stopWatching = app.store.subscribe(referee.checkState);
      referee.checkState();
      totals.restarts += 1;
      await Promise.race([loadAll(Infinity), sleep(25)]);
    }

    const moves = createMoves({ app, accounts, dice, referee, mischief, restart });
    while (referee.outcomes.size < CHANGES_A_SEED && referee.breaches.length === 0) {
      await dice.pick(moves)();
      await sleep(0);
    }
    expect(referee.breaches.slice(0, 3)).toEqual([]);

    mischief.stop();
    // For two minutes, a read that leaves out a new object may only be lagging.
    const calmFrom = app.clock.now() + 120_000;
    while (!isAtRest(app.getState()) || app.clock.now() < calmFrom) {
      await sleep(20);
      mischief.passTime(4_000);
    }
    await loadAll();
    referee.checkRequests();

    expect(referee.breaches.slice(0, 3)).toEqual([]);
    for (const account of accounts) {
      const { ours, theirs } = referee.compare(account);
      expect(ours).toEqual(theirs);
      expect(referee.duplicatesIn(account)).toEqual([]);
    }
    for (const outcome of referee.outcomes.values()) totals[outcome] = (totals[outcome] ?? 0) + 1;
    mischief.struck.forEach((fault) => struck.add(fault));
  },
  180_000,
);

afterAll(() => {
  if (process.env.SIMULATED_CHANGES)
    process.stdout.write(`${JSON.stringify({ ...totals, faults: struck.size })}\n`);
});
