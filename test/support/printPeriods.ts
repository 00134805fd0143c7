// Reads [instant, account zone] pairs, and prints the days of each period as this process's zone works them out.
import { readFileSync } from 'node:fs';

import { dayInZone, phoneZone } from '@/core/format/zones';
import { daysOf, periodRange } from '@/features/ads/domain/period.rules';
import { PERIODS } from '@/features/ads/domain/period.types';

const dates = JSON.parse(readFileSync(0, 'utf8')).map(([instant, zone]) =>
  PERIODS.map((period) => daysOf(periodRange(period, dayInZone(instant, zone)))),
);
process.stdout.write(JSON.stringify({ phoneZone: phoneZone(), dates }));
