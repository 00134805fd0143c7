import { keywordRows } from '../../../../test/support/wizardSteps';
import { readKeywordList } from './keywordList.rules';
import { withBlankRow, withPastedList } from './keywordRows.rules';

const textsOf = (list) => readKeywordList(list).value.map(({ text }) => text);
const paste = (rows, text) => withPastedList(rows, { text, matchType: 'BROAD' });

test.each([
  'run tracker\n10,000 steps\n観葉植物',
  '\uFEFFrun  tracker \r\n\r\n10,000\u00A0steps\r\n観葉\u200B植物\r\n',
  'run tracker,10,000 steps, 観葉植物,',
  'run tracker;10,000 steps、観葉植物',
  'run tracker\t10,000 steps\t観葉植物',
  'Keyword\t\nrun tracker\t\n"10,000 steps"\t\n観葉植物\t',
  "“run tracker”, '10,000 steps', 観葉植物",
  '["run tracker", "10,000 steps", "観葉植物"]',
  '[\n  "run tracker",\n  "10,000 steps",\n  "観葉植物"\n]',
  '- run tracker\n- 10,000 steps\n- 観葉植物',
  '\t•\trun tracker\n\t•\t10,000 steps\n\t•\t観葉植物',
  '## Ideas\n```text\nrun tracker\n10,000 steps\n観葉植物\n```',
  '1. run tracker\n2. 10,000 steps\n3. 観葉植物',
])('%j is the same three keywords', (list) => {
  expect(textsOf(list)).toEqual(['run tracker', '10,000 steps', '観葉植物']);
});

test.each(['1. fc köln', 'keywords', "kids' games", 'c++', 'می\u200Cخواهم'])(
  '%s is left as it is',
  (text) => {
    expect(textsOf(text)).toEqual([text]);
  },
);

test.each(['walk\nrun\t4400', 'walk\nrun,EXACT', 'walk\nrun;1,20', 'Ideas\nKeyword,Remarks\nrun,good'])(
  'the table %j is refused by its line',
  (list) => {
    expect(readKeywordList(list).problem).toMatch(/^Line 2 looks like a row of a table/);
  },
);

test('a list replaces empty rows, and leaves out and names its duplicates', () => {
  const rows = [...keywordRows(1), { id: 2, text: ' ', matchType: 'EXACT', bid: '' }];
  const { value } = paste(rows, 'word 1, [Word 1], [walk], run, RUN');
  expect(value.rows.map(({ text, matchType }) => `${text} ${matchType}`)).toEqual([
    'word 1 EXACT',
    'word 1 BROAD',
    'walk EXACT',
    'run BROAD',
  ]);
  expect(new Set(value.rows.map(({ id }) => id)).size).toBe(4);
  expect(value.duplicates).toEqual(['Word 1', 'RUN']);
});

test('a 50th row is taken, and a 51st is refused, not cut', () => {
  expect(withBlankRow(keywordRows(49)).value).toHaveLength(50);
  expect(withBlankRow(keywordRows(50)).problem).toMatch(/at most 50/);
  expect(paste(keywordRows(48), 'a, b').value.rows).toHaveLength(50);
  expect(paste(keywordRows(48), 'a, b, c').problem).toMatch(/at most 50 keywords. This list would make 51/);
});

test('a list can have 20,000 characters', () => {
  expect(textsOf('walk'.padEnd(20_000))).toEqual(['walk']);
  expect(readKeywordList('walk'.padEnd(20_001)).problem).toMatch(/at most 20.000 characters/);
});

test('a title above a column is not taken for a keyword', () => {
  expect(readKeywordList('Spring ideas\n\nKeyword\nwalk').problem).toMatch(/^‘Keyword’ looks like a heading/);
});

test.each([
  ['sudoku,2048,15 puzzle', ['sudoku', '2048', '15 puzzle']],
  ['top 10,30 day challenge', ['top 10', '30 day challenge']],
  ['16,18,20', ['16', '18', '20']],
  ['2048,100 doors,mp3,320 kbps', ['2048', '100 doors', 'mp3', '320 kbps']],
  ['win 1,000,000,save 1,00,000', ['win 1,000,000', 'save 1,00,000']],
])('%s keeps only the commas that group thousands', (list, texts) => {
  expect(textsOf(list)).toEqual(texts);
});
