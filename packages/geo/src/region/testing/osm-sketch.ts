import { encodeOsmPbf, type OsmData, type OsmTags } from '../../sample';

/** Metres east and north of a sketch's origin. */
export type Spot = [number, number];

export const origins = {
  FI: { lat: 61, lng: 25 },
  LT: { lat: 55, lng: 24 },
};

export const squareAround = ([x, y]: Spot, half: number): Spot[] => [
  [x - half, y - half],
  [x + half, y - half],
  [x + half, y + half],
  [x - half, y + half],
  [x - half, y - half],
];

/** A small extract drawn in metres. It starts with one nameless road, as every region needs. */
export class OsmSketch {
  readonly data: Required<OsmData> = { nodes: [], ways: [], relations: [] };
  readonly #corners = new Map<string, number>();

  constructor(private readonly origin = origins.FI) {
    this.way(
      [
        [0, -20],
        [100, -20],
      ],
      { highway: 'residential' },
    );
  }

  pointAt([x, y]: Spot) {
    const { lat, lng } = this.origin;
    return {
      lat: Number((lat + y / 111_300).toFixed(7)),
      lng: Number(
        (lng + x / 111_300 / Math.cos((lat * Math.PI) / 180)).toFixed(7),
      ),
    };
  }

  node(spot: Spot, tags?: OsmTags) {
    const { nodes } = this.data;
    return nodes.push({ id: nodes.length + 1, ...this.pointAt(spot), tags });
  }

  /** `address` is "street number" or "street number, town". */
  house(spot: Spot, address: string, tags?: OsmTags) {
    const [, street, number, town] = /^(.+?) (\d[^,]*)(?:, (.+))?$/.exec(
      address,
    )!;
    return this.node(spot, {
      'addr:street': street!,
      'addr:housenumber': number!,
      ...(town && { 'addr:city': town }),
      ...tags,
    });
  }

  /** The node that ways share at a spot. */
  corner(spot: Spot, tags?: OsmTags) {
    const id = this.#corners.get(String(spot)) ?? this.node(spot, tags);
    this.#corners.set(String(spot), id);
    return id;
  }

  way(spots: Spot[], tags?: OsmTags) {
    const refs = spots.map(spot => this.corner(spot));
    return this.data.ways.push({ id: this.data.ways.length + 1, refs, tags });
  }

  relation(linesByRole: Record<string, Spot[][]>, tags: OsmTags) {
    const members = Object.entries(linesByRole).flatMap(([role, lines]) =>
      lines.map(line => ({ type: 'way' as const, ref: this.way(line), role })),
    );
    this.data.relations.push({
      id: this.data.relations.length + 1,
      members,
      tags,
    });
  }

  border(outer: Spot[][], tags: OsmTags) {
    this.relation(
      { outer },
      {
        type: 'boundary',
        boundary: 'administrative',
        admin_level: '8',
        ...tags,
      },
    );
  }

  encode() {
    return encodeOsmPbf(this.data);
  }
}
