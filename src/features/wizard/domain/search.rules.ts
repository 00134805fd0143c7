import { foldForSearch } from '@/features/monitoring/domain/arrange.rules';

/** In the order of their names. Searched here because Apple's own search can miss text outside ASCII. */
export function findByName<Named extends { name: string }>(all: readonly Named[], search: string): Named[] {
  const wanted = foldForSearch(search);
  return all
    .map((named) => ({ named, key: foldForSearch(named.name) }))
    .filter(({ key }) => key.includes(wanted))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ named }) => named);
}
