import type { Point } from '@cargo-ride/contract';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import type { MultiPolygon } from 'geojson';
import {
  type AddressMention,
  doorRanks,
  type EntranceLink,
  entranceLinks,
} from '../findings';
import { nameKey } from '../gazetteer/spellings';
import { entranceOf, isEntrance } from './entrance-tags';
import type { OsmFeature } from './features';
import type { Tags } from './pbf-file';
import { areaOf } from './shapes';

interface DoorNode {
  point: Point;
  tags: Tags;
  hasOwnAddress: boolean;
}

interface Building {
  outline: MultiPolygon;
  tags: Tags;
  addresses: AddressMention[];
  doors: DoorNode[];
}

function link(
  address: AddressMention,
  { doors, tags: building }: Pick<Building, 'doors' | 'tags'>,
  by: EntranceLink['by'],
): void {
  for (const { point, tags } of doors) {
    const entrance = entranceOf(tags, building, address.number);
    if (entrance)
      (address.entrances ??= []).push({
        by,
        entrance: { ...point, ...entrance },
      });
  }
}

/** A corner house has a number on each street. Another number of the same street is a stray point. */
const contradicts = (
  address: AddressMention,
  { addresses }: Building,
): boolean => {
  const onStreet = addresses.filter(
    ({ street }) => nameKey(street) === nameKey(address.street),
  );
  return (
    onStreet.length > 0 &&
    onStreet.every(
      ({ number }) => parseInt(number) !== parseInt(address.number),
    )
  );
};

/** Gives each address the doors of its building. Take an extract's nodes before its ways. */
export class EntranceLinker {
  readonly #doors = new Map<number, DoorNode>();
  readonly #buildings: Building[] = [];

  /** `addresses` are the feature's own. */
  take(feature: OsmFeature, addresses: AddressMention[]): void {
    const { type, id, tags, centre } = feature;
    if (type !== 'node') return this.#takeOutline(feature, addresses);
    if (!isEntrance(tags)) return;
    const door = { point: centre, tags, hasOwnAddress: addresses.length > 0 };
    this.#doors.set(id, door);
    for (const address of addresses)
      link(address, { doors: [door], tags: {} }, entranceLinks.door);
  }

  /** Links the address points, a register's among them, that lie in a building. */
  finish(addresses: AddressMention[]): void {
    if (this.#buildings.length === 0) return;
    const index = new Flatbush(this.#buildings.length);
    for (const { outline } of this.#buildings) {
      const [west, south, east, north] = bbox(outline);
      index.add(west, south, east, north);
    }
    index.finish();

    for (const address of addresses) {
      // The middle of a crooked building may lie in its neighbour.
      if (address.doorRank === doorRanks.building) continue;
      const { lat, lng } = address;
      for (const found of index.search(lng, lat, lng, lat)) {
        const building = this.#buildings[found]!;
        if (
          booleanPointInPolygon([lng, lat], building.outline) &&
          !contradicts(address, building)
        )
          link(address, building, entranceLinks.pointInside);
      }
    }
  }

  #takeOutline(feature: OsmFeature, addresses: AddressMention[]): void {
    const { tags, nodeIds } = feature;
    if (!tags.building && addresses.length === 0) return;
    const doors = [...new Set(nodeIds)].flatMap(
      id => this.#doors.get(id) ?? [],
    );
    for (const address of addresses)
      link(address, { doors, tags }, entranceLinks.outline);

    const shared = doors.filter(door => !door.hasOwnAddress);
    const outline = tags.building && shared.length > 0 && areaOf(feature);
    if (outline)
      this.#buildings.push({ outline, tags, addresses, doors: shared });
  }
}
