import Papa from 'papaparse';
import { RegionError } from '../region-error';

export interface CsvHeader {
  /** Counted from 1. Titles and blank lines may come before it. */
  line: number;
  /** How many characters come before that line. */
  offset: number;
  delimiter: string;
  columns: string[];
}

const delimiters = [',', ';', '\t', '|'];
const maxHeaderLine = 20;
const synonyms = new Map([
  ['lng', 'lon'],
  ['longitude', 'lon'],
  ['latitude', 'lat'],
]);

export function columnName(cell: string): string {
  const name = cell
    .toLowerCase()
    .replaceAll('"', '')
    .trim()
    .replace(/[\s-]+/g, '_');
  return synonyms.get(name) ?? name;
}

/** Finds the line and the delimiter that give the required columns. */
export function findHeader(
  file: string,
  opening: string,
  required: string[],
): CsvHeader {
  if (!opening.trim()) throw new RegionError(`${file} is empty.`);
  const missingFrom = ({ columns }: CsvHeader): string[] =>
    required.filter(column => !columns.includes(column));

  const header = [...opening.matchAll(/([^\r\n]*)\r?\n?/g)]
    .slice(0, maxHeaderLine)
    .flatMap(({ 1: text = '', index: offset }, index) =>
      delimiters.map(delimiter => {
        const [cells = []] = Papa.parse<string[]>(text, { delimiter }).data;
        return {
          line: index + 1,
          offset,
          delimiter,
          columns: cells.map(columnName),
        };
      }),
    )
    .reduce((best, next) =>
      missingFrom(next).length < missingFrom(best).length ? next : best,
    );

  const missing = missingFrom(header);
  if (missing.length > 0) {
    throw new RegionError(
      `${file} has no column named ${missing.join(' or ')}. It needs a header row with ${required.join(', ')}.`,
    );
  }
  const repeated = required.find(
    column =>
      header.columns.indexOf(column) < header.columns.lastIndexOf(column),
  );
  if (repeated) {
    throw new RegionError(
      `${file} has two columns named ${repeated}. Remove one.`,
    );
  }
  return header;
}
