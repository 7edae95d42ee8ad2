import { sql } from 'kysely';
import type { Answer } from '../../http/handler';
import { isAvailable } from '../../ledger';
import { accept, type ClientScope } from '../../scope';
import { productColumns } from './find-product';
import { packagingsOf } from './packagings';

// The boxes of a retired packaging can still be reserved, through the one that took its place.
const successor = sql<string>`(
  select id from ${packagingsOf(sql.ref('stocked.productId'))} where retired_at is null order by gtin desc limit 1)`;

export async function listCatalogue({ db, client, today, settings }: ClientScope): Answer<'listCatalogue'> {
  const stocked = db
    .selectFrom('stockItem as unit')
    .select((eb) => ['productId', eb.fn.countAll().as('units')])
    .where('clientId', '=', client.id)
    .where(isAvailable(today))
    .groupBy('productId');
  const shelf = db
    .selectFrom(stocked.as('stocked'))
    .innerJoin('product', 'product.id', 'productId')
    .select(sql<string>`case when retired_at is null then product.id else ${successor} end`.as('productId'))
    .select((eb) => eb.fn.sum('units').as('units'))
    .groupBy(sql`1`);

  const items = await db
    .selectFrom('product')
    .leftJoin(shelf.as('shelf'), 'shelf.productId', 'product.id')
    .select([...productColumns, sql<number>`coalesce(shelf.units, 0)::int`.as('available')])
    .where('retiredAt', 'is', null)
    .orderBy('model')
    .orderBy('dioptre')
    .orderBy('cylinder')
    .execute();
  return accept({ items, leadDays: settings.RESTOCK_LEAD_DAYS });
}
