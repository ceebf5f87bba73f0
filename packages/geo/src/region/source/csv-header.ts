import { minBy } from 'es-toolkit';
import Papa from 'papaparse';
import { RegionError } from '../region-error';
import type { Reading } from './reading';
import { readText } from './text-file';

export interface CsvHeader {
  /** Counted from 1. Titles and blank lines may come before it. */
  line: number;
  delimiter: string;
  /** As the file has them, in lower case. */
  headings: string[];
}

const delimiters = [',', ';', '\t', '|'];
const maxHeaderLine = 20;
const synonyms: Partial<Record<string, string[]>> = {
  lon: ['lng', 'longitude'],
  lat: ['latitude'],
  number: ['house_number', 'housenumber'],
  city: ['town', 'municipality'],
  postcode: ['postal_code', 'postalcode', 'post_code', 'zip'],
};

export const headingOf = (cell: string): string =>
  cell
    .toLowerCase()
    .replaceAll('"', '')
    .trim()
    .replace(/[\s-]+/g, '_');

/** The headings that stand for a column. Synonyms count only where its own name is absent. */
function headingsFor(column: string, { headings }: CsvHeader): string[] {
  const names = headings.includes(column) ? [column] : synonyms[column];
  return headings.filter(heading => names?.includes(heading));
}

async function readOpening(file: string): Promise<string> {
  for await (const piece of readText(file)) return piece;
  return '';
}

/** Finds the line and the delimiter that give the required columns. */
export async function readHeader(
  file: string,
  required: string[],
): Promise<CsvHeader> {
  const opening = await readOpening(file);
  if (!opening.trim()) throw new RegionError(`${file} is empty.`);
  const missingFrom = (header: CsvHeader): string[] =>
    required.filter(column => headingsFor(column, header).length === 0);
  const candidates = opening
    .split(/\r\n?|\n/, maxHeaderLine)
    .flatMap((text, index) =>
      delimiters.map(delimiter => {
        const [cells = []] = Papa.parse<string[]>(text, { delimiter }).data;
        return { line: index + 1, delimiter, headings: cells.map(headingOf) };
      }),
    );
  const header = minBy(candidates, one => missingFrom(one).length)!;

  const missing = missingFrom(header);
  if (missing.length > 0) {
    throw new RegionError(
      `${file} has no column named ${missing.join(' or ')}. It needs a header row with ${required.join(', ')}.`,
    );
  }
  const repeated = required.find(one => headingsFor(one, header).length > 1);
  if (repeated) {
    throw new RegionError(
      `${file} has two columns named ${repeated}. Remove one.`,
    );
  }
  return header;
}

/** Finds the wanted columns, and tells the operator of those that are renamed or left over. */
export function fieldsOf<Column extends string>(
  reading: Reading,
  header: CsvHeader,
  wanted: Column[],
): { column: Column; index: number }[] {
  const { headings } = header;
  const fields = wanted.flatMap(column => {
    const [heading] = headingsFor(column, header);
    return heading ? { column, heading, index: headings.indexOf(heading) } : [];
  });
  const renamed = fields
    .filter(({ column, heading }) => heading !== column)
    .map(({ column, heading }) => `${heading} as ${column}`);
  const unused = headings.filter(
    (heading, index) => heading && !fields.some(one => one.index === index),
  );
  if (renamed.length > 0) reading.note(`read ${renamed.join(', ')}.`);
  if (unused.length > 0)
    reading.note(`columns not used: ${unused.join(', ')}.`);
  return fields;
}
