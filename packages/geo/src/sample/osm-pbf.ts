import { deflateSync } from 'node:zlib';
import type { Point } from '@cargo-ride/contract';
import { chunk } from 'es-toolkit';
import { PbfWriter } from 'pbf';
import { TextPool } from '../region/tables/text-pool';

export type OsmTags = Record<string, string>;

interface OsmElement {
  id: number;
  tags?: OsmTags;
}
export interface OsmNode extends OsmElement, Point {}
interface OsmWay extends OsmElement {
  refs: number[];
}
interface OsmRelation extends OsmElement {
  members: { type: keyof typeof memberTypes; ref: number; role: string }[];
}

/** Each list must be in order of id, as Valhalla requires. */
export interface OsmData {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations?: OsmRelation[];
}

const memberTypes = { node: 0, way: 1, relation: 2 };
const unitsPerDegree = 1e7;
const elementsPerBlock = 8000;

type WriteElement<T> = (pbf: PbfWriter, element: T, pool: TextPool) => void;

/** The bytes of an `.osm.pbf` file. Field numbers are those of OSM's `.proto` files. */
export function encodeOsmPbf({ nodes, ways, relations = [] }: OsmData): Buffer {
  const header = message(pbf => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    fileBlock('OSMHeader', header),
    ...dataBlocks(nodes, 1, writeNode),
    ...dataBlocks(ways, 3, writeWay),
    ...dataBlocks(relations, 4, writeRelation),
  ]);
}

const writeNode: WriteElement<OsmNode> = (pbf, { id, lat, lng }) => {
  pbf.writeSVarintField(1, id);
  pbf.writeSVarintField(8, Math.round(lat * unitsPerDegree));
  pbf.writeSVarintField(9, Math.round(lng * unitsPerDegree));
};

const writeWay: WriteElement<OsmWay> = (pbf, { id, refs }) => {
  pbf.writeVarintField(1, id);
  pbf.writePackedSVarint(8, deltas(refs));
};

const writeRelation: WriteElement<OsmRelation> = (pbf, relation, pool) => {
  const { id, members } = relation;
  const roles = members.map(({ role }) => pool.idOf(role));
  const types = members.map(({ type }) => memberTypes[type]);
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(8, roles);
  pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
  pbf.writePackedVarint(10, types);
};

function* dataBlocks<T extends OsmElement>(
  elements: T[],
  groupField: number,
  writeElement: WriteElement<T>,
): Generator<Buffer> {
  for (const inBlock of chunk(elements, elementsPerBlock)) {
    const pool = new TextPool();
    const idOf = (text: string): number => pool.idOf(text);
    const encodeElement = (element: T) =>
      message(pbf => {
        const { tags = {} } = element;
        writeElement(pbf, element, pool);
        pbf.writePackedVarint(2, Object.keys(tags).map(idOf));
        pbf.writePackedVarint(3, Object.values(tags).map(idOf));
      });
    const group = message(pbf => {
      for (const element of inBlock)
        pbf.writeBytesField(groupField, encodeElement(element));
    });
    const texts = message(pbf => {
      for (const text of pool.texts) pbf.writeStringField(1, text);
    });
    const block = message(pbf => {
      pbf.writeBytesField(1, texts);
      pbf.writeBytesField(2, group);
    });
    yield fileBlock('OSMData', block);
  }
}

function fileBlock(type: string, content: Uint8Array): Buffer {
  const blob = message(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function message(writeFields: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  writeFields(pbf);
  return pbf.finish();
}

const deltas = (values: number[]): number[] =>
  values.map((value, index) => value - (values[index - 1] ?? 0));
