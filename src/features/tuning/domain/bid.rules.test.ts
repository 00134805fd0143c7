import { bidAtPosition, bidPresets, parseNewBid, sliderPosition, sliderRange } from './bid.rules';

const usd = (amount) => ({ amount, currency: 'USD' });

test.each([
  ['1.20', 'USD', ['0.96', '1.08', '1.32', '1.44']],
  ['1.15', 'USD', ['0.92', '1.04', '1.27', '1.38']],
  ['0.01', 'USD', ['0.01', '0.01', '0.01', '0.01']],
  ['145', 'JPY', ['116', '131', '160', '174']],
])('the presets of %s %s round half up to the currency’s unit', (amount, currency, expected) => {
  expect(bidPresets({ amount, currency }).map(({ bid }) => bid.amount)).toEqual(expected);
});

test.each([
  ['1.20', 'USD', ['0.10', '0.15', '3.60']],
  ['1.44', 'EUR', ['0.10', '0.15', '4.30']],
  ['0.02', 'USD', ['0.10', '0.15', '0.15']],
  ['150', 'JPY', ['10', '15', '450']],
  ['40', 'INR', ['2.00', '3.00', '120.00']],
  ['12000', 'IDR', ['1000', '1500', '36000']],
])('the slider for %s %s has this first, second and last stop', (amount, currency, expected) => {
  const { min, max } = sliderRange({ amount, currency });
  expect([min, min + 1, max].map((position) => bidAtPosition(position, currency).amount)).toEqual(expected);
});

test('a slider’s float never reaches the bid', () => {
  expect(bidAtPosition(sliderPosition(usd('0.4000000596046448')), 'USD')).toEqual(usd('0.40'));
});

test('a new bid may reach the daily budget but not pass it, and must differ from the current one', () => {
  const parse = (text) => parseNewBid(text, usd('1.2'), usd('60'));
  expect(parse('60')).toEqual({ value: usd('60.00') });
  expect(parse('60.01').problem).toBe('The bid cannot be more than the daily budget, 60.00 USD.');
  expect(parse('1,20').problem).toMatch('current bid');
});
