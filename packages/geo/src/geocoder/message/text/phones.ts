import { toE164, type Country } from '@cargo-ride/contract';
import { allMatches } from '../../text';
import { distinct, findAll, type Located } from '../spans';

type Phone = Located & { number: string };

// A lookahead, as tries overlap: in "Ozo g. 8 8 612 34567" the first is no phone.
const digitRun =
  /(?<![\d+]|\d[-.])(?=(\(?(?:\+ ?\d|0|8|358|370|(?<=\b(?:tel|mob|nr)[a-z]*[.: ]{1,3})6)(?:[-. ()]{0,2}\d){7,16}))/g;
const maxTries = 24;
/** Finnish numbers vary in length, so one could swallow a number that follows it. */
const usualLength = '+358401234567'.length;

/** Finland has valid numbers as short as a price. Only Lithuania dials with an 8, and always nine digits. */
const hasPhoneLength = (typed: string): boolean =>
  /^(?:8\d{8}|[^8]\d{7,})$/.test(typed.replace(/\D/g, ''));

function readPhone(match: RegExpExecArray, home: Country): Phone | [] {
  const { index, 1: run = '', input } = match;
  const readings = findAll(run, /\d+/g).flatMap(({ span }): Phone | [] => {
    const [typed, end] = [run.slice(0, span[1]), index + span[1]];
    const isWhole = !/\d/.test(input.charAt(end)) && hasPhoneLength(typed);
    const number = isWhole && toE164(typed, home);
    return number ? { number, span: [index, end] } : [];
  });
  const usual = readings.findLast(({ number }) => number.length <= usualLength);
  return usual ?? readings[0] ?? [];
}

/** Finds phone numbers even where only a space parts them from a house number. */
export const findPhones = (plain: string, home: Country): Phone[] =>
  distinct(
    allMatches(plain, digitRun)
      .slice(0, maxTries)
      .flatMap(run => readPhone(run, home)),
  );
