import { Readable } from 'node:stream';
import type { Point } from '@cargo-ride/contract';
import Papa from 'papaparse';
import { RegionError } from '../region-error';
import { columnName, type CsvHeader, findHeader } from './csv-header';
import { assertUsable, type Reading } from './reading';
import { cutShort, readText } from './text-file';
import { faultOfPoint, readDecimal } from './values';

type Cells = Partial<Record<string, string>>;
/** Takes a row, or returns why it cannot. */
type RowTaker = (point: Point, cells: Cells) => string | undefined;

interface Row {
  line: number;
  values: string[];
}

/** Past this, a row can only be the rest of the file inside an open quote. */
const maxRowLength = 4_000_000;

const openQuote = (file: string, line: number): RegionError =>
  new RegionError(
    `${file}, line ${line}: a quote is not closed. The file is truncated, or a quote inside a field is not doubled.`,
  );

async function readOpening(file: string): Promise<string> {
  for await (const piece of readText(file)) return piece;
  return '';
}

/** Visits the header and the rows under it. A blank one comes last only if the last line is finished. */
function forEachRow(
  { file, onBytesRead }: Reading,
  header: CsvHeader,
  newline: '\n' | '\r',
  visit: (row: Row) => void,
): Promise<void> {
  let { line, offset } = header;
  let rowLength = 0;
  async function* pieces(): AsyncGenerator<string> {
    for await (const piece of readText(file, onBytesRead)) {
      rowLength += piece.length;
      if (rowLength > maxRowLength) throw openQuote(file, line);
      yield piece.slice(offset);
      offset = 0;
    }
    yield newline;
  }

  const input = Readable.from(pieces());
  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(input, {
      delimiter: header.delimiter,
      newline,
      step({ data: values, errors }) {
        if (errors.length > 0) throw openQuote(file, line);
        visit({ line, values });
        line += values.join('').split(newline).length;
        rowLength = 0;
      },
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => input.destroy());
}

const isBlank = (values: string[]): boolean =>
  values.every(value => !value.trim());

const holdsData = ({ line, values }: Row, header: CsvHeader): boolean =>
  line > header.line &&
  !isBlank(values) &&
  // Files joined end to end repeat their header.
  !values.every((value, index) => columnName(value) === header.columns[index]);

function takeRow(
  values: string[],
  columns: string[],
  take: RowTaker,
): string | undefined {
  if (!isBlank(values.slice(columns.length))) {
    return 'the row has more fields than the header';
  }
  const cells: Cells = {};
  columns.forEach((column, index) => (cells[column] ??= values[index]));
  const point = { lat: readDecimal(cells.lat), lng: readDecimal(cells.lon) };
  return faultOfPoint(point) ?? take(point, cells);
}

/** Streams a CSV file of points, as a program or a spreadsheet saved it. */
export async function readPointRows(
  reading: Reading,
  required: string[],
  take: RowTaker,
): Promise<void> {
  const { file, skipped } = reading;
  const opening = await readOpening(file);
  const header = findHeader(file, opening, ['lon', 'lat', ...required]);
  const newline = opening.includes('\n') ? '\n' : '\r';
  let goodRows = 0;
  let lastRow: Row | undefined;

  await forEachRow(reading, header, newline, row => {
    lastRow = row;
    if (!holdsData(row, header)) return;
    const fault = takeRow(row.values, header.columns, take);
    if (fault) skipped.add(fault, `line ${row.line}`);
    else goodRows += 1;
  });

  if (
    lastRow &&
    holdsData(lastRow, header) &&
    lastRow.values.length < header.columns.length
  ) {
    throw cutShort(file, `line ${lastRow.line} stops in the middle of a row`);
  }
  assertUsable(reading, goodRows);
}
