import { roadFlags } from '../region';
import type { Road } from '../tables/road-table';
import type { Tags } from './pbf-file';

const mainRoads = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];
const roadKinds = new Set([
  ...mainRoads,
  ...mainRoads.map(kind => `${kind}_link`),
  ...['unclassified', 'residential', 'living_street', 'road'],
  ...['service', 'track', 'pedestrian'],
]);

/** The most specific key first. */
const motorAccessKeys = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const closedValues = new Set([
  'no',
  'agricultural',
  'forestry',
  'emergency',
  'military',
  'psv',
]);
const privateValues = new Set(['private', 'permit', 'residents']);

const throughValues = new Set(['yes', 'designated', 'permissive']);

const limitKeysOf = (key: string): string[] =>
  ['', ':physical', ':forward', ':backward'].map(suffix => key + suffix);
const ratingKeys = ['', ':hgv', ':goods'].flatMap(vehicle =>
  limitKeysOf(`maxweightrating${vehicle}`),
);
const limitKeys = {
  height: limitKeysOf('maxheight'),
  weight: [...limitKeysOf('maxweight'), ...ratingKeys],
  length: limitKeysOf('maxlength'),
  width: limitKeysOf('maxwidth'),
};

export const roadKeys = [
  ...['highway', 'area', 'tunnel', 'bridge'],
  ...['goods', 'hgv', ...motorAccessKeys],
  ...Object.values(limitKeys).flat(),
];

export const isRoad = (tags: Tags): boolean =>
  roadKinds.has(tags.highway ?? '');

export const isTrafficLight = (tags: Tags): boolean =>
  tags.highway === 'traffic_signals';

function accessOf(tags: Tags, vehicleKey: 'goods' | 'hgv'): string {
  const key = [vehicleKey, ...motorAccessKeys].find(
    candidate => tags[candidate],
  );
  // On a pedestrian street, plain `access` speaks of walkers.
  if (tags.highway === 'pedestrian' && (!key || key === 'access')) return 'no';
  return key ? tags[key]! : 'yes';
}

const isSet = (value = 'no'): boolean => value !== 'no';

const hinders = (access = 'yes'): boolean => !throughValues.has(access);

function flagsOf(tags: Tags): number {
  const hindersVans = hinders(tags.goods);
  // The sign that bars vans bars trucks too.
  const truckTags = hindersVans ? { hgv: tags.goods, ...tags } : tags;
  const vanAccess = accessOf(tags, 'goods');
  const isRated = ratingKeys.some(key => key in tags);
  return (
    (isSet(tags.tunnel) ? roadFlags.tunnel : 0) |
    (isSet(tags.bridge) ? roadFlags.bridge : 0) |
    (closedValues.has(vanAccess) ? roadFlags.closedToVans : 0) |
    (closedValues.has(accessOf(truckTags, 'hgv'))
      ? roadFlags.closedToTrucks
      : 0) |
    (privateValues.has(vanAccess) ? roadFlags.private : 0) |
    (hindersVans ? roadFlags.noThroughVans : 0) |
    (hinders(truckTags.hgv) ? roadFlags.noThroughTrucks : 0) |
    (hindersVans || isRated ? roadFlags.unreadSign : 0)
  );
}

/** The strictest limit in metres or tonnes, or 0. Words such as "default" are no limit. */
function limitOf(tags: Tags, measure: keyof typeof limitKeys): number {
  const limits = limitKeys[measure]
    .filter(key => key in tags)
    .map(key => tags[key]!.replace(',', '.'))
    .map(value => Number.parseFloat(value) / (value.endsWith('kg') ? 1000 : 1))
    .filter(limit => limit > 0);
  return limits.length > 0 ? Math.min(...limits) : 0;
}

export const roadRulesOf = (
  tags: Tags,
): Omit<Road, 'wayId' | 'name' | 'altName' | 'line'> => ({
  highway: tags.highway!,
  flags: flagsOf(tags),
  maxHeightM: limitOf(tags, 'height'),
  maxWidthM: limitOf(tags, 'width'),
  maxLengthM: limitOf(tags, 'length'),
  maxWeightT: limitOf(tags, 'weight'),
});
