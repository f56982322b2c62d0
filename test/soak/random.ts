import { randomInt } from 'node:crypto';

export function pickItem<Item>(items: readonly Item[]): Item {
  return items[randomInt(items.length)];
}

/** Picks a key of `weights`, with a probability proportional to its integer value. */
export function pickWeighted<Key extends string>(weights: Record<Key, number>): Key {
  return pickItem(
    Object.entries<number>(weights).flatMap(([key, weight]) => Array(weight).fill(key)),
  );
}
