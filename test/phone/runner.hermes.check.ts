import { runOnHermes } from '../../dev/hermes/runOnHermes';

const program = require.resolve('./programs/runtime');

test('a program runs on Hermes, with what a phone has and no more', () => {
  expect(runOnHermes(program, 'describeRuntime')).toEqual({
    engine: '0.12.0',
    absent: ['undefined', 'undefined', 'undefined', 'undefined'],
    text: '観葉植物 🌱',
    form: 'scope=a+b%26c',
    order: ['promise', 'timer', 'interval', 'interval'],
    waitedAMinute: true,
  });
});

test('a rejection fails the run', () => {
  expect(() => runOnHermes(program, 'reject')).toThrow('Rejected on purpose');
});

test('a promise that never settles fails the run', () => {
  expect(() => runOnHermes(program, 'hang')).toThrow(/did not finish on Hermes\.\s*$/);
});
