import Papa from 'papaparse';
import { RegionError } from '../region-error';

export interface CsvHeader {
  /** Counted from 1. Titles and blank lines may come before it. */
  line: number;
  delimiter: string;
  /** As the file has them, in lower case. */
  headings: string[];
  /** What each heading stands for. */
  columns: string[];
}

const delimiters = [',', ';', '\t', '|'];
const maxHeaderLine = 20;
const synonyms = new Map(
  Object.entries({
    lon: ['lng', 'longitude'],
    lat: ['latitude'],
    number: ['house_number', 'housenumber'],
    city: ['town', 'municipality'],
    postcode: ['postal_code', 'postalcode', 'post_code', 'zip'],
  }).flatMap(([column, others]) => others.map(other => [other, column])),
);

export const headingOf = (cell: string): string =>
  cell
    .toLowerCase()
    .replaceAll('"', '')
    .trim()
    .replace(/[\s-]+/g, '_');

/** Finds the line and the delimiter that give the required columns. */
export function findHeader(
  file: string,
  opening: string,
  required: string[],
  optional: string[],
): CsvHeader {
  if (!opening.trim()) throw new RegionError(`${file} is empty.`);
  const missingFrom = ({ columns }: CsvHeader): string[] =>
    required.filter(column => !columns.includes(column));

  /** A synonym stands in only for a wanted column that the file lacks. */
  function columnOf(heading: string, headings: string[]): string {
    const column = synonyms.get(heading) ?? heading;
    const isWanted = required.includes(column) || optional.includes(column);
    return isWanted && !headings.includes(column) ? column : heading;
  }

  const header = opening
    .split(/\r\n?|\n/, maxHeaderLine)
    .flatMap((text, index) =>
      delimiters.map(delimiter => {
        const [cells = []] = Papa.parse<string[]>(text, { delimiter }).data;
        const headings = cells.map(headingOf);
        const columns = headings.map(heading => columnOf(heading, headings));
        return { line: index + 1, delimiter, headings, columns };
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
