export type Random = () => number;

/** Returns a generator of numbers in [0, 1): Mulberry32, seeded with the FNV-1a hash of `seed`. */
export function createRandom(seed: string): Random {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns an integer from `min` to `max` inclusive. */
export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** Returns the item at `index`, which wraps around in both directions. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  return items.at(index % items.length) as Item;
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return getCyclicItem(items, pickInteger(random, 0, items.length - 1));
}
