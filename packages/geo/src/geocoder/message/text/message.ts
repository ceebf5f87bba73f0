import type { Country, Point } from '@cargo-ride/contract';
import { sortedIndex } from 'es-toolkit/compat';
import type { Catalogue } from '../../catalogue/catalogue';
import { search, type Finding } from '../../search/search';
import { fits, withFacts, type Facts } from '../evidence';
import type { KnownName } from '../mentions/names';
import { directionOf, profiles, type Profile } from '../profiles';
import type { Located } from '../spans';
import { readWords, type Text, type Word } from './words';

/** What search is asked. */
export type Query = { name: string; door?: string; localities?: string[] };

/** What wordings are read around. `direction` is "from" or "to" where its case ending says so. */
export type Focus = Located & { direction?: string };

/** Words or coordinates that name a place. */
export interface Mention extends Focus {
  /** A `street` has no number, and a `number` stands alone and amends another mention's. */
  kind: 'pin' | 'place' | 'number' | 'street' | 'address';
  /** Missing when the map has nothing for it. */
  found?: Pick<Finding, 'place' | 'doubts'>;
  /** Only a street address has one. */
  query?: Query & { country: Country };
}

/** More than a real message needs, and few enough to answer at once. */
const [maxSearches, longestReach] = [10, 30];
const ownShapes = / (?:unknown|capital|digits|a[A-Z]\w+)/g;

/** A text with its words, and the map to look its places up in. */
export class Message {
  readonly profile: Profile;
  readonly words: Word[];
  /** Some place was left unread, to bound the work. */
  isCutShort = false;
  private readonly starts: number[];
  /** All the words as wordings see them, and where each starts. */
  private spelt = '';
  private readonly offsets = [0];
  private searches = 0;

  constructor(
    readonly text: Text,
    readonly map: { catalogue: Catalogue; country: Country; near?: Point },
    readonly names: KnownName[],
  ) {
    this.profile = profiles[map.country];
    this.words = readWords(text, this.profile);
    this.starts = this.words.map(({ span }) => span[0]);
    for (const { end, tags } of this.words)
      this.offsets.push((this.spelt += `${end}<${tags}>`).length);
  }

  find({ name, door = '', localities = [] }: Query): Finding | undefined {
    const query = [`${name} ${door}`.trim(), ...localities].join(', ');
    if (++this.searches <= maxSearches)
      return search(this.map.catalogue, query, this.map.near)[0];
    this.isCutShort = true;
  }

  /** The place among the words of the one that covers an offset, or else of the last before it. */
  private indexAt(offset: number): number {
    return Math.max(0, sortedIndex(this.starts, offset + 1) - 1);
  }

  lastWordOf({ span }: Located): Word {
    return this.words[this.indexAt(span[1] - 1)]!;
  }

  directionOf(...items: Located[]): string {
    const words = items.map(each => this.lastWordOf(each).text);
    return directionOf(this.profile, ...words);
  }

  /** Whether a town or a district has that name. */
  isArea({ span: [start, end] }: Located): boolean {
    return this.names.some(
      ({ span, large }) => large && span[0] <= start && span[1] >= end,
    );
  }

  says(focus: Focus, wording: string, places?: Focus[]): boolean {
    return fits(this.around(focus, places), wording);
  }

  quote({ span }: Located): string {
    return this.text.written.slice(...span).replaceAll('\n', ' ');
  }

  /** A case ending is spelt as a preposition. */
  private readonly open = ({ direction }: Focus, at: number): string =>
    this.words[at]!.end + (direction ? `< ${direction} light soft >` : '');

  /** Spells out the words around a focus, as far as the nearest of `places`, for wordings to be tried on. */
  around(focus: Focus, places: Focus[] = [], facts: Facts = {}): string {
    const previous = places.findLast(({ span }) => span[1] <= focus.span[0]);
    const next = places.find(({ span }) => span[0] >= focus.span[1]);
    const first = this.indexAt(focus.span[0]);
    const last = this.indexAt(focus.span[1] - 1) + 1;
    const from = previous ? this.indexAt(previous.span[1] - 1) + 1 : -Infinity;
    const to = next ? this.indexAt(next.span[0]) : Infinity;
    const start = Math.max(from, first - longestReach, 0);
    const end = Math.min(to, last + longestReach);
    const before = this.spelt.slice(this.offsets[start], this.offsets[first]);
    const after = this.spelt.slice(this.offsets[last], this.offsets[end]);
    const close = end === to ? `${this.open(next!, to)}#` : ';';
    const shapes = this.words[first]!.tags.match(ownShapes)?.join('') ?? '';
    const isIn = this.profile.endings.in.test(this.words[last - 1]!.text);
    const words = `${start === from ? '#' : ';'}${before}${this.open(focus, first)}@<${shapes} >${after}${close}`;
    return withFacts(words, { in: isIn, ...facts });
  }
}
