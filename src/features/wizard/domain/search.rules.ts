import { foldForSearch } from '@/features/ads/domain/text.rules';

export interface Findable {
  name: string;
  /** Typed in full, one of these puts it first. */
  aliases?: readonly string[];
}

/** In the order of their names. Searched here because Apple's own search can miss text outside ASCII. */
export function findByName<Named extends Findable>(all: readonly Named[], search: string): Named[] {
  const wanted = foldForSearch(search);
  const byAlias = all.filter(({ aliases }) => aliases?.some((alias) => foldForSearch(alias) === wanted));
  const byName = all
    .map((named) => ({ named, key: foldForSearch(named.name) }))
    .filter(({ key }) => key.includes(wanted))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ named }) => named);
  return [...new Set([...byAlias, ...byName])];
}
