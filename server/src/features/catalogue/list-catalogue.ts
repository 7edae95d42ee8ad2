import { sql } from 'kysely';
import type { Answer } from '../../http/handler';
import { isAvailable } from '../../ledger';
import { accept, type ClientScope } from '../../scope';
import { productColumns } from './find-product';

export async function listCatalogue({ db, client, today, settings }: ClientScope): Answer<'listCatalogue'> {
  const shelf = db
    .selectFrom('stockItem as unit')
    .select((eb) => ['productId', eb.fn.countAll().as('units')])
    .where('clientId', '=', client.id)
    .where(isAvailable(today))
    .groupBy('productId');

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
