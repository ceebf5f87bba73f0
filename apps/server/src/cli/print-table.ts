import { markdownTable } from 'markdown-table';

const controls = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

/** Spells out what would move the cursor, begin a line or turn the text around. */
export const printable = (text: string): string =>
  text.replace(controls, control =>
    control === '\n'
      ? '\\n'
      : `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const cellText = (value: unknown): string =>
  value instanceof Date
    ? value.toISOString()
    : printable(String(value ?? '')).replace(/\\*\|/g, '\\|');

/** Prints rows under their keys. */
export function printTable(rows: object[], whenEmpty = ''): void {
  const [first] = rows;
  const cells = rows.map(row => Object.values(row).map(cellText));
  console.log(
    first ? markdownTable([Object.keys(first), ...cells]) : whenEmpty,
  );
}

/** Prints one fact a line, and leaves out the empty ones. */
export function printFacts(facts: Record<string, unknown>): void {
  const given = Object.entries(facts).filter(([, fact]) => fact || fact === 0);
  const width = Math.max(...given.map(([name]) => name.length));
  for (const [name, fact] of given) {
    console.log(`${name.padEnd(width)}  ${printable(String(fact))}`);
  }
}
