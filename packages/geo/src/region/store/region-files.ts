import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isTypedArray } from 'node:util/types';
import { isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import type { RegionData } from '../region';

const columnTypes = { Float64Array, Float32Array, Uint32Array, Uint16Array };

/** A column of numbers. Its file holds the bytes as they lie in memory, so loading copies nothing. */
interface StoredColumn {
  /** Its path in the data, such as `houses.lat`. */
  key: string;
  type: keyof typeof columnTypes;
}

const outlineFile = 'region.json';
const columnFile = (dir: string, key: string): string =>
  path.join(dir, `${key}.bin`);

function* columnsIn(
  value: unknown,
  keys: string[] = [],
): Generator<[string, NodeJS.TypedArray]> {
  if (isTypedArray(value)) yield [keys.join('.'), value];
  if (!isPlainObject(value)) return;
  for (const [key, part] of Object.entries(value))
    yield* columnsIn(part, [...keys, key]);
}

export async function writeRegionFiles(
  dir: string,
  data: RegionData,
): Promise<void> {
  const columns: StoredColumn[] = [];
  for (const [key, column] of columnsIn(data)) {
    await writeFile(columnFile(dir, key), column, { flush: true });
    const type = column.constructor.name as StoredColumn['type'];
    columns.push({ key, type });
  }
  const outline = JSON.stringify({ columns, data }, (_, value: unknown) =>
    ArrayBuffer.isView(value) ? null : value,
  );
  await writeFile(path.join(dir, outlineFile), outline, { flush: true });
}

export async function readRegionFiles(dir: string): Promise<RegionData> {
  const { columns, data } = JSON.parse(
    await readFile(path.join(dir, outlineFile), 'utf8'),
  ) as {
    columns: StoredColumn[];
    data: RegionData;
  };
  for (const { key, type } of columns) {
    const { buffer, byteOffset, length } = await readFile(columnFile(dir, key));
    const Column = columnTypes[type];
    set(
      data,
      key,
      new Column(buffer, byteOffset, length / Column.BYTES_PER_ELEMENT),
    );
  }
  return data;
}
