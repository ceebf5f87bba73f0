import type { Country, Point } from '@cargo-ride/contract';
import type { Position } from 'geojson';
import { countryAt } from '../countries';
import type { AddressMention, Findings } from '../findings';
import type { Names } from '../region';
import { addAddress } from '../source/add-address';
import type { Reading } from '../source/reading';
import { cleanText, readCount } from '../source/values';
import { addressesOf, addressKeys, hasAddress } from './address-tags';
import { entranceKeys, isEntrance } from './entrance-tags';
import { EntranceLinker } from './entrances';
import { type OsmFeature, visitFeatures } from './features';
import type { OsmElement, Tags } from './pbf-file';
import { namesOf, placeKeys, placeKindOf } from './place-tags';
import { isRoad, isTrafficLight, roadKeys, roadRulesOf } from './road-tags';
import { areaOf, centreOf, joinLines, middleOf } from './shapes';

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

function select(type: OsmElement['type'], tags: Tags): Tags | undefined {
  const hasShape =
    type !== 'relation' ||
    tags.type === 'multipolygon' ||
    tags.type === 'boundary';
  if (!hasShape || !interests.some(isOfInterest => isOfInterest(tags)))
    return undefined;
  const used: Tags = {};
  for (const key in tags) if (usedKeys.has(key)) used[key] = tags[key];
  return used;
}

/** A feature with what every kind of finding needs to know of it. */
interface Subject {
  feature: OsmFeature;
  centre: Point;
  country?: Country;
  names?: Names;
}

function addRoad({ feature, names }: Subject, findings: Findings): void {
  const { name, altName, otherNames } = names ?? {};
  const { id, tags, lines } = feature;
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
    findings.roads.add({
      wayId: id,
      name,
      altName,
      line,
      ...roadRulesOf(tags),
    });
  }
}

function addBorder(
  { feature, country, names }: Subject,
  findings: Findings,
): void {
  if (!names || !country) return;
  const level = feature.tags.admin_level;
  const isSettlement = level !== municipalLevels[country];
  if (isSettlement && level !== townLevel) return;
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
  { feature, centre, names }: Subject,
  findings: Findings,
  address?: AddressMention,
): void {
  const kind = names && placeKindOf(feature.tags);
  if (!kind) return;
  findings.places.push({
    lat: centre.lat,
    lng: centre.lng,
    ...names,
    kind,
    town: cleanText(feature.tags['addr:city']),
    population: readCount(feature.tags.population),
    street: address?.street,
    houseNumber: address?.number,
  });
}

function addFeature(
  feature: OsmFeature,
  { findings, skipped }: Reading,
  entrances: EntranceLinker,
): void {
  const { type, id, tags, lines } = feature;
  if (lines.length === 0) return;
  const centre = centreOf(feature);
  const country = countryAt(centre);
  const subject = { feature, centre, country, names: namesOf(tags, country) };

  const firstAddress = findings.addresses.length;
  for (const address of addressesOf(feature, centre)) {
    const fault = addAddress(findings, address);
    if (fault) skipped.add(fault, `${type} ${id}`);
  }
  const addresses = findings.addresses.slice(firstAddress);
  entrances.take(feature, centre, addresses);
  addPlace(subject, findings, addresses[0]);
  if (type === 'way' && isRoad(tags)) addRoad(subject, findings);
  if (isTrafficLight(tags)) findings.roads.addLight(centre);
  if (isBorder(tags)) addBorder(subject, findings);
  const water = isWater(tags) && areaOf(feature);
  if (water) findings.waters.addArea(water);
}

/** Reads the roads, addresses, entrances, places, borders and shores of an `.osm.pbf` file. */
export async function readExtract(reading: Reading): Promise<void> {
  const coastlines: Position[][] = [];
  const entrances = new EntranceLinker();
  function visit(feature: OsmFeature): void {
    const { type, tags, lines } = feature;
    if (type === 'way' && isCoastline(tags)) coastlines.push(...lines);
    addFeature(feature, reading, entrances);
  }
  await visitFeatures(reading.file, { select, visit }, reading.onBytesRead);
  entrances.finish(reading.findings.addresses);
  for (const line of joinLines(coastlines)) {
    reading.findings.waters.addCoastline(line);
  }
}
