import type { Country, Point, StopRole } from '@cargo-ride/contract';
import type { Catalogue } from '../../catalogue/catalogue';
import { search, type Finding } from '../../search/search';
import type { Located } from '../spans';

/** What search is asked. */
export interface Query {
  name: string;
  door?: string;
  localities?: string[];
}

/** Words or coordinates that name a place. */
export interface Mention extends Located {
  /** A `street` has no number, and a `number` stands alone and amends another mention's. */
  kind: 'address' | 'street' | 'number' | 'corner' | 'landmark' | 'pin';
  country: Country;
  /** Missing when the words are an address that the map has nothing for. */
  found?: Pick<Finding, 'place' | 'doubts'>;
  /** Only a street address has one. */
  query?: Query;
  /** What its case endings say. */
  direction?: StopRole;
}

/** More than a real message needs, and few enough to answer at once. */
const maxSearches = 10;

/** Search, with a bound on the work of one message. */
export class Searcher {
  private readonly answers = new Map<string, Finding | undefined>();
  /** Some place was left unread. */
  isSpent = false;

  constructor(
    private readonly catalogue: Catalogue,
    private readonly near?: Point,
  ) {}

  find({ name, door = '', localities = [] }: Query): Finding | undefined {
    const text = [`${name} ${door}`.trim(), ...localities].join(', ');
    if (this.answers.has(text)) return this.answers.get(text);
    this.isSpent ||= this.answers.size >= maxSearches;
    if (!this.isSpent)
      this.answers.set(text, search(this.catalogue, text, this.near)[0]);
    return this.answers.get(text);
  }
}
