import { type Entrance, maxLength } from '@cargo-ride/contract';
import { cleanText } from '../source/values';
import type { Tags } from './pbf-file';

export const entranceKeys = ['entrance', 'ref', 'addr:unit', 'addr:flats'];

export const isEntrance = (tags: Tags): boolean =>
  Boolean(tags.entrance) || tags.amenity === 'loading_dock';

const kindsOfEntranceTag = new Map<string | undefined, Entrance['kind']>([
  ['staircase', 'staircase'],
  ['main', 'main'],
  ['service', 'service'],
  ['delivery', 'service'],
]);
/** These are worth keeping only for the staircase or the flats that they name. */
const plainDoors = new Set(['yes', 'home', 'secondary', 'side']);

/** "B", "B;C", "B 7", "B 9-16", or with the house number before it: "12B". */
const letteredSign =
  /^(?:(?<house>\d+\p{Ll}?) ?(?=\p{Lu}))?(?<letters>\p{L}(?: ?[;,] ?\p{L})*) ?(?<flats>\d+(?:-\d+)?)?$/u;

/** What a door's or a building's address says after the house number: the "B" of "12 B". */
const staircaseOf = (tags: Tags): string | undefined =>
  tags['addr:unit'] ??
  /\d (\p{Lu}(?: ?\d+)?)$/u.exec(tags['addr:housenumber'] ?? '')?.[1];

function fitting(text?: string): string | undefined {
  const clean = cleanText(text);
  return clean && clean.length <= maxLength.unit ? clean : undefined;
}

function readSign(
  tags: Tags,
  building: Tags,
  houseNumber: string,
): Omit<Entrance, 'kind'> {
  const signs = [tags.ref, staircaseOf(tags), staircaseOf(building)].map(
    fitting,
  );
  const { letters, flats } =
    signs
      .map(sign => letteredSign.exec(sign ?? '')?.groups)
      .find(parts => parts && [undefined, houseNumber].includes(parts.house)) ??
    {};
  const [ref] = signs;
  // A number on a home's own door is its flat. On any other door it numbers the door.
  const isFlat = tags.entrance === 'home' && /^\d+$/.test(ref ?? '');
  return {
    ref: letters?.toUpperCase() ?? (isFlat ? undefined : ref),
    flats: fitting(tags['addr:flats']) ?? flats ?? (isFlat ? ref : undefined),
  };
}

/** Nothing for a door that goods do not go through, such as a fire exit. */
export function entranceOf(
  tags: Tags,
  building: Tags,
  houseNumber: string,
): Entrance | undefined {
  const kind =
    tags.amenity === 'loading_dock'
      ? 'dock'
      : kindsOfEntranceTag.get(tags.entrance);
  if (kind === 'dock' || kind === 'service')
    return { kind, ref: fitting(tags.ref) };
  if (!kind && !plainDoors.has(tags.entrance ?? '')) return undefined;
  const sign = readSign(tags, building, houseNumber);
  return sign.ref || sign.flats
    ? { kind: 'staircase', ...sign }
    : kind && { kind };
}
