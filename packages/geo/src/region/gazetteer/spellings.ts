import { uniq, without } from 'es-toolkit';
import { commonest, groupBy } from '../collections';
import type { Names } from '../region';

const lithuanianTypes = new Map([
  ['gatvė', 'g'],
  ['prospektas', 'pr'],
  ['alėja', 'al'],
  ['plentas', 'pl'],
  ['aikštė', 'a'],
  ['skersgatvis', 'skg'],
  ['akligatvis', 'aklg'],
  ['kelias', 'kel'],
  ['takas', 'tak'],
  ['skveras', 'skv'],
  ['bulvaras', 'bul'],
  ['krantinė', 'krant'],
]);

/** The same for every way in which sources write one name. */
export const nameKey = (name: string): string =>
  name
    .toLowerCase()
    .split(/[\s.'’\p{Pd}]+/u)
    .map(word => lithuanianTypes.get(word) ?? word)
    .join('');

/** Groups items whose names have one key. Each distinct name is looked at once. */
export function groupByName<T>(
  items: T[],
  nameOf: (item: T) => string,
): Map<string, T[]> {
  const byKey = groupBy(groupBy(items, nameOf), ([name]) => nameKey(name));
  return new Map(
    [...byKey].map(([key, groups]) => [
      key,
      groups.flatMap(([, group]) => group),
    ]),
  );
}

const miscased = /^\p{Ll}|\p{L}\p{Lu}\p{Ll}|^\P{Ll}*$/u;

/** The commonest of the properly cased spellings, if there are any. */
export function bestSpelling(
  spellings: (string | undefined)[],
): string | undefined {
  const proper = spellings.filter(name => name && !miscased.test(name));
  return commonest(proper.length > 0 ? proper : spellings);
}

/** Maps each of the names to the best spelling among them. */
export function unifySpellings(
  names: (string | undefined)[],
): Map<string | undefined, string> {
  const unified = new Map<string | undefined, string>();
  const given = names.filter(name => name !== undefined);
  for (const spellings of groupByName(given, name => name).values()) {
    const best = bestSpelling(spellings)!;
    for (const spelling of new Set(spellings)) unified.set(spelling, best);
  }
  return unified;
}

/** Lists each of a thing's names once. */
export function gatherNames(
  name: string,
  altName: string | undefined,
  others: string[],
): Names {
  const otherNames = without(uniq(others), name, altName ?? name);
  return {
    name,
    altName: altName === name ? undefined : altName,
    otherNames: otherNames.length > 0 ? otherNames : undefined,
  };
}

export const otherNamesOf = (things: Pick<Names, 'otherNames'>[]): string[] =>
  things.flatMap(({ otherNames = [] }) => otherNames);
