import { runOnHermes } from '../../dev/hermes/runOnHermes';

const usd = (amount) => ({ amount, currency: 'USD' });
const jpy = (amount) => ({ amount, currency: 'JPY' });
const refused = (words) => ({ problem: expect.stringContaining(words) });

const cases = [
  ['sums exactly', 'sumMoney', [[usd('0.1'), usd('0.2')]], usd('0.3')],
  ['sums past 2^53', 'sumMoney', [[usd('9007199254740992'), usd('1.0001')]], usd('9007199254740993.0001')],
  ['has no sum across currencies', 'sumMoney', [[usd('1'), jpy('1')]], null],
  ['compares as decimals', 'compareMoney', [usd('10'), usd('9.99')], 1],
  ['has no order across currencies', 'compareMoney', [usd('1'), jpy('1')], null],
  ['ignores dropped zeros', 'sameMoney', [usd('4'), usd('4.00')], true],
  ['adds 20% to a bid', 'multiplyMoney', [usd('1.20'), '1.2'], usd('1.44')],
  ['rounds half up', 'roundMoney', [usd('1.005')], usd('1.01')],
  ['rounds yen to whole units', 'roundMoney', [jpy('122.5')], jpy('123')],
  ['averages', 'averageMoney', [usd('10'), 3], usd('3.3333')],
  ['has no average of nothing', 'averageMoney', [usd('10'), 0], null],
  ['shows spend that would round to zero', 'shownAmount', [usd('0.0040'), 'metric'], '0.004'],
  ['never rounds a bid', 'shownAmount', [usd('1.205'), 'setting'], '1.205'],
  ['reads a decimal comma', 'parseMoney', [' 1,5 ', 'USD'], { value: usd('1.50') }],
  ['reads Arabic digits', 'parseMoney', ['١٢٫٥', 'USD'], { value: usd('12.50') }],
  ['refuses an ambiguous amount', 'parseMoney', ['1,500', 'USD'], refused('thousands')],
  ['refuses decimals of yen', 'parseMoney', ['1.5', 'JPY'], refused('no decimals')],
].map(([title, rule, args, expected], index) => ({ title, call: { rule, args }, expected, index }));

let results;

beforeAll(() => {
  const calls = cases.map(({ call }) => call);
  results = runOnHermes(require.resolve('./programs/money'), calls);
});

test.each(cases)('on Hermes, money $title', ({ expected, index }) => {
  expect(results[index]).toEqual(expected);
});
