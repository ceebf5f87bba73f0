export const pageSize = 20;

/** One more than a page shows whether another follows. */
export const rowsForPage = pageSize + 1;

export function pageOf<Row>(
  rows: Row[],
  cursorOf: (row: Row) => string,
): { items: Row[]; nextCursor: string | null } {
  const items = rows.slice(0, pageSize);
  const last = items.at(-1);
  return {
    items,
    nextCursor: last && rows.length > pageSize ? cursorOf(last) : null,
  };
}
