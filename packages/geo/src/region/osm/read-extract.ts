import type { Country } from '@cargo-ride/contract';
import type { Position } from 'geojson';
import type { AddressMention, Findings } from '../findings';
import { addAddress } from '../source/add-address';
import type { Reading } from '../source/reading';
import { cleanText, readCount } from '../source/values';
import { addressesOf, addressKeys, hasAddress } from './address-tags';
import { entranceKeys, isEntrance } from './entrance-tags';
import { EntranceLinker } from './entrances';
import { type OsmFeature, visitFeatures } from './features';
import type { Tags } from './pbf-file';
import { namesOf, placeKeys, placeKindOf } from './place-tags';
import { isRoad, isTrafficLight, roadKeys, roadRulesOf } from './road-tags';
import { areaOf, joinLines, middleOf } from './shapes';

/** Other tags are dropped at once, since millions of ways wait with theirs for their nodes. */
const usedKeys = new Set([
  ...addressKeys,
  ...entranceKeys,
  ...placeKeys,
  ...roadKeys,
  ...['natural', 'waterway', 'landuse', 'boundary', 'admin_level'],
]);

const municipalLevels: Record<Country, string> = { FI: '8', LT: '5' };
const townLevel = '8';
const borderLevels = [townLevel, ...Object.values(municipalLevels)];

const isBorder = ({ boundary, admin_level = '' }: Tags): boolean =>
  boundary === 'administrative' && borderLevels.includes(admin_level);

const isWater = ({ natural, waterway, landuse }: Tags): boolean =>
  natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir';

const isCoastline = (tags: Tags): boolean => tags.natural === 'coastline';

const isNamedPlace = (tags: Tags): boolean =>
  Boolean(tags.name && placeKindOf(tags));

/** Even one with no address may have doors, and hold a register's point. */
const isBuilding = (tags: Tags): boolean => 'building' in tags;

const interests = [
  isBuilding,
  hasAddress,
  isEntrance,
  isRoad,
  isTrafficLight,
  isWater,
  isCoastline,
  isBorder,
  isNamedPlace,
];

function select(tags: Tags): Tags | undefined {
  if (!interests.some(isOfInterest => isOfInterest(tags))) return undefined;
  const used: Tags = {};
  for (const key in tags) if (usedKeys.has(key)) used[key] = tags[key];
  return used;
}

function addRoad(feature: OsmFeature, findings: Findings): void {
  const { id: wayId, tags, lines } = feature;
  const { name, altName, otherNames } = namesOf(feature) ?? {};
  for (const line of lines) {
    if (name) {
      const { lat, lng } = middleOf(line);
      findings.namedRoads.push({
        lat,
        lng,
        street: name,
        streetAlt: altName,
        otherNames,
      });
    }
    // The outline of a square lends its name, but is no road.
    if (tags.area === 'yes') continue;
    findings.roads.add({ wayId, name, altName, line, ...roadRulesOf(tags) });
  }
}

function addBorder(feature: OsmFeature, findings: Findings): void {
  const { tags, country } = feature;
  const names = namesOf(feature);
  if (!names || !country) return;
  const isSettlement = tags.admin_level !== municipalLevels[country];
  if (isSettlement && tags.admin_level !== townLevel) return;
  // The operator's own border file was read first, and wins.
  const known = findings.borders.find(({ name }) => name === names.name);
  if (known && !isSettlement) {
    known.otherNames ??= names.otherNames;
    return;
  }
  const border = areaOf(feature);
  if (border) findings.borders.push({ ...names, border, isSettlement });
}

function addPlace(
  feature: OsmFeature,
  findings: Findings,
  address?: AddressMention,
): void {
  const { tags, centre } = feature;
  const names = isNamedPlace(tags) && namesOf(feature);
  if (!names) return;
  findings.places.push({
    lat: centre.lat,
    lng: centre.lng,
    ...names,
    kind: placeKindOf(tags)!,
    town: cleanText(tags['addr:city']),
    population: readCount(tags.population),
    street: address?.street,
    houseNumber: address?.number,
  });
}

/** Reads the roads, addresses, entrances, places, borders and shores of an `.osm.pbf` file. */
export async function readExtract(reading: Reading): Promise<void> {
  const { findings } = reading;
  const coastlines: Position[][] = [];
  const entrances = new EntranceLinker();

  await visitFeatures(reading, select, feature => {
    const { type, id, tags, lines, centre } = feature;
    const firstAddress = findings.addresses.length;
    for (const address of addressesOf(feature))
      reading.tally(type, id, addAddress(findings, address));
    const addresses = findings.addresses.slice(firstAddress);
    entrances.take(feature, addresses);
    addPlace(feature, findings, addresses[0]);
    if (type === 'way' && isRoad(tags)) addRoad(feature, findings);
    if (type === 'way' && isCoastline(tags)) coastlines.push(...lines);
    if (isTrafficLight(tags)) findings.roads.addLight(centre);
    if (isBorder(tags)) addBorder(feature, findings);
    const water = isWater(tags) && areaOf(feature);
    if (water) findings.waters.addArea(water);
  });
  entrances.finish(findings.addresses);
  for (const line of joinLines(coastlines))
    findings.waters.coastlines.add(line);
}
