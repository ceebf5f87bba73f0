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
  hasOpenQuote: boolean;
}

async function readOpening(file: string): Promise<string> {
  for await (const piece of readText(file)) return piece;
  return '';
}

function forEachRow(
  text: AsyncIterable<string>,
  format: { delimiter: string; newline: '\n' | '\r' },
  visit: (row: Row) => void,
): Promise<void> {
  const input = Readable.from(text);
  let line = 1;
  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(input, {
      ...format,
      step({ data: values, errors }) {
        visit({ line, values, hasOpenQuote: errors.length > 0 });
        line += values.join('').split(format.newline).length;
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
  const { file, skipped, onBytesRead } = reading;
  const opening = await readOpening(file);
  const header = findHeader(file, opening, ['lon', 'lat', ...required]);
  const newline = opening.includes('\n') ? '\n' : '\r';
  let goodRows = 0;
  let lastRow: Row | undefined;

  // The added line break leaves a blank last row only after a finished line.
  async function* text(): AsyncGenerator<string> {
    yield* readText(file, onBytesRead);
    yield newline;
  }

  await forEachRow(text(), { delimiter: header.delimiter, newline }, row => {
    lastRow = row;
    if (row.hasOpenQuote) {
      throw new RegionError(
        `${file}, line ${row.line}: a quote is not closed. The file is truncated, or a quote inside a field is not doubled.`,
      );
    }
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
