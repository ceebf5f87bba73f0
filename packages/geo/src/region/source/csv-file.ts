import type { Point } from '@cargo-ride/contract';
import { type CsvHeader, findHeader } from './csv-header';
import { forEachRow, isBlank } from './csv-rows';
import { assertUsable, type Reading } from './reading';
import { readText } from './text-file';
import { faultOfPoint } from './values';

export type Cells<Column extends string> = Partial<Record<Column, string>>;

/** One kind of CSV file, whose every row is something at a point. */
interface CsvLayout<Column extends string> {
  required: Column[];
  optional: Column[];
  pointOf(cells: Cells<NoInfer<Column>>): Point;
  /** Takes a row, or returns why it cannot. */
  take(point: Point, cells: Cells<NoInfer<Column>>): string | undefined;
}

async function readOpening(file: string): Promise<string> {
  for await (const piece of readText(file)) return piece;
  return '';
}

function noteColumns(
  { note }: Reading,
  { headings, columns }: CsvHeader,
  used: number[],
): void {
  const renamed = used
    .filter(index => headings[index] !== columns[index])
    .map(index => `${headings[index]} as ${columns[index]}`);
  const unused = headings.filter(
    (heading, index) => heading && !used.includes(index),
  );
  if (renamed.length > 0) note(`read ${renamed.join(', ')}.`);
  if (unused.length > 0) note(`columns not used: ${unused.join(', ')}.`);
}

/** Streams a CSV file of points, as a program or a spreadsheet saved it. */
export async function readPointRows<Column extends string>(
  reading: Reading,
  { required, optional, pointOf, take }: CsvLayout<Column>,
): Promise<void> {
  const { file, skipped } = reading;
  const header = findHeader(file, await readOpening(file), required, optional);
  const used = [...required, ...optional]
    .map(column => ({ column, index: header.columns.indexOf(column) }))
    .filter(({ index }) => index >= 0);
  noteColumns(
    reading,
    header,
    used.map(({ index }) => index),
  );

  function takeRow(values: string[]): string | undefined {
    if (!isBlank(values.slice(header.columns.length)))
      return 'the row has more fields than the header';
    const cells: Cells<Column> = {};
    for (const { column, index } of used) cells[column] = values[index];
    const point = pointOf(cells);
    return faultOfPoint(point) ?? take(point, cells);
  }

  let goodRows = 0;
  await forEachRow(reading, header, (values, line) => {
    const fault = takeRow(values);
    if (fault) skipped.add(fault, `line ${line}`);
    else goodRows += 1;
  });
  assertUsable(reading, goodRows);
}
