import { doorRanks } from '../findings';
import type { RawAddress } from '../source/add-address';
import type { OsmFeature } from './features';
import type { Tags } from './pbf-file';

/** A corner house carries its further addresses under numbered prefixes. */
const addressSlots = ['addr', 'addr2', 'addr3', 'addr4'].map(prefix => ({
  numberKey: `${prefix}:housenumber`,
  streetKey: `${prefix}:street`,
}));

export const addressKeys = [
  ...addressSlots.flatMap(({ numberKey, streetKey }) => [
    numberKey,
    streetKey,
    `${streetKey}:sv`,
  ]),
  ...['addr:place', 'addr:suburb', 'addr:city', 'addr:postcode'],
];

export const hasAddress = (tags: Tags): boolean => 'addr:housenumber' in tags;

const frontDoors = new Set(['yes', 'staircase', 'home']);

function doorRankOf({ type, tags }: OsmFeature): number {
  if (type !== 'node') return doorRanks.building;
  if (tags.entrance === 'main') return doorRanks.mainEntrance;
  if (frontDoors.has(tags.entrance ?? '')) return doorRanks.entrance;
  return tags.name || tags.entrance ? doorRanks.tenant : doorRanks.addressPoint;
}

/** Finnish mappers write a house's letter against its number, and a staircase apart. */
const staircase = /(?<=\d) \p{Lu}(?!\p{L}).*/u;

/** A mapper may write the whole address as the street. */
const withoutNumber = (street?: string, number?: string): string | undefined =>
  street?.replace(/ (\d+\p{L}?)$/u, (ending, last) =>
    last === number ? '' : ending,
  );

export function addressesOf(feature: OsmFeature): RawAddress[] {
  const { tags, centre, country } = feature;
  const isFinnish = country === 'FI';
  return addressSlots
    .filter(({ numberKey }) => tags[numberKey])
    .map(({ numberKey, streetKey }) => ({
      lat: centre.lat,
      lng: centre.lng,
      // Houses are numbered by island, and in Lithuania by village, where there are no streets.
      street:
        withoutNumber(tags[streetKey], tags[numberKey]) ??
        tags['addr:place'] ??
        (isFinnish ? undefined : tags['addr:city']),
      streetAlt: tags[`${streetKey}:sv`],
      town: tags['addr:city'],
      number: isFinnish
        ? tags[numberKey]!.replace(staircase, '')
        : tags[numberKey],
      postcode: tags['addr:postcode'],
      district: tags['addr:suburb'],
      doorRank: doorRankOf(feature),
    }));
}
