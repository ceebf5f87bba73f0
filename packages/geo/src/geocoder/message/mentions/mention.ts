import type { Country, Point } from '@cargo-ride/contract';
import type { Catalogue } from '../../catalogue/catalogue';
import { search, type Finding } from '../../search/search';
import type { Focus } from '../text/message';

/** What search is asked. */
export interface Query {
  name: string;
  door?: string;
  localities?: string[];
}

/** Words or coordinates that name a place. */
export interface Mention extends Focus {
  /** A `street` has no number, and a `number` stands alone and amends another mention's. */
  kind: 'address' | 'street' | 'number' | 'place' | 'pin';
  /** Missing when the map has nothing for it. */
  found?: Pick<Finding, 'place' | 'doubts'>;
  /** Only a street address has one. */
  query?: Query & { country: Country };
}

/** More than a real message needs, and few enough to answer at once. */
const maxSearches = 10;

/** Search, with a bound on the work of one message. */
export class Searcher {
  private searches = 0;
  /** Some place was left unread. */
  isSpent = false;

  constructor(
    readonly catalogue: Catalogue,
    private readonly near?: Point,
  ) {}

  find({ name, door = '', localities = [] }: Query): Finding | undefined {
    const text = [`${name} ${door}`.trim(), ...localities].join(', ');
    this.isSpent ||= ++this.searches > maxSearches;
    return this.isSpent
      ? undefined
      : search(this.catalogue, text, this.near)[0];
  }
}
