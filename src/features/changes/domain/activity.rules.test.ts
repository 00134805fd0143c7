import { LARGEST_LOG_BYTES, overflowOf } from './activity.rules';

const batch = (id, bytes, outcome = 'applied', rest = {}) => ({ id, bytes, items: [{ outcome }], ...rest });
const dropped = (...log) => overflowOf(log, ({ bytes }) => bytes).map(({ id }) => id);

test('a log of exactly 1 MB keeps everything, and one byte more drops the oldest batch', () => {
  expect(dropped(batch('a', 10), batch('b', 10), batch('c', LARGEST_LOG_BYTES - 20))).toEqual([]);
  expect(dropped(batch('a', 10), batch('b', 10), batch('c', LARGEST_LOG_BYTES - 19))).toEqual(['a']);
});

test('what is not confirmed or not finished is never dropped, and nor is the newest', () => {
  const open = [batch('a', 10, 'not-confirmed'), batch('b', 10, 'applied', { unfinished: true })];
  expect(dropped(...open, batch('c', 10), batch('d', 2 * LARGEST_LOG_BYTES))).toEqual(['c']);
});
