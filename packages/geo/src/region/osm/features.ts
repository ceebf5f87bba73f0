import type { Country, Point } from '@cargo-ride/contract';
import { bbox } from '@turf/bbox';
import { multiLineString } from '@turf/helpers';
import type { Position } from 'geojson';
import { countryAt } from '../countries';
import { RegionError } from '../region-error';
import type { Reading } from '../source/reading';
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
  centre: Point;
  country?: Country;
}

const typeOrder = { node: 0, way: 1, relation: 2 };

const precedes = (a: OsmElement, b: OsmElement): boolean =>
  a.type === b.type ? a.id <= b.id : typeOrder[a.type] < typeOrder[b.type];

/** Other relations, such as bus routes, have no shape of their own. */
const isArea = ({ tags }: OsmRelation): boolean =>
  tags?.type === 'multipolygon' || tags?.type === 'boundary';

/**
 * Visits, in one pass, the elements of which `select` keeps some tags. An extract lists nodes,
 * ways, then relations, so reading it backwards tells which nodes matter before they come.
 */
export async function visitFeatures(
  { file, onBytesRead }: Reading,
  select: (tags: Tags) => Tags | undefined,
  visit: (feature: OsmFeature) => void,
): Promise<void> {
  const store = new WayStore();
  const relations: Required<OsmRelation>[] = [];
  const ways = new PackedStack<{ id: number; tags: Tags; stored: number }>();
  const storedMembers = new Map<number, number | undefined>();

  function visitShape(shape: Omit<OsmFeature, 'centre' | 'country'>): void {
    if (shape.lines.length === 0) return;
    const [west, south, east, north] = bbox(multiLineString(shape.lines));
    const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
    visit(Object.assign(shape, { centre, country: countryAt(centre) }));
  }

  function take(element: OsmElement): void {
    const { type, id } = element;
    const tags = element.tags && select(element.tags);
    if (type === 'node') {
      store.offer(element);
      if (!tags) return;
      const position = [asStored(element.lon), asStored(element.lat)];
      visitShape({ type, id, tags, lines: [[position]], nodeIds: [id] });
    } else if (type === 'way') {
      const isMember = storedMembers.has(id);
      if (!tags && !isMember) return;
      const stored = store.add(element.refs);
      if (isMember) storedMembers.set(id, stored);
      if (tags) ways.push({ id, tags, stored });
    } else if (tags && isArea(element)) {
      const members = element.members.filter(member => member.type === 'way');
      for (const { ref } of members) storedMembers.set(ref, undefined);
      relations.push({ type, id, tags, members });
    }
  }

  let following: OsmElement | undefined;
  for await (const elements of readBackwards(file, onBytesRead)) {
    for (const element of elements) {
      if (following && !precedes(element, following)) {
        throw new RegionError(
          `${file} is not sorted by type and id. Sort it with "osmium sort".`,
        );
      }
      take(element);
      following = element;
    }
  }

  for (const { id, tags, stored } of ways.drain()) {
    const lines = store.linesOf(stored);
    const nodeIds = store.nodeIdsOf(stored);
    visitShape({ type: 'way', id, tags, lines, nodeIds });
  }
  for (const { members, ...relation } of relations.reverse()) {
    const waysAs = (...roles: string[]): number[] =>
      members
        .filter(({ role }) => roles.includes(role))
        .flatMap(({ ref }) => storedMembers.get(ref) ?? []);
    const [outer, inner] = [waysAs('outer', ''), waysAs('inner')];
    visitShape({
      ...relation,
      lines: outer.flatMap(way => store.linesOf(way)),
      holes: inner.flatMap(way => store.linesOf(way)),
      nodeIds: [...outer, ...inner].flatMap(way => store.nodeIdsOf(way)),
    });
  }
}
