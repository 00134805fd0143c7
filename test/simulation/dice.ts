import { noise } from '../../dev/stand-in/figures/seeded';

export function createDice(seed: number) {
  let rolls = 0;
  const next = () => noise(seed, (rolls += 1));
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    below,
    chance: (odds: number) => next() < odds,
    pick: <T>(items: readonly T[]) => items[below(items.length)],
    some: <T>(items: readonly T[]) => items.filter(() => next() < 0.4),
  };
}
