import { roadFlags, type RoadTable } from '../region/region';
import { isTruck, type VehicleProfile } from './vehicle-profile';

const highwayOf = (roads: RoadTable, road: number): string =>
  roads.texts[roads.highway[road]!]!;

const isFlagged = (roads: RoadTable, road: number, flags: number): boolean =>
  (roads.flags[road]! & flags) !== 0;

export const allowsStopping = (roads: RoadTable, road: number): boolean =>
  !/^motorway$|_link$/.test(highwayOf(roads, road)) &&
  !isFlagged(roads, road, roadFlags.tunnel | roadFlags.closedToVans);

export const isTrunk = (roads: RoadTable, road: number): boolean =>
  highwayOf(roads, road) === 'trunk';

export const isBridge = (roads: RoadTable, road: number): boolean =>
  isFlagged(roads, road, roadFlags.bridge);

/** A yard, a driveway, a parking aisle or a track. */
export const isByway = (roads: RoadTable, road: number): boolean =>
  ['service', 'track'].includes(highwayOf(roads, road)) ||
  isFlagged(roads, road, roadFlags.private);

export const isPrivateTunnel = (roads: RoadTable, road: number): boolean =>
  isFlagged(roads, road, roadFlags.tunnel) &&
  isFlagged(roads, road, roadFlags.private);

export const hasUnreadSign = (roads: RoadTable, road: number): boolean =>
  isFlagged(roads, road, roadFlags.unreadSign);

const limits = [
  ['heightM', 'maxHeightM'],
  ['widthM', 'maxWidthM'],
  ['lengthM', 'maxLengthM'],
  ['weightT', 'maxWeightT'],
] as const;

const { closedToVans, closedToTrucks, noThroughVans, noThroughTrucks } =
  roadFlags;

/** Whether any vehicle could be kept from driving through. */
export const isRestricted = (roads: RoadTable, road: number): boolean =>
  limits.some(([, limit]) => roads[limit][road] !== 0) ||
  isFlagged(
    roads,
    road,
    closedToVans | closedToTrucks | noThroughVans | noThroughTrucks,
  ) ||
  isPrivateTunnel(roads, road);

const isWithin = (value: number, limit: number): boolean =>
  limit === 0 || Math.fround(value) <= limit;

export const admits = (
  roads: RoadTable,
  road: number,
  profile: VehicleProfile,
): boolean =>
  limits.every(([size, limit]) =>
    isWithin(profile[size], roads[limit][road]!),
  ) &&
  !isFlagged(roads, road, isTruck(profile) ? closedToTrucks : closedToVans);

export const letsThrough = (
  roads: RoadTable,
  road: number,
  profile: VehicleProfile,
): boolean =>
  admits(roads, road, profile) &&
  !isFlagged(roads, road, isTruck(profile) ? noThroughTrucks : noThroughVans);
