import { markdownTable } from 'markdown-table';

const cellText = (value: unknown): string =>
  value instanceof Date ? value.toISOString() : String(value ?? '');

/** Prints rows under their keys. */
export function printTable(rows: object[], whenEmpty: string): void {
  const [first] = rows;
  const cells = rows.map(row => Object.values(row).map(cellText));
  console.log(
    first ? markdownTable([Object.keys(first), ...cells]) : whenEmpty,
  );
}
