import type { Position } from 'geojson';
import { RegionError } from '../region-error';
import { PackedStack } from './packed-stack';
import {
  type OsmElement,
  type OsmRelation,
  readBackwards,
  type Tags,
} from './pbf-file';
import { asStored, WayStore } from './way-store';

/** An element with its shape. A node is one line of one position. */
export interface OsmFeature {
  type: OsmElement['type'];
  id: number;
  tags: Tags;
  lines: Position[][];
  /** A relation's inner ways. */
  holes?: Position[][];
  /** Of its lines and holes. */
  nodeIds: number[];
}

interface FeatureVisitor {
  /** The tags worth keeping, or nothing to pass the element by. */
  select(type: OsmElement['type'], tags: Tags): Tags | undefined;
  visit(feature: OsmFeature): void;
}

const typeOrder = { node: 0, way: 1, relation: 2 };

const precedes = (a: OsmElement, b: OsmElement): boolean =>
  a.type === b.type ? a.id <= b.id : typeOrder[a.type] < typeOrder[b.type];

/** Takes relations, then ways, then nodes, and keeps only what the earlier ones need. */
class FeatureAssembler {
  readonly #store = new WayStore();
  readonly #relations: Required<OsmRelation>[] = [];
  readonly #ways = new PackedStack<{
    id: number;
    tags: Tags;
    stored: number;
  }>();
  readonly #storedMembers = new Map<number, number | undefined>();

  constructor(private readonly visitor: FeatureVisitor) {}

  take(element: OsmElement): void {
    const { type, id } = element;
    const tags = element.tags && this.visitor.select(type, element.tags);
    if (type === 'node') {
      this.#store.offer(element);
      if (tags)
        this.visitor.visit({
          type,
          id,
          tags,
          lines: [[[asStored(element.lon), asStored(element.lat)]]],
          nodeIds: [id],
        });
    } else if (type === 'way') {
      this.#takeWay(id, element.refs, tags);
    } else if (tags) {
      const members = element.members.filter(member => member.type === 'way');
      members.forEach(({ ref }) => this.#storedMembers.set(ref, undefined));
      this.#relations.push({ type, id, tags, members });
    }
  }

  finish(): void {
    for (const { id, tags, stored } of this.#ways.drain()) {
      this.visitor.visit({
        type: 'way',
        id,
        tags,
        lines: this.#store.linesOf(stored),
        nodeIds: this.#store.nodeIdsOf(stored),
      });
    }
    for (const { members, ...relation } of this.#relations.reverse()) {
      const outer = this.#waysOf(members, ['outer', '']);
      const inner = this.#waysOf(members, ['inner']);
      this.visitor.visit({
        ...relation,
        lines: outer.flatMap(way => this.#store.linesOf(way)),
        holes: inner.flatMap(way => this.#store.linesOf(way)),
        nodeIds: [...outer, ...inner].flatMap(way =>
          this.#store.nodeIdsOf(way),
        ),
      });
    }
  }

  #takeWay(id: number, refs: number[], tags?: Tags): void {
    const isMember = this.#storedMembers.has(id);
    if (!tags && !isMember) return;
    const stored = this.#store.add(refs);
    if (isMember) this.#storedMembers.set(id, stored);
    if (tags) this.#ways.push({ id, tags, stored });
  }

  #waysOf(members: OsmRelation['members'], roles: string[]): number[] {
    return members
      .filter(({ role }) => roles.includes(role))
      .flatMap(({ ref }) => this.#storedMembers.get(ref) ?? []);
  }
}

/**
 * Visits the selected elements in one pass. An extract lists nodes, ways, then
 * relations, so reading it backwards tells which nodes matter before they come.
 */
export async function visitFeatures(
  file: string,
  visitor: FeatureVisitor,
  onBytesRead: (bytes: number) => void,
): Promise<void> {
  const assembler = new FeatureAssembler(visitor);
  let following: OsmElement | undefined;
  for await (const elements of readBackwards(file, onBytesRead)) {
    for (const element of elements) {
      if (following && !precedes(element, following)) {
        throw new RegionError(
          `${file} is not sorted by type and id. Sort it with "osmium sort".`,
        );
      }
      assembler.take(element);
      following = element;
    }
  }
  assembler.finish();
}
