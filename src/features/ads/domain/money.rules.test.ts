import fc from 'fast-check';

import { metricFigure, sumMetrics, withAverages } from './metrics.rules';
import { compareMoney, sameMoney, sumMoney } from './money.rules';
import { moneyText } from './moneyDisplay.rules';

const money = (amount, currency = 'EUR') => ({ amount, currency });
const fromTenThousandths = (units: bigint) =>
  money(`${units / 10_000n}.${`${units % 10_000n}`.padStart(4, '0')}`);

test('the sum of any amounts is exact', () => {
  const amounts = fc.array(fc.bigInt({ min: 0n, max: 10n ** 18n }), { minLength: 1, maxLength: 200 });
  fc.assert(
    fc.property(amounts, (units) => {
      const expected = fromTenThousandths(units.reduce((sum, each) => sum + each));
      expect(sameMoney(sumMoney(units.map(fromTenThousandths)), expected)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('two currencies have no sum and no order', () => {
  expect(sumMoney([money('1'), money('1', 'USD')])).toBeNull();
  expect(compareMoney(money('1'), money('2', 'USD'))).toBeNull();
  expect(sameMoney(money('1'), money('1', 'USD'))).toBe(false);
});

test.each([
  ['1234.5', 'EUR', 'metric', '1,234.50 EUR'],
  ['1.005', 'EUR', 'metric', '1.01 EUR'],
  ['0.125', 'EUR', 'metric', '0.13 EUR'],
  ['0', 'EUR', 'metric', '0.00 EUR'],
  ['0.0049', 'EUR', 'metric', '0.0049 EUR'],
  ['123.5', 'JPY', 'metric', '124 JPY'],
  ['0.4', 'JPY', 'metric', '0.4 JPY'],
  ['98765432.1', 'IDR', 'metric', '98,765,432 IDR'],
  ['4', 'RMB', 'setting', '4.00 RMB'],
  ['1.255', 'USD', 'setting', '1.255 USD'],
  ['123.45', 'JPY', 'setting', '123.45 JPY'],
])('%s %s as a %s reads %s', (amount, currency, use, text) => {
  expect(moneyText(money(amount, currency), use)).toBe(text);
});

describe('metrics', () => {
  const totals = { spend: money('1.5'), impressions: 40, taps: 3, installs: 0, tapInstalls: 0 };
  const shown = (metrics, name) => metricFigure(metrics, name).value;

  test('an average is Apple’s own, else spend over the count, and a dash when the count is zero', () => {
    expect(shown(withAverages({ ...totals, avgCpt: money('0.51') }), 'avgCpt')).toBe('0.51');
    expect(shown(withAverages(totals), 'avgCpt')).toBe('0.50');
    expect(shown(withAverages({ ...totals, avgCpa: money('0') }), 'avgCpa')).toBe('—');
  });

  test('sums are taken before rounding', () => {
    const part = withAverages({ ...totals, spend: money('0.0149') });
    expect(shown(sumMetrics([part, part, part]), 'spend')).toBe('0.04');
  });
});
