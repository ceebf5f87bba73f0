import { fold } from '../text';
import { pattern } from './grammar';

const oneOf = (list: string): string =>
  `(?:${fold(list).trim().split(/\s+/).join('|')})`;

/** "Corner" and "crossing", with the words that lead up to them. These patterns are for folded text. */
const cornerWord = String.raw`\b(?:${oneOf('at on the i vid på ant prie ties на na u')} )*${oneOf(`
  kulma[a-z]* kadunkulma[a-z]* risteys risteyks[a-z]+
  hörn hörnet hörnan korsning korsningen
  corner crossing junction intersection
  kampas kampe kampo kampą sankryž[a-z]+ sankirt[a-z]+
  угол углу угла перекрёст[a-z]+ пересечени[a-z]+ ріг розі рогу перехрест[a-z]+
  róg rogu skrzyżowani[a-z]+
`)}(?: ${oneOf('of av mellan')})?\b`;

/** What stands between the two streets. */
const cornerLink = String.raw` ${oneOf('ja och and ir su bei и і та з с z oraz x')} | ?(?:(?<!\d)-|[/&+×\\]) ?`;

/** "Streets", said once of both. */
const bothStreets = String.raw`\b${oneOf('gatvių gatvės улиц вулиць ulic katujen streets')}\b`;

export const cornerWords = pattern('g', cornerWord);
export const cornerLinks = pattern('g', cornerLink);
export const pluralTypes = pattern('g', bothStreets);
