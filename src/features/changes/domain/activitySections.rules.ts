import { formatDay, phoneDay } from '@/core/format/dates';
import { shiftDay } from '@/features/ads/domain/period.rules';

import type { Batch } from './activity.types';
import { standingOfBatch } from './batchText.rules';

function dayHeading(day: string, today: string): string {
  if (day === today) return 'Today';
  if (day === shiftDay(today, -1)) return 'Yesterday';
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'withWeekday' : 'withYear');
}

/** Batches under their headings, as one list. What is not confirmed stays on top, however old. */
export function activitySections(newestFirst: readonly Batch[], now: number): (string | Batch)[] {
  const waiting: Batch[] = [];
  const sections = new Map([['Waiting for Apple', waiting]]);
  for (const batch of newestFirst) {
    const heading = dayHeading(phoneDay(batch.at), phoneDay(now));
    const day = sections.get(heading) ?? [];
    sections.set(heading, day);
    (standingOfBatch(batch) === 'not-confirmed' ? waiting : day).push(batch);
  }
  return [...sections].flatMap(([heading, batches]) => (batches.length > 0 ? [heading, ...batches] : []));
}
