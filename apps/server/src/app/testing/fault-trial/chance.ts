import { randomLcg } from 'd3-random';

export function seededChance(seed: number) {
  const random = randomLcg(seed);
  const oneOf = <Item>(items: Item[]) =>
    items[Math.floor(random() * items.length)];
  return {
    oneOf,
    upTo: (limit: number) => random() * limit,
    /** A key, as often as its whole-number weight says. */
    pick: <Key extends string>(weights: Record<Key, number>) =>
      oneOf(
        Object.entries<number>(weights).flatMap(([key, weight]) =>
          Array(weight).fill(key),
        ),
      ) as Key,
  };
}
export type Chance = ReturnType<typeof seededChance>;
