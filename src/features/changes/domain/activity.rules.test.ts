import { overflowOf } from './activity.rules';

const MEGABYTE = 1_000_000;

const batch = (id, bytes, outcome = 'applied', rest = {}) => ({ id, bytes, items: [{ outcome }], ...rest });
const dropped = (...log) => overflowOf(log, ({ bytes }) => bytes).map(({ id }) => id);

test('a log of exactly 1 MB keeps everything, and one byte more drops the oldest batch', () => {
  expect(dropped(batch('a', 10), batch('b', 10), batch('c', MEGABYTE - 20))).toEqual([]);
  expect(dropped(batch('a', 10), batch('b', 10), batch('c', MEGABYTE - 19))).toEqual(['a']);
});

test('what is not confirmed, being rechecked or not finished is never dropped, and nor is the newest', () => {
  const open = [
    batch('a', 10, 'not-confirmed'),
    batch('b', 10, 'applied', { unfinished: true }),
    batch('resume', 10, 'applied', { items: [{ outcome: 'applied', sentBy: 1 }] }),
  ];
  expect(dropped(...open, batch('c', 10), batch('d', 2 * MEGABYTE))).toEqual(['c']);
});
