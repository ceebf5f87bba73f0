import { endingTable } from './grammar';

// The place cases, also half typed, then the genitive and the partitive.
const caseEnding = /(?<=[aeiouy])(?:ll[ae]?|lta?|l|ssa?|sta?|s|n|t?a)$/;
// "kadulle" aside, "into" doubles the stem's vowel: Ouluun, tiehen, Espooseen.
const illativeEnding = /(?<=([aeiouy]))(?:h?\1n|seen|siin)$/;

/** Undoes consonant gradation and the other changes that a stem goes through. */
const nominativesOfStem = endingTable(`
  du:tu do:to da:ta dy:ty di:ti de:ti|si te:ti|si
  lu:lku ru:rku ro:rko la:lka ra:rka
  ae:aki oe:oki e:i
  ngi:nki nga:nka ngo:nko nni:nti nna:nta nno:nto
  lla:lta llo:lto rra:rta rro:rto mmi:mpi mme:mpi mmu:mpu
  ti:tti ta:tta to:tto tu:ttu ty:tty
  ki:kki ka:kka ko:kko ku:kku pi:ppi pa:ppa po:ppo vu:pu va:pa
  ee:e ntee:nne rtee:rre ttee:te kkee:ke aa:as nkaa:ngas rtaa:rras taa:das
  nkeree:nger ipalee:ival ntaree:nnar
  ude:us ute:us se:nen si:nen kse:s
  lmanne:lmas ljanne:ljas denne:des
`);

// In Uusikaupunki and Vanhakaupunki both halves take the ending.
const inflectedAdjective =
  /^(uude|uute|vanha|iso|pitka)(?:ss?t?a|ll[ae]|lta|[aeo]?n)(?=.{3})/;

const withPlainAdjective = (word: string): string =>
  word.replace(inflectedAdjective, (_, stem: string) =>
    stem.startsWith('uu') ? 'uusi' : stem,
  );

/** A foreign name takes an i before its ending: "Lidlistä". */
const withoutLoanVowel = (stem: string): string[] =>
  /^.{3,}[^aeiouy]i$/.test(stem) ? [stem.slice(0, -1)] : [];

/** The names that a word could be a case of. Most are not words: the data decides. */
export function finnishNominatives(word: string): string[] {
  const stems = [caseEnding, illativeEnding]
    .map(ending => word.replace(ending, ''))
    .filter(stem => stem !== word && stem.length > 1);
  return [...new Set([...stems, ...stems.map(withPlainAdjective)])].flatMap(
    stem => [stem, ...nominativesOfStem(stem), ...withoutLoanVowel(stem)],
  );
}
