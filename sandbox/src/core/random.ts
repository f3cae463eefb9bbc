import { createHash } from 'node:crypto';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Both ends included. */
  int(min: number, max: number): number;
  /** From `min` to `max`, in multiples of `step` above `min`. */
  stepped(min: number, max: number, step: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  digits(count: number): string;
}

/** The same labels always give the same draws: `randomFrom(person.seed, 'pension', month)`. */
export function randomFrom(...labels: (string | number)[]): Random {
  const seed = createHash('sha1').update(labels.join('/')).digest().readInt32BE();
  const generator = xoroshiro128plus(seed);
  const int = (min: number, max: number): number =>
    unsafeUniformIntDistribution(min, max, generator);

  return {
    int,
    stepped: (min, max, step) => min + int(0, Math.floor((max - min) / step)) * step,
    chance: (probability) => int(0, 999_999) < probability * 1_000_000,
    pick(items) {
      const item = items[int(0, Math.max(0, items.length - 1))];
      if (item === undefined) throw new Error('There is nothing to pick from');
      return item;
    },
    digits: (count) => Array.from({ length: count }, () => int(0, 9)).join(''),
  };
}
