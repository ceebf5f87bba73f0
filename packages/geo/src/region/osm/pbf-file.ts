import { type FileHandle, open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { RegionError } from '../region-error';
import { cutShort } from '../source/text-file';

export type Tags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  tags?: Tags;
  lat: number;
  lon: number;
}

interface OsmWay {
  type: 'way';
  id: number;
  tags?: Tags;
  refs: number[];
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  tags?: Tags;
  members: { type: OsmElement['type']; ref: number; role: string }[];
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Where one compressed block lies in the file. */
interface Block {
  type: string;
  start: number;
  bytes: number;
}

// Limits set by the format: https://wiki.openstreetmap.org/wiki/PBF_Format
const maxHeaderBytes = 2 ** 16;
const maxBlockBytes = 2 ** 25;
const lengthBytes = 4;

async function readAt(
  handle: FileHandle,
  start: number,
  bytes: number,
): Promise<Buffer> {
  const { buffer } = await handle.read(Buffer.alloc(bytes), 0, bytes, start);
  return buffer;
}

async function blockAt(handle: FileHandle, offset: number): Promise<Block> {
  const headerBytes = (
    await readAt(handle, offset, lengthBytes)
  ).readUInt32BE();
  if (headerBytes > maxHeaderBytes)
    throw new Error('a block header is too long');
  const header = await readAt(handle, offset + lengthBytes, headerBytes);
  return new PbfReader(header).readFields(
    (field, block, reader) => {
      if (field === 1) block.type = reader.readString();
      if (field === 3) block.bytes = reader.readVarint();
    },
    { type: '', start: offset + lengthBytes + headerBytes, bytes: 0 },
  );
}

async function listDataBlocks(
  file: string,
  handle: FileHandle,
): Promise<Block[]> {
  const { size } = await handle.stat();
  if (size === 0) throw new RegionError(`${file} is empty.`);
  if (!(await readAt(handle, 0, 32)).includes('OSMHeader')) {
    throw new RegionError(
      `${file} is not in OpenStreetMap's PBF format. Download it again, or convert XML with "osmium cat".`,
    );
  }
  const blocks: Block[] = [];
  for (let offset = 0; offset < size;) {
    const block = await blockAt(handle, offset);
    offset = block.start + block.bytes;
    if (offset > size) throw cutShort(file, 'it ends in the middle of a block');
    if (block.type === 'OSMData') blocks.push(block);
  }
  return blocks;
}

async function unpack(
  handle: FileHandle,
  { start, bytes }: Block,
): Promise<Buffer> {
  const { raw, zipped } = new PbfReader(
    await readAt(handle, start, bytes),
  ).readFields<{
    raw?: Uint8Array;
    zipped?: Uint8Array;
  }>((field, blob, reader) => {
    if (field === 1) blob.raw = reader.readBytes();
    if (field === 3) blob.zipped = reader.readBytes();
  }, {});
  if (raw) return Buffer.from(raw);
  if (!zipped) throw new Error('a block is not compressed with zlib');
  return promisify(inflate)(zipped, {
    maxOutputLength: maxBlockBytes,
    chunkSize: 2 ** 18,
  });
}

/**
 * An extract's elements in batches, from the file's end to its start. The
 * parser's own stream only runs forwards, and its errors cannot be caught.
 */
export async function* readBackwards(
  file: string,
  onBytesRead: (bytes: number) => void,
): AsyncGenerator<OsmElement[]> {
  const handle = await open(file);
  const options = new OSMTransform();
  try {
    for (const block of (await listDataBlocks(file, handle)).reverse()) {
      const elements = parse(
        await unpack(handle, block),
        options,
      ) as OsmElement[];
      yield elements.reverse();
      onBytesRead(block.bytes);
    }
  } catch (cause) {
    if (cause instanceof RegionError) throw cause;
    throw new RegionError(
      `${file} is damaged (${(cause as Error).message}). Download it again.`,
      { cause },
    );
  } finally {
    await handle.close();
  }
}
