export const isIn =
  (...statuses) =>
  ({ status }) =>
    statuses.includes(status);

export const isOnShelf = isIn('in_stock', 'reserved');
export const becomes = (status) => () => ({ status });
export const nothing = () => ({});

/** One command for each variant, named after it. */
export const forEach = (name, variants, build) =>
  Object.fromEntries(variants.map((variant) => [`${name}: ${variant}`, build(variant)]));

/** The query's first row, or ids that name nothing. */
export async function firstRow({ server }, query) {
  const { rows } = await query.execute(server.db);
  return rows[0] ?? { id: crypto.randomUUID(), surgeryId: crypto.randomUUID() };
}
