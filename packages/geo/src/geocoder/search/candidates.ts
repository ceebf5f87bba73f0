import type { Place } from '@cargo-ride/contract';
import { difference, partition, sumBy } from 'es-toolkit';
import type { Locator } from '../catalogue/locator';
import { costs } from '../costs';
import type { Token } from '../text';
import { describePlace, describeSpot, describeStreet } from './describe';
import { letterCount } from './match-names';
import { isTown } from './mentions';
import { fitName } from './name-fit';
import type { Reading } from './reading';
import { fillerCost, isFiller, shortestName } from './reading';
import { resolveDoor } from './resolve-door';
import type { Lead } from './shortlist';
import { standIn, wordsBeforeDoor } from './stand-in';
import type { Fit } from './whereabouts';
import { fitWhereabouts, postcodeCost } from './whereabouts';

/** A place that the text may mean, and how well the text fits it. */
export interface Candidate {
  id: string;
  place: Place;
  textCost: number;
  /** The typed words that have nothing to do with it. */
  unexplained: Token[];
  lead: Lead;
  reading: Reading;
}

/** A company's name is one slip, however many words it has. */
const unknownWordsCost = (words: Token[]): number =>
  sumBy(words, ({ phrase }, i) =>
    phrase === words[i - 1]?.phrase
      ? costs.furtherUnknownWord
      : costs.unknownWord,
  );

/** Whether a name is easily hit by chance beside these unknown words. */
function isWeakName(
  unknown: Token[],
  { key: { entry, cost }, hit }: Lead,
  { name, text, mentions }: Reading,
): boolean {
  if (!hit.isComplete) return true;
  if (entry.type === 'area') return !isTown(entry);
  if (entry.type === 'place')
    return mentions.some(
      ({ tokens, streets }) =>
        streets.length > 0 && unknown.includes(tokens[0]!),
    );
  // Another word stands where the street's first one should.
  const before = text.tokens[text.tokens.indexOf(name.tokens[0]!) - 1];
  return (
    cost >= costs.wordLeftOut &&
    unknown.some(
      token => token === before && token.phrase === name.tokens[0]!.phrase,
    )
  );
}

/** Unknown words cast doubt on a weak name, and on a number that follows them. */
function coincidenceCost(
  unknown: Token[],
  lead: Lead,
  reading: Reading,
): number {
  if (unknown.length === 0) return 0;
  const beforeNumber = wordsBeforeDoor(reading).at(-1);
  const isNumberTaken = unknown.some(token => token === beforeNumber);
  return (
    (isWeakName(unknown, lead, reading) ? costs.weakName : 0) +
    (isNumberTaken ? costs.numberOfOtherWords : 0)
  );
}

/** Explains words as a place's whereabouts, or else as parts of its name, or else as fillers. */
function fitWords(
  place: Place,
  words: Token[],
  lead: Lead,
  reading: Reading,
): Fit {
  const { municipality } = lead.key.entry;
  const where = fitWhereabouts({ place, municipality }, words, reading);
  const name = fitName(lead, where.unexplained, reading);
  const [fillers, unexplained] = partition(name.unexplained, token =>
    isFiller(token, reading.text),
  );
  return {
    cost: where.cost + name.cost + sumBy(fillers, fillerCost),
    unexplained,
  };
}

/** An area takes the words that nothing explains as an address within it. */
function fitArea(
  area: Place,
  lead: Lead,
  reading: Reading,
  locator: Locator,
): [Place, Fit] {
  const beforeDoor = wordsBeforeDoor(reading);
  const fit = fitWords(
    area,
    difference(reading.rest, beforeDoor),
    lead,
    reading,
  );
  const [street, unexplained] =
    beforeDoor.length > 0
      ? [beforeDoor, fit.unexplained]
      : [fit.unexplained, []];
  const { place, cost } = standIn(area, street, reading, locator);
  return [place, { cost: fit.cost + cost, unexplained }];
}

export function candidatesFor(
  lead: Lead,
  reading: Reading,
  locator: Locator,
): Candidate[] {
  const { entry, name } = lead.key;
  const { door, rest, postcode, asides } = reading;

  const weigh = (
    id: string,
    doorCost: number,
    place: Place,
    { cost, unexplained } = fitWords(place, rest, lead, reading),
  ): Candidate => {
    const textCost =
      cost +
      doorCost +
      (asides.length > 0 ? costs.aside : 0) +
      postcodeCost(postcode, place, locator) +
      unknownWordsCost(unexplained) +
      coincidenceCost(unexplained, lead, reading);
    return { id, place, textCost, unexplained, lead, reading };
  };

  if (entry.type === 'street')
    return door
      ? resolveDoor(entry, door).map(spot =>
          weigh(
            entry.id + spot.id,
            door.cost + spot.cost,
            describeSpot(entry, name, spot),
          ),
        )
      : [weigh(entry.id, 0, describeStreet(entry, name))];

  // A letter or two after an address could become any town.
  if (
    door &&
    !lead.hit.isComplete &&
    letterCount(reading.name.tokens) < shortestName
  )
    return [];

  const place = describePlace(entry, name, locator);
  // An island or a park may stand in for a street: "Lammassaari 3".
  const isNumbered =
    place.kind === 'landmark' && door?.cost === 0 && lead.hit.isComplete;
  return entry.type === 'area' || isNumbered
    ? [weigh(entry.id, 0, ...fitArea(place, lead, reading, locator))]
    : [weigh(entry.id, door ? costs.numberIgnored : 0, place)];
}
