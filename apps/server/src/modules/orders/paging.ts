export const pageSize = 20;

export async function readPage<Row extends { order: { id: string } }>(query: {
  limit(rows: number): Promise<Row[]>;
}): Promise<{ rows: Row[]; nextCursor: string | null }> {
  // One more than a page shows whether another follows.
  const rows = await query.limit(pageSize + 1);
  const last = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { rows: rows.slice(0, pageSize), nextCursor: last?.order.id ?? null };
}
