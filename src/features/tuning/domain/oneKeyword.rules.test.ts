import { parseOneKeyword } from './oneKeyword.rules';

test.each([
  ['cheap\r\ncrack', /one at a time/],
  ['cheap, crack', /one at a time/],
  ['[free]', /brackets/],
  ['\u200B', /Enter a keyword/],
])('%j is refused with its reason', (typed, reason) => {
  expect(parseOneKeyword(typed).problem).toMatch(reason);
});

test.each([
  [' free\u200E\r\n', 'free'],
  ['10,000 steps', '10,000 steps'],
])('%j is %j', (typed, value) => {
  expect(parseOneKeyword(typed)).toEqual({ value });
});
