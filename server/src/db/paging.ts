const PAGE_SIZE = 50;

interface Limitable<Row> {
  limit(rows: number): { execute(): Promise<Row[]> };
}

/**
 * One page of an ordered query. `next` is the last row's id: the query for the following page starts after
 * that row's place in the order, which costs the same on every page where an offset would not.
 */
export async function readPage<Row extends { id: string }>(
  query: Limitable<Row>,
): Promise<{ items: Row[]; next: string | null }> {
  const rows = await query.limit(PAGE_SIZE + 1).execute();
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
