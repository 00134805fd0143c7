import { endTimeForTotal, paceOf, totalUntil } from './budget.rules';

const eur = (amount) => ({ amount, currency: 'EUR' });
const now = Date.parse('2027-03-10T15:00Z');
const DAY = 86_400_000;
const endOf = (total, pace) => new Date(endTimeForTotal(eur(total), pace).value).toISOString();

test('500 at 20 a day ends an old campaign on the 25th day counting today, across a clock change', () => {
  const pace = paceOf(eur('20'), now - 200 * DAY, now, 'Europe/Berlin');

  expect(endOf('500', pace)).toBe('2027-04-03T21:59:59.000Z');
  expect(endOf('519.99', pace)).toBe('2027-04-03T21:59:59.000Z');
  expect(totalUntil(Date.parse(endOf('519.99', pace)), pace)).toEqual(eur('500'));
});

test('a total counts from a start that is still to come', () => {
  expect(endOf('40', paceOf(eur('20'), now + 5 * DAY, now, 'Asia/Kolkata'))).toBe('2027-03-16T18:29:59.000Z');
});

test('a total under one day is refused', () => {
  expect(endTimeForTotal(eur('19.99'), paceOf(eur('20'), null, now, 'UTC')).problem).toMatch(
    /at least one day/,
  );
});
