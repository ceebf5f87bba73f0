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

export const roadKeys = [
  ...['highway', 'area', 'oneway', 'junction', 'tunnel', 'bridge'],
  ...['maxheight', 'maxheight:physical', 'maxweight', 'goods', 'hgv'],
  ...motorAccessKeys,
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

function isOneWay({ oneway, junction, highway }: Tags): boolean {
  if (oneway) return ['yes', 'true', '1', '-1'].includes(oneway);
  return junction === 'roundabout' || highway === 'motorway';
}

const isSet = (value = 'no'): boolean => value !== 'no';

function flagsOf(tags: Tags): number {
  const vanAccess = accessOf(tags, 'goods');
  return (
    (isOneWay(tags) ? roadFlags.oneWay : 0) |
    (isSet(tags.tunnel) ? roadFlags.tunnel : 0) |
    (isSet(tags.bridge) ? roadFlags.bridge : 0) |
    (closedValues.has(vanAccess) ? roadFlags.closedToVans : 0) |
    (closedValues.has(accessOf(tags, 'hgv')) ? roadFlags.closedToTrucks : 0) |
    (privateValues.has(vanAccess) ? roadFlags.private : 0)
  );
}

/** Metres or tonnes. Words such as "default" are no limit. */
function limitOf(value = ''): number {
  const amount = Number.parseFloat(value.replace(',', '.')) || 0;
  return value.endsWith('kg') ? amount / 1000 : amount;
}

export const roadRulesOf = (
  tags: Tags,
): Pick<Road, 'highway' | 'flags' | 'maxHeightM' | 'maxWeightT'> => ({
  highway: tags.highway!,
  flags: flagsOf(tags),
  maxHeightM: limitOf(tags.maxheight) || limitOf(tags['maxheight:physical']),
  maxWeightT: limitOf(tags.maxweight),
});

export const isDrawnAgainstTraffic = (tags: Tags): boolean =>
  tags.oneway === '-1';
