import { endingTable } from './grammar';

/** From Cyrillic, and from English and Polish keyboards: "Zhirmunu", "Szeszkines". */
const rules: [from: RegExp, to: string][] = [
  [/([csz])h|([cs])z/g, '$1$2'],
  [/kh/g, 'ch'],
  [/ts/g, 'c'],
  [/w/g, 'v'],
  [/(?<=^|[aeiou])y(?=[aeou])/g, 'j'],
  [/y(?=[aeou])|(?<=[aeou])y/g, 'i'],
];
const foreignLetters = /[cszk]h|[cs]z|ts|w|y[aeou]|[aeou]y/;

/** Slavic cases and adjectives: "проспект Гедиминаса", "в Вильнюсе", "Mickiewicza", "Kalwaryjska". */
const slavicCases = endingTable(`
  asa:o|as isa:io usa:aus|us ase:as use:us ede:eda edy:eda evica|ievica:eviciaus avica:aviciaus
  iiskaja|iiskoi|yjska:iju skaja|skoi|ska:u|o|io|os
`);
/** Ё is written as е. */
const lostEndings = endingTable('e:io');

const withOneReplaced = (word: string, from: string, to: string): string[] =>
  [...word].flatMap((letter, at) =>
    letter === from ? word.slice(0, at) + to + word.slice(at + 1) : [],
  );

/** The Lithuanian words that a foreign spelling may stand for. Cyrillic has no y or ie of its own. */
export function lithuanianSpellings(
  word: string,
  isCyrillic = false,
): string[] {
  const plain = foreignLetters.test(word)
    ? rules.reduce((text, [from, to]) => text.replace(from, to), word)
    : word;
  const isForeign = isCyrillic || plain !== word;
  const inflected = slavicCases(plain);
  if (!isForeign) return [plain, ...inflected];
  // Such an ending is far likelier to be a case than the name's own.
  const spellings = [...inflected, plain, ...lostEndings(plain)];
  return [
    ...spellings,
    ...spellings.flatMap(spelling => [
      ...withOneReplaced(spelling, 'i', 'y'),
      ...withOneReplaced(spelling, 'e', 'ie'),
    ]),
  ];
}
