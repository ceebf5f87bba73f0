import type { Country, Point } from '@cargo-ride/contract';
import type { OsmTags } from './osm-pbf';

/** Metres east and north of the plan's origin: `"120,-40"`. */
export type Spot = `${number},${number}`;
/** Spots with spaces between them. */
export type Path = string;
/** A name, perhaps with its second language: `"Bulevardi / Bulevarden"`. */
export type Names = string;

export interface RoadPlan {
  names?: Names;
  tags: OsmTags;
  /** An end near an earlier road joins it. */
  path: Path;
  /** Passes over or under other roads, and joins them only at its ends. */
  separated?: boolean;
  /** Metres from one house to the next. Without it the road has no houses. */
  plotWidthM?: number;
}

/** Winding side streets, each with two lanes, spread along a planned road. */
interface SuburbPlan {
  along: string;
  sideStreets: number;
}

interface AreaPlan {
  names: Names;
  kind: 'town' | 'village' | 'district';
  at: Spot;
  population?: number;
  /** A house takes its town and postcode from the nearest area that has them. */
  post?: { town: string; postcode: string };
}

export interface SamplePlan {
  name: string;
  country: Country;
  origin: Point;
  demoCity: string;
  municipalities: Record<Names, Path>;
  areas: AreaPlan[];
  river: Path;
  /** Each is a shore, followed by its islands. */
  waters: Path[][];
  roads: RoadPlan[];
  suburbs: SuburbPlan[];
  suburbStreetNames: Names[];
  /** By street and plot, the houses that stand there in place of the plain number. */
  irregularPlots: Record<string, Record<number, string[]>>;
  /** Houses away from any road. */
  farms: { street: Names; number: string; at: Spot }[];
  /** Houses that have an outline, with the tags of each door along its front. */
  buildings: { street: string; number: string; doors: OsmTags[] }[];
  venues: { names: Names; tags: OsmTags; street: string; number: string }[];
}

export function splitNames(names: Names): { name: string; altName?: string } {
  const [name = '', altName] = names.split(' / ');
  return { name, altName };
}

export const street = (names: Names, path: Path, tags?: OsmTags): RoadPlan => ({
  names,
  path,
  tags: { highway: 'residential', maxspeed: '30', ...tags },
  plotWidthM: 32,
});

export const mainStreet = (names: Names, path: Path): RoadPlan => ({
  ...street(names, path, { highway: 'secondary', maxspeed: '50' }),
  plotWidthM: 45,
});

export const countryRoad = (names: Names, path: Path): RoadPlan => ({
  ...street(names, path, { highway: 'tertiary', maxspeed: '60' }),
  plotWidthM: 400,
});

export const link = (path: Path, tags: OsmTags, names?: Names): RoadPlan => ({
  names,
  path,
  tags,
  separated: true,
});

export const districtsOf = (
  town: string,
  districts: [names: Names, postcode: string, at: Spot][],
): AreaPlan[] =>
  districts.map(([names, postcode, at]) => ({
    names,
    kind: 'district',
    at,
    post: { town, postcode },
  }));

export const venue = (
  names: Names,
  tags: OsmTags,
  street: string,
  number: string,
): SamplePlan['venues'][number] => ({ names, tags, street, number });

export const staircase = (ref: string, flats: string): OsmTags => ({
  entrance: 'staircase',
  ref,
  'addr:flats': flats,
});

export const loadingDock: OsmTags = { amenity: 'loading_dock' };
