import type { Place } from '@cargo-ride/contract';
import { difference, partition, sumBy } from 'es-toolkit';
import { labelOf } from '../catalogue/keys';
import type { Locator } from '../catalogue/locator';
import { costs } from '../costs';
import type { Token } from '../text';
import { describePlace, describeSpot, describeStreet } from './describe';
import { fillerCost, isFiller } from './fillers';
import { letterCount, shortestName } from './match-names';
import { isMentioned } from './mentions';
import { fitOwnWords } from './own-words';
import { isPlacedByPostcode, postcodeCost } from './postcodes';
import type { Reading } from './reading';
import { resolveDoor } from './resolve-door';
import type { Lead } from './shortlist';
import { mayHold } from './site';
import { spellingCost } from './spelling';
import { standIn } from './stand-in';
import { unknownWordsCost } from './unknown-words';
import type { Whereabouts } from './whereabouts';
import { fitWhereabouts } from './whereabouts';

/** A place that the text may mean, and how well the text fits it. */
export interface Candidate extends Omit<Whereabouts, 'cost'> {
  id: string;
  place: Place;
  textCost: number;
  /** The map lacks the typed number, and this one is its neighbour with a letter. */
  isOtherBuilding: boolean;
  lead: Lead;
  reading: Reading;
}

/** Explains words as a place's whereabouts, or else as parts of its name, or else as fillers. */
function fitWords(
  place: Place,
  words: Token[],
  lead: Lead,
  reading: Reading,
): Whereabouts {
  const { municipality } = lead.key.entry;
  const where = fitWhereabouts({ place, municipality }, words, reading);
  const name = fitOwnWords(lead, where.unexplained, reading);
  const [fillers, unexplained] = partition(name.unexplained, token =>
    isFiller(token, reading.text),
  );
  return {
    cost:
      spellingCost(lead, reading) +
      where.cost +
      name.cost +
      sumBy(fillers, fillerCost),
    unexplained,
    contradicted: where.contradicted,
    placedBy: where.placedBy,
  };
}

/** An area takes the words that nothing explains as an address within it. */
function fitArea(
  area: Place,
  lead: Lead,
  reading: Reading,
  locator: Locator,
): [Place, Whereabouts] {
  const { beforeDoor } = reading;
  const fit = fitWords(
    area,
    difference(reading.rest, beforeDoor),
    lead,
    reading,
  );
  const street =
    beforeDoor.length > 0
      ? beforeDoor
      : fit.unexplained.filter(
          ({ phrase }) => phrase === fit.unexplained[0]!.phrase,
        );
  const unexplained = difference(fit.unexplained, street);
  const { place, cost } = standIn(area, street, reading, locator);
  return [place, { ...fit, cost: fit.cost + cost, unexplained }];
}

/** An island or a park may stand in for a street, as any area may: "Susisaari B 21". */
function canStandIn(
  { key: { entry }, hit }: Lead,
  { name, door, beforeDoor }: Reading,
): boolean {
  if (entry.type !== 'place')
    return hit.isComplete || letterCount(name.tokens) >= shortestName;
  const isNumbered = door?.cost === 0 || letterCount(beforeDoor) === 1;
  return entry.place.kind === 'landmark' && isNumbered && hit.isComplete;
}

/** No candidate of a lead costs less. This is much quicker to know than the candidates. */
export function leastTextCost(lead: Lead, reading: Reading): number {
  const { key, hit } = lead;
  const { text, door, rest, beforeDoor, mentions } = reading;
  const nameCost = hit.cost + (rest.length === 0 ? key.cost : 0);
  const isStreet = key.entry.type === 'street';
  if (!isStreet && canStandIn(lead, reading))
    return (
      nameCost + (letterCount(beforeDoor) > 1 ? costs.knownStreetInArea : 0)
    );

  const fitCost = nameCost + (door && !isStreet ? costs.numberIgnored : 0);
  if (rest.length === 0) return fitCost;
  const helpful = isStreet
    ? mentions.filter(({ areas }) => areas.length > 0)
    : mentions;
  const nearBy = isStreet
    ? helpful.filter(({ areas }) =>
        areas.some(area => mayHold(area, key.entry)),
      )
    : helpful;
  const strays = rest.filter(
    token => !isMentioned(token, nearBy) && !isFiller(token, text),
  );
  if (strays.length === 0) return fitCost;
  const [elsewhere, unknown] = partition(
    fitOwnWords(lead, strays, reading).unexplained,
    token => isMentioned(token, helpful),
  );
  return (
    fitCost +
    Math.max(
      unknownWordsCost(unknown, lead, reading),
      elsewhere.length > 0 ? costs.unknownWord : 0,
    )
  );
}

export function candidatesFor(
  lead: Lead,
  reading: Reading,
  locator: Locator,
): Candidate[] {
  const { entry } = lead.key;
  const name = labelOf(lead.key);
  const { door, rest, asides } = reading;

  const weigh = (
    id: string,
    doorCost: number,
    place: Place,
    { cost, unexplained, contradicted, placedBy } = fitWords(
      place,
      rest,
      lead,
      reading,
    ),
  ): Candidate => {
    const textCost =
      cost +
      doorCost +
      (asides.length > 0 ? costs.aside : 0) +
      postcodeCost(place, reading, locator) +
      unknownWordsCost(unexplained, lead, reading);
    return {
      id,
      place,
      textCost,
      unexplained,
      contradicted,
      placedBy: isPlacedByPostcode(place, reading) ? 'town' : placedBy,
      isOtherBuilding: false,
      lead,
      reading,
    };
  };

  if (entry.type === 'street')
    return door
      ? resolveDoor(entry, door).map(spot => ({
          ...weigh(
            entry.id + spot.id,
            door.cost + spot.cost,
            describeSpot(entry, name, spot),
          ),
          isOtherBuilding:
            spot.isLettered === true &&
            reading.name.index.grammar.isLetterOwnBuilding,
        }))
      : [weigh(entry.id, 0, describeStreet(entry, name))];

  const place = describePlace(entry, name, locator);
  return canStandIn(lead, reading)
    ? [weigh(entry.id, 0, ...fitArea(place, lead, reading, locator))]
    : [weigh(entry.id, door ? costs.numberIgnored : 0, place)];
}
