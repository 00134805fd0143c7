import { phoneZone } from '@/core/format/zones';

import { datesCaption, failedCaption } from './captions.rules';

const week = { period: '7D', day: '2027-01-06', holdings: { today: '2027-01-06' } };

test.each([
  [phoneZone(), 'Dec 31 – Jan 6'],
  ['America/Argentina/La_Rioja', 'Dec 31 – Jan 6 · La Rioja time'],
  ['Mars/Olympus_Mons', 'Dec 31 – Jan 6 · Dates are in UTC'],
])('the dates of an account in %s read %p', (zone, caption) => {
  expect(datesCaption(week, zone)).toBe(caption);
});

test('a long list of failed campaigns ends in a count', () => {
  expect(failedCaption([...'ABCDE'])).toBe('Could not load A, B, C, D, E');
  expect(failedCaption([...'ABCDEF'])).toBe('Could not load A, B, C, D, E and 1 more');
});
