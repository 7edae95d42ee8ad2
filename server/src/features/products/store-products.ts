import { randomUUID } from 'node:crypto';
import type { ProductRow } from '@iol/contract';
import type { Product } from '@iol/domain';
import { sql } from 'kysely';
import { changedRecords, mergeRows, refuseRows, storedAs, type Stored } from '../../db/batch';
import { anyOf } from '../../db/fragments';
import { takeTurn } from '../../db/take-turn';
import { upsert } from '../../db/upsert';
import type { Scope } from '../../scope';
import { productColumns } from '../catalogue';
import { watchRecallsOfReported } from '../recalls';
import { checkProducts } from './check-products';

const twoDecimals = (power: ProductRow['dioptre']): ProductRow['dioptre'] => power && Number(power).toFixed(2);

/** Writes equal values alike, so that they compare as equal. */
const tidy = (row: ProductRow): ProductRow => ({
  ...row,
  dioptre: row.kind === 'injector' && Number(row.dioptre) === 0 ? null : twoDecimals(row.dioptre),
  cylinder: Number(row.cylinder) === 0 ? null : twoDecimals(row.cylinder),
  injectors: row.injectors && [...new Set(row.injectors)].sort(),
});

const blank = { dioptre: null, cylinder: null, preloaded: false, injectorIds: [] };

/** A recall of lots or serials that named no product covers those added since. */
async function joinRecalls(scope: Scope, products: Product[]): Promise<void> {
  if (products.length === 0) return;
  const [productIds, gtins] = [products.map(({ id }) => id), products.map(({ gtin }) => gtin)];
  const mailNewlyRecalled = await watchRecallsOfReported(scope, gtins);
  await scope.db
    .updateTable('recall')
    .set({ productIds: sql`product_ids || ${productIds}::uuid[]` })
    .where((recall) => recall.and({ ofAnyProduct: true, liftedAt: null }))
    .execute();
  await mailNewlyRecalled();
}

/** Stores products by GTIN. A lens may name injectors that come anywhere in the same batch. */
export async function storeProducts(scope: Scope, rows: ProductRow[]): Promise<Stored> {
  const { db, language } = scope;
  const { merged, faults: contradictions } = mergeRows(rows.map(tidy), (row) => row.gtin, language);

  await takeTurn(db, 'product');
  const gtins = new Set(merged.flatMap(({ row }) => [row.gtin, ...(row.injectors ?? [])]));
  const known = await db
    .selectFrom('product')
    .select(productColumns)
    .where('gtin', '=', anyOf([...gtins]))
    .execute();
  const byGtin = new Map<string, Product>(
    known.map((product) => [product.gtin, { ...product, injectorIds: product.injectorIds.toSorted() }]),
  );

  const drafts = merged.map(({ index, row: { injectors, ...fields } }) => {
    const before = byGtin.get(fields.gtin);
    const kept = before?.kind === fields.kind ? before : blank;
    return { index, before, injectors, after: { id: before?.id ?? randomUUID(), ...kept, ...fields } };
  });
  for (const { after } of drafts) byGtin.set(after.gtin, after);

  const revisions = drafts.map(({ injectors, after, ...draft }) => {
    const injectorIds = injectors?.map((gtin) => byGtin.get(gtin)?.id ?? gtin).sort() ?? after.injectorIds;
    const strangers = injectors?.filter((gtin) => byGtin.get(gtin)?.kind !== 'injector') ?? [];
    return { ...draft, after: { ...after, injectorIds }, strangers };
  });

  const faults = [...contradictions, ...(await checkProducts(scope, revisions))];
  if (faults.length > 0) return refuseRows(faults);
  await upsert(db, 'product', ['id'], changedRecords<Product>(revisions));
  const added = revisions.flatMap(({ before, after }) => (before ? [] : after));
  await joinRecalls(scope, added);
  return storedAs(rows, revisions);
}
