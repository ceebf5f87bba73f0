import { compact } from 'es-toolkit';
import { gatherNames } from '../gazetteer/spellings';
import type { Names } from '../region';
import { cleanText } from '../source/values';
import type { OsmFeature } from './features';
import type { Tags } from './pbf-file';

const kindsOfPlaceTag = new Map(
  Object.entries({
    town: ['city', 'town'],
    village: ['village', 'hamlet', 'isolated_dwelling'],
    district: ['borough', 'suburb', 'quarter', 'neighbourhood'],
    island: ['island', 'islet'],
    square: ['square'],
  }).flatMap(([kind, values]) => values.map(value => [value, kind])),
);

/** Keys whose value is the kind: `shop=bakery` is a bakery. */
const kindKeys = [
  'shop',
  'amenity',
  'tourism',
  'leisure',
  'office',
  'craft',
  'healthcare',
  'historic',
];

/** Keys of which only some values are somewhere to drive to. */
const destinations = Object.entries({
  railway: ['station', 'halt'],
  public_transport: ['station'],
  aeroway: ['aerodrome', 'terminal'],
  landuse: ['industrial', 'retail', 'commercial', 'allotments', 'cemetery'],
  man_made: ['works'],
});

/** Often named after the street or the sight beside them, which they would crowd out. */
const streetFurniture = new Set([
  ...['atm', 'bench', 'bicycle_parking', 'bicycle_rental', 'information'],
  ...['parking_entrance', 'post_box', 'taxi', 'vending_machine'],
]);

const otherNameKeys = ['name:ru', 'name:uk', 'name:pl', 'alt_name'];

export const placeKeys = [
  ...['name', 'name:fi', 'name:sv', 'place', 'population', 'building'],
  ...otherNameKeys,
  ...kindKeys,
  ...destinations.map(([key]) => key),
];

export function placeKindOf(tags: Tags): string | undefined {
  const areaKind = kindsOfPlaceTag.get(tags.place ?? '');
  if (areaKind) return areaKind;
  const key =
    kindKeys.find(candidate => tags[candidate]) ??
    destinations.find(([candidate, values]) =>
      values.includes(tags[candidate] ?? ''),
    )?.[0];
  if (!key) return tags.building && 'building';
  const kind = cleanText(tags[key]!.split(';')[0]) ?? key;
  if (streetFurniture.has(kind)) return undefined;
  return kind === 'yes' ? key : kind;
}

const namesUnder = (tags: Tags, keys: string[]): string[] =>
  keys.flatMap(key => compact(tags[key]?.split(';').map(cleanText) ?? []));

/** In Finland, the second name is the one in the other national language. */
export function namesOf({ tags, country }: OsmFeature): Names | undefined {
  const name = cleanText(tags.name);
  if (!name) return undefined;
  const altName = namesUnder(tags, [
    ...(country === 'FI' ? ['name:sv', 'name:fi'] : []),
    'alt_name',
  ]).find(other => other !== name);
  return gatherNames(name, altName, namesUnder(tags, otherNameKeys));
}
