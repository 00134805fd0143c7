import fc from 'fast-check';

import { parseMoney } from './moneyInput.rules';

test.each([
  ['1,50', '1.50'],
  ['1.50', '1.50'],
  [' 1.5 ', '1.50'],
  ['2,55', '2.55'],
  ['80.60', '80.60'],
  ['.5', '0.50'],
  ['007', '7.00'],
  ['3.\r\n', '3.00'],
  ['١٫٥', '1.50'],
  ['１２．５', '12.50'],
  ['999999999999', '999999999999.00'],
])('%j is %s', (typed, amount) => {
  expect(parseMoney(typed, 'EUR')).toEqual({ value: { amount, currency: 'EUR' } });
});

test.each([
  ['1,500', 'EUR', /thousands or decimals/],
  ['1.500', 'JPY', /thousands or decimals/],
  ['1,500.00', 'EUR', /thousands separators/],
  ['1 500', 'EUR', /spaces/],
  ['0,00', 'EUR', /more than zero/],
  ['-1', 'EUR', /negative/],
  ['1e3', 'EUR', /digits only/],
  ['.', 'EUR', /digits only/],
  ['0.125', 'EUR', /at most 2 decimals/],
  ['10.5', 'JPY', /JPY has no decimals/],
  ['1000000000000', 'EUR', /at most 12 digits/],
  ['  ', 'EUR', /Enter an amount/],
])('%j in %s is refused with its reason', (typed, currency, reason) => {
  expect(parseMoney(typed, currency)).toEqual({ problem: expect.stringMatching(reason) });
});

describe.each([
  ['en-US', '.'],
  ['de-DE', ','],
])('on a phone set to %s', (locale, mark) => {
  let rules;
  beforeAll(() => {
    const { NumberFormat } = Intl;
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation((_locale, options) => new NumberFormat(locale, options));
    jest.isolateModules(() => (rules = require('./moneyInput.rules')));
  });
  afterAll(() => jest.restoreAllMocks());

  test('whatever is typed gives exactly that amount, or a reason', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0123456789012345..,, -e€'), maxLength: 7 });
    fc.assert(
      fc.property(fc.oneof(keys, fc.string()), (typed) => {
        const { value, problem } = rules.parseMoney(typed, 'EUR');
        const plain = /^\s*\d*[.,]?\d{0,2}\s*$/.test(typed) ? Number(typed.replace(',', '.')) : NaN;
        if (plain > 0) expect(value.amount).toBe(plain.toFixed(2));
        else expect(problem).toMatch(/\w.*\.$/);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('a field starts with text that reads back as the same amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1 }), (cents) => {
        const money = { amount: (cents / 100).toFixed(2), currency: 'EUR' };
        const text = rules.moneyInputText(money);
        expect(text).toContain(mark);
        expect(rules.parseMoney(text, 'EUR').value).toEqual(money);
      }),
      { seed: 1 },
    );
  });
});
