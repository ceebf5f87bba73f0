import { maxBy } from 'es-toolkit';

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<T, K>(
  items: Iterable<T>,
  keyOf: (item: T) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Puts each item in the first cluster that it belongs to, or else starts one. */
export function cluster<T>(
  items: T[],
  belongs: (item: T, members: T[]) => boolean,
): T[][] {
  const clusters: T[][] = [];
  for (const item of items) {
    const home = clusters.find(members => belongs(item, members));
    if (home) home.push(item);
    else clusters.push([item]);
  }
  return clusters;
}

/** The most frequent text; of equals, the earliest. */
export function commonest<T extends string>(
  texts: (T | undefined)[],
): T | undefined {
  const groups = [...groupBy(texts.filter(Boolean), text => text).values()];
  return maxBy(groups, ({ length }) => length)?.[0];
}
