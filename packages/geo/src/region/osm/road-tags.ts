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
const limitKeys = {
  height: limitKeysOf('maxheight'),
  weight: limitKeysOf('maxweight'),
  length: limitKeysOf('maxlength'),
  width: limitKeysOf('maxwidth'),
};
const truckSizeM = { length: 7.5, width: 2.3 };

export const roadKeys = [
  ...['highway', 'area', 'tunnel', 'bridge'],
  ...['goods', 'hgv', ...motorAccessKeys],
  ...Object.values(limitKeys).flat(),
];

export const isRoad = (tags: Tags): boolean =>
  roadKinds.has(tags.highway ?? '');

function accessOf(tags: Tags, vehicleKey: 'goods' | 'hgv'): string {
  const key = [vehicleKey, ...motorAccessKeys].find(
    candidate => tags[candidate],
  );
  // On a pedestrian street, plain `access` speaks of walkers.
  if (tags.highway === 'pedestrian' && (!key || key === 'access')) return 'no';
  return key ? tags[key]! : 'yes';
}

const isSet = (value = 'no'): boolean => value !== 'no';

const hindersTrucks = (tags: Tags): boolean =>
  !throughValues.has(tags.hgv ?? 'yes') ||
  (limitOf(tags, 'length') || Infinity) < truckSizeM.length ||
  (limitOf(tags, 'width') || Infinity) < truckSizeM.width;

function flagsOf(tags: Tags): number {
  const vanAccess = accessOf(tags, 'goods');
  return (
    (isSet(tags.tunnel) ? roadFlags.tunnel : 0) |
    (isSet(tags.bridge) ? roadFlags.bridge : 0) |
    (closedValues.has(vanAccess) ? roadFlags.closedToVans : 0) |
    (closedValues.has(accessOf(tags, 'hgv')) ? roadFlags.closedToTrucks : 0) |
    (privateValues.has(vanAccess) ? roadFlags.private : 0) |
    (hindersTrucks(tags) ? roadFlags.noThroughTrucks : 0)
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
): Pick<Road, 'highway' | 'flags' | 'maxHeightM' | 'maxWeightT'> => ({
  highway: tags.highway!,
  flags: flagsOf(tags),
  maxHeightM: limitOf(tags, 'height'),
  maxWeightT: limitOf(tags, 'weight'),
});
