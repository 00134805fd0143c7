import fc from 'fast-check';

import { createScheduler } from './scheduler';

const tick = () => new Promise(setImmediate);
const LANES = ['write', 'check', 'screen', 'sweep', 'guess'];

/** A scheduler whose requests run until the test ends them. */
function desk() {
  const state = { held: false };
  const scheduler = createScheduler(() => state.held);
  const waiting = new Set();
  const running = [];
  const starts = [];

  const request = (errand) => {
    waiting.add(errand);
    return scheduler.inTurn(errand, () => {
      waiting.delete(errand);
      const lanesOf = (errands) => [...errands].map(({ lane }) => lane);
      starts.push({ lane: errand.lane, held: state.held, ahead: lanesOf(waiting), beside: lanesOf(running) });
      return new Promise((finish) => running.push({ lane: errand.lane, finish }));
    });
  };
  return {
    ...{ scheduler, starts, waiting, request },
    lanes: () => running.map(({ lane }) => lane),
    async add(lane, count = 1, ticket = undefined) {
      for (let added = 0; added < count; added += 1) {
        const errand = { lane, ticket };
        void scheduler.during(errand, () => request(errand));
      }
      await tick();
    },
    async finish(index = 0) {
      running.splice(index % running.length, 1)[0]?.finish();
      await tick();
    },
    async hold(held) {
      state.held = held;
      scheduler.shareSlots();
      await tick();
    },
  };
}

test('reads take five slots, and leave the sixth for a write', async () => {
  const { add, lanes } = desk();
  await add('screen', 9);
  expect(lanes()).toHaveLength(5);
  await add('write', 2);
  expect(lanes()).toEqual([...Array(5).fill('screen'), 'write']);
});

test('writes take each slot that comes free, up to all six', async () => {
  const { add, finish, lanes } = desk();
  await add('check', 9);
  await add('write', 9);
  for (let done = 0; done < 5; done += 1) await finish();
  expect(lanes()).toEqual(Array(6).fill('write'));
});

test('guesses wait for the screen, and then run two at a time beside a sweep', async () => {
  const { add, finish, lanes } = desk();
  await add('screen');
  await add('sweep');
  await add('guess', 4);
  expect(lanes()).toEqual(['screen', 'sweep']);
  await finish();
  expect(lanes()).toEqual(['sweep', 'guess', 'guess']);
});

test("no guess starts between a screen's pages", async () => {
  const { scheduler, request, add, finish, lanes } = desk();
  const errand = { lane: 'screen' };
  void scheduler.during(errand, () =>
    request(errand)
      .then(tick)
      .then(() => request(errand)),
  );
  await add('guess');
  await finish();
  await tick();
  expect(lanes()).toEqual(['screen']);
});

test('hurrying moves the waiting and future requests of one read, and only while it lasts', async () => {
  const { scheduler, request, add, finish, lanes, starts } = desk();
  await add('screen');
  await add('guess', 1, 'other');
  const errand = { lane: 'guess', ticket: 'wanted' };
  void scheduler.during(errand, () => request(errand).then(() => request(errand)));

  scheduler.hurry('wanted');
  await finish(1);
  expect(lanes()).toEqual(['screen', 'screen']);

  await finish(1);
  await add('guess', 1, 'wanted');
  await finish();
  expect(starts.map(({ lane }) => lane)).toEqual(['screen', 'screen', 'screen', 'guess', 'guess']);
});

test('in any order of events the limits and the ranking hold, and every request runs once', async () => {
  const step = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.tuple(fc.constant('add'), fc.constantFrom(...LANES), fc.integer({ min: 1, max: 7 })),
    },
    { weight: 6, arbitrary: fc.tuple(fc.constant('finish'), fc.nat(5)) },
    { weight: 1, arbitrary: fc.tuple(fc.constant('hold'), fc.boolean()) },
  );
  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40 }), async (steps) => {
    const played = desk();
    for (const [action, ...values] of steps) await played[action](...values);
    await played.hold(false);
    while (played.lanes().length > 0) await played.finish();

    const added = steps.reduce((sum, [action, , count]) => sum + (action === 'add' ? count : 0), 0);
    expect(played.starts).toHaveLength(added);
    const breaches = played.starts.filter(({ lane, held, ahead, beside }) => {
      const among = (...lanes) => beside.filter((other) => lanes.includes(other)).length;
      return (
        held ||
        beside.length >= 6 ||
        (lane !== 'write' && beside.length - among('write') >= 5) ||
        (lane === 'guess' && (among('guess') >= 2 || among('screen', 'check') > 0)) ||
        ahead.some((other) => LANES.indexOf(other) < LANES.indexOf(lane))
      );
    });
    expect(breaches).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});
