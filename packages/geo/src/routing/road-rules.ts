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

/** Whether any vehicle could be kept from driving through. */
export const isRestricted = (roads: RoadTable, road: number): boolean =>
  roads.maxHeightM[road] !== 0 ||
  roads.maxWeightT[road] !== 0 ||
  isFlagged(
    roads,
    road,
    roadFlags.closedToTrucks | roadFlags.noThroughTrucks,
  ) ||
  isPrivateTunnel(roads, road);

const isWithin = (value: number, limit: number): boolean =>
  limit === 0 || Math.fround(value) <= limit;

export const admits = (
  roads: RoadTable,
  road: number,
  profile: VehicleProfile,
): boolean =>
  isWithin(profile.heightM, roads.maxHeightM[road]!) &&
  isWithin(profile.weightT, roads.maxWeightT[road]!) &&
  !(isTruck(profile) && isFlagged(roads, road, roadFlags.closedToTrucks));

export const letsThrough = (
  roads: RoadTable,
  road: number,
  profile: VehicleProfile,
): boolean =>
  admits(roads, road, profile) &&
  !(isTruck(profile) && isFlagged(roads, road, roadFlags.noThroughTrucks));
