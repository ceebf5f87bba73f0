import Papa from 'papaparse';
import { RegionError } from '../region-error';
import { type CsvHeader, headingOf } from './csv-header';
import type { Reading } from './reading';
import { cutShort, readText } from './text-file';

/** Past this, a line is no row, and would only fill the memory. */
const maxLineLength = 4_000_000;
const maxLinesInRow = 50;

export const isBlank = (values: string[]): boolean =>
  values.every(value => !value.trim());

/** Nothing while a quote is unpaired. */
function parseRow(text: string, delimiter: string): string[] | undefined {
  if (text.split('"').length % 2 === 0) return undefined;
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
  });
  return errors.length > 0 ? undefined : (data[0] ?? []);
}

/** A file's lines, a piece at a time. The last is empty unless the file ends in the middle of one. */
async function* readLines({
  file,
  onBytesRead,
}: Reading): AsyncGenerator<string[]> {
  let unfinished = '';
  for await (const piece of readText(file, onBytesRead)) {
    // A CR at the piece's end may be half of a CRLF.
    const lines = (unfinished + piece).split(/\r\n|\n|\r(?!$)/);
    unfinished = lines.pop()!;
    if (unfinished.length > maxLineLength)
      throw new RegionError(
        `${file} is damaged: it has a line that does not end. Export it again.`,
      );
    yield lines;
  }
  yield unfinished.split('\r');
}

/**
 * Offers each row under the header to `take`, which returns why it cannot. Rows are parsed one
 * by one, since in a parser's own stream a stray quote would take the rest of the file into its field.
 */
export async function takeRows(
  reading: Reading,
  { delimiter, headings, line: headerLine }: CsvHeader,
  take: (values: string[]) => string | undefined,
): Promise<void> {
  const hasEveryField = (text: string): boolean =>
    text.split(delimiter).length >= headings.length;
  // Files joined end to end repeat their header.
  const holdsData = (values: string[]): boolean =>
    !isBlank(values) &&
    values.some((value, index) => headingOf(value) !== headings[index]);

  let line = 0;
  let lastText = '';
  /** The lines before this one of a row whose quote is still open. */
  let open: string[] = [];

  function skipOpen(): void {
    const first = line - open.length;
    open.forEach((text, index) => {
      if (text) reading.tally('line', first + index, 'a quote is not closed');
    });
    open = [];
  }

  function takeLine(text: string): void {
    const isNextRow =
      open.length > 0 && hasEveryField(open.join('')) && hasEveryField(text);
    if (isNextRow || open.length === maxLinesInRow) skipOpen();
    lastText = [...open, text].join('\n');
    const values = parseRow(lastText, delimiter);
    if (!values) return void open.push(text);
    if (holdsData(values))
      reading.tally('line', line - open.length, take(values));
    open = [];
  }

  for await (const lines of readLines(reading)) {
    for (const text of lines) if (++line > headerLine) takeLine(text);
  }
  if (lastText.trim() && !hasEveryField(lastText))
    throw cutShort(reading.file, `line ${line} stops in the middle of a row`);
  line += 1;
  skipOpen();
}
