import {
  metresBetween,
  type PlacedEntrance,
  type Point,
} from '@cargo-ride/contract';
import { sortBy, uniqBy } from 'es-toolkit';
import { cluster, groupBy } from '../collections';
import { countryAt } from '../countries';
import { type AddressMention, doorRanks, type EntranceLink } from '../findings';
import { isWithin } from './point-index';
import type { Settlement } from './settlements';
import type { Towns } from './towns';

/** One door, with the best that its mentions say of it. */
export interface House extends Pick<
  AddressMention,
  'lat' | 'lng' | 'number' | 'streetAlt' | 'postcode' | 'district'
> {
  settlement: Settlement;
  entrances?: PlacedEntrance[];
}

/** Sources put one address at its gate, its door or its waste bins. */
const sameAddressM = 1000;
/** This close, it is one address even if the sources disagree on its town. */
const sameSpotM = 50;

interface Located {
  mention: AddressMention;
  settlement: Settlement;
}

/** Where Lithuania's register repeats an address, two villages of one name adjoin. */
const isVillageRow = ({ mention, settlement }: Located): boolean =>
  mention.doorRank === doorRanks.register &&
  settlement.town !== settlement.municipality &&
  countryAt(mention) === 'LT';

function isSameHouse(a: Located, b: Located): boolean {
  const mayBeFarApart =
    a.settlement.town === b.settlement.town &&
    !(isVillageRow(a) && isVillageRow(b));
  return isWithin(
    mayBeFarApart ? sameAddressM : sameSpotM,
    a.mention,
    b.mention,
  );
}

/** Each door once, and of the doors that bear one sign only the best vouched for. The nearest come first. */
function distinctEntrances(
  links: EntranceLink[],
  house: Point,
): PlacedEntrance[] {
  const doors = uniqBy(
    sortBy(links, ['by']),
    ({ entrance }) => `${entrance.lat},${entrance.lng}`,
  );
  const bySign = groupBy(doors, ({ entrance: { kind, ref, flats } }) =>
    [kind, ref, flats].join(),
  );
  return sortBy(
    [...bySign.values()].flatMap(twins =>
      twins
        .filter(({ by }) => by === twins[0]!.by)
        .map(({ entrance }) => entrance),
    ),
    [entrance => metresBetween(entrance, house)],
  );
}

function merge(twins: Located[]): House {
  const firstWith = (field: keyof AddressMention): Located =>
    twins.find(({ mention }) => mention[field]) ?? twins[0]!;
  const best = twins[0]!.mention;
  const links = twins.flatMap(({ mention }) => mention.entrances ?? []);
  return {
    lat: best.lat,
    lng: best.lng,
    number: best.number,
    entrances: links.length > 0 ? distinctEntrances(links, best) : undefined,
    settlement: firstWith('town').settlement,
    streetAlt: firstWith('streetAlt').mention.streetAlt,
    postcode: firstWith('postcode').mention.postcode,
    district: firstWith('district').mention.district,
  };
}

function byNumber({ number: a }: House, { number: b }: House): number {
  return (
    Number.parseInt(a) - Number.parseInt(b) || Number(a > b) - Number(a < b)
  );
}

/** The distinct houses among the mentions of one street name, by number and then letter. */
export function distinctHouses(
  mentions: AddressMention[],
  towns: Towns,
): House[] {
  const located = mentions
    .toSorted((a, b) => a.doorRank - b.doorRank)
    .map(mention => ({
      mention,
      settlement: towns.settlementAt(mention, towns.of(mention)),
    }));
  return [...groupBy(located, ({ mention }) => mention.number).values()]
    .flatMap(group => cluster(group, (one, [best]) => isSameHouse(one, best!)))
    .map(merge)
    .sort(byNumber);
}
