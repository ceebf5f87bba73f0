import type { Place } from '@cargo-ride/contract';
import { partition, sumBy } from 'es-toolkit';
import type { Entry, PlaceEntry, StreetEntry } from '../catalogue/entries';
import { centralHouse } from '../catalogue/houses';
import type { Locator } from '../catalogue/locator';
import { costs } from '../costs';
import { atHouseM } from '../reverse';
import type { Token } from '../text';
import { isTown } from './mentions';
import { fitName } from './name-fit';
import type { Reading } from './reading';
import { fillerCost, isFiller } from './reading';
import { resolveDoor } from './resolve-door';
import type { Lead } from './shortlist';
import { standIn, wordsBeforeDoor } from './stand-in';
import type { Fit } from './whereabouts';
import { fitWhereabouts } from './whereabouts';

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
  words.reduce(
    (sum, { phrase }, i) =>
      sum +
      (phrase === words[i - 1]?.phrase
        ? costs.furtherUnknownWord
        : costs.unknownWord),
    0,
  );

/** Unknown words cast doubt on a name that is easily hit by chance, and on a number that follows them. */
function coincidenceCost(
  unknown: Token[],
  { key: { entry }, hit }: Lead,
  reading: Reading,
): number {
  if (unknown.length === 0) return 0;
  const isWeak = !hit.isComplete || (entry.type === 'area' && !isTown(entry));
  const beforeNumber = wordsBeforeDoor(reading).at(-1);
  return (
    (isWeak ? costs.weakName : 0) +
    (beforeNumber && unknown.includes(beforeNumber)
      ? costs.numberOfOtherWords
      : 0)
  );
}

function fitWords(
  place: Place,
  words: Token[],
  lead: Lead,
  reading: Reading,
): Fit {
  const where = fitWhereabouts(
    { place, municipality: lead.key.entry.municipality },
    words,
    reading,
  );
  const name = fitName(lead, where.unexplained, reading);
  const [fillers, unexplained] = partition(name.unexplained, token =>
    isFiller(token, reading.text),
  );
  return {
    cost: where.cost + name.cost + sumBy(fillers, fillerCost),
    unexplained,
  };
}

/** A candidate before the words outside its name and number are weighed. */
interface Option {
  id: string;
  place: Place;
  cost: number;
}

function streetOptions(
  entry: StreetEntry,
  name: string,
  { door }: Reading,
): Option[] {
  const { id, lat, lng, town, country, name: street } = entry;
  if (!door) {
    const { postcode, district } =
      centralHouse(entry.houses, entry.street) ?? {};
    return [
      {
        id,
        cost: 0,
        place: {
          label: name,
          precision: 'street',
          lat,
          lng,
          street,
          town,
          postcode,
          district,
          country,
        },
      },
    ];
  }
  return resolveDoor(entry, door).map(spot => ({
    id: id + spot.id,
    cost: door.cost + spot.cost,
    place: {
      label: `${name} ${spot.house.number}`,
      precision: spot.precision,
      lat: spot.house.lat,
      lng: spot.house.lng,
      street,
      town,
      postcode: spot.house.postcode,
      district: spot.house.district,
      country,
      houseNumber: spot.house.number,
      unit: spot.unit || undefined,
      between: spot.between,
      nearestNumber: spot.nearestNumber,
    },
  }));
}

/** A shop without an address of its own takes that of the house it stands at. */
function describePlace(
  entry: PlaceEntry,
  label: string,
  locator: Locator,
): Place {
  const { lat, lng, town, country, type: precision, place } = entry;
  const house =
    precision === 'place' ? locator.houseNear(entry, atHouseM) : undefined;
  return {
    label,
    precision,
    lat,
    lng,
    street: place.street ?? house?.street.name,
    town: town ?? (house?.street.town || undefined),
    postcode: place.kind === 'postcode' ? place.name : house?.postcode,
    district: house?.district,
    country,
    houseNumber: place.street ? place.houseNumber : house?.number,
    kind: place.kind || undefined,
  };
}

function weigh(
  { id, place, cost }: Option,
  fit: Fit,
  lead: Lead,
  reading: Reading,
): Candidate {
  const textCost =
    cost +
    fit.cost +
    unknownWordsCost(fit.unexplained) +
    coincidenceCost(fit.unexplained, lead, reading);
  return { id, place, textCost, unexplained: fit.unexplained, lead, reading };
}

/** An area takes the words that nothing explains as an address within it. */
function areaCandidate(
  { id }: Entry,
  area: Place,
  lead: Lead,
  reading: Reading,
): Candidate {
  const beforeDoor = wordsBeforeDoor(reading);
  const fit = fitWords(
    area,
    reading.rest.filter(token => !beforeDoor.includes(token)),
    lead,
    reading,
  );
  const [street, unexplained] =
    beforeDoor.length > 0
      ? [beforeDoor, fit.unexplained]
      : [fit.unexplained, []];
  return weigh(
    { id, ...standIn(area, street, reading) },
    { cost: fit.cost, unexplained },
    lead,
    reading,
  );
}

export function candidatesFor(
  lead: Lead,
  reading: Reading,
  locator: Locator,
): Candidate[] {
  const { entry, name } = lead.key;
  const weighed = (option: Option): Candidate =>
    weigh(
      option,
      fitWords(option.place, reading.rest, lead, reading),
      lead,
      reading,
    );
  if (entry.type === 'street')
    return streetOptions(entry, name, reading).map(weighed);

  const place = describePlace(entry, name, locator);
  // An island or a park may stand in for a street: "Lammassaari 3".
  const isNumbered = reading.door?.cost === 0 && lead.hit.isComplete;
  return entry.type === 'area' || isNumbered
    ? [areaCandidate(entry, place, lead, reading)]
    : [
        weighed({
          id: entry.id,
          place,
          cost: reading.door ? costs.numberIgnored : 0,
        }),
      ];
}
