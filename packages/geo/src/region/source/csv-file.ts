import type { Point } from '@cargo-ride/contract';
import { fieldsOf, readHeader } from './csv-header';
import { isBlank, takeRows } from './csv-rows';
import type { Reading } from './reading';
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

/** Streams a CSV file of points, as a program or a spreadsheet saved it. */
export async function readPointRows<Column extends string>(
  reading: Reading,
  { required, optional, pointOf, take }: CsvLayout<Column>,
): Promise<void> {
  const header = await readHeader(reading.file, required);
  const fields = fieldsOf(reading, header, [...required, ...optional]);
  await takeRows(reading, header, values => {
    if (!isBlank(values.slice(header.headings.length)))
      return 'the row has more fields than the header';
    const cells: Cells<Column> = {};
    for (const { column, index } of fields) cells[column] = values[index];
    const point = pointOf(cells);
    return faultOfPoint(point) ?? take(point, cells);
  });
  reading.assertUsable();
}
