import type { Recall } from '@iol/contract';
import { shelfStatuses, type Optics } from '@iol/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { hasStatus } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { DB } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, found, type Scope } from '../../scope';
import { readReachedClients, underOpenRecalls } from './reach';

const itsProducts = sql`product where product.id in (select unnest(product_ids))`;

const modelsAndProducts = sql<Optics[]>`to_json(array(
  select json_build_object('model', model, 'dioptre', dioptre::text, 'cylinder', cylinder::text) from (
    select distinct model, case when not whole then dioptre end as dioptre, case when not whole then cylinder end as cylinder
    from (
      select *, bool_and(id in (select unnest(product_ids))) over (partition by model) as whole
      from product where model in (select model from ${itsProducts})
    ) sibling where id in (select unnest(product_ids))
  ) named order by model, named.dioptre, named.cylinder))`;

export const selectRecalls = ({ db }: Scope): SelectQueryBuilder<DB, 'recall', Recall> =>
  db
    .selectFrom('recall')
    .select(['id', 'reference', 'instruction', 'expiryFrom', 'expiryTo', 'openedAt', 'liftedAt'])
    .select([
      sql<string>`coalesce(amended_at, opened_at)`.as('changedAt'),
      modelsAndProducts.as('products'),
      sql<string[]>`coalesce(lots, '{}')`.as('lots'),
      sql<number>`coalesce(cardinality(serials), 0)`.as('serialCount'),
    ]);

export async function listRecalls(scope: Scope, { after }: Given<'listRecalls'>): Answer<'listRecalls'> {
  const order = sql`lifted_at is null, opened_at, id`;
  let query = selectRecalls(scope).orderBy(sql`(${order})`, 'desc');
  if (after) query = query.where(sql<boolean>`(${order}) < (select ${order} from recall where id = ${after})`);
  return accept(await readPage(query));
}

export async function getRecall(scope: Scope, { id }: Given<'getRecall'>): Answer<'getRecall'> {
  const recall = await selectRecalls(scope)
    .select(
      sql<string[]>`array(select gtin from ${itsProducts} and not of_any_product order by model, dioptre, cylinder)`.as(
        'gtins',
      ),
    )
    .select(sql<string[]>`coalesce(serials, '{}')`.as('serials'))
    .where('id', '=', id)
    .executeTakeFirst();
  return found(recall && { ...recall, clients: await readReachedClients(scope, id) });
}

export async function countRecalledStock({ db }: Scope): Answer<'countRecalledStock'> {
  const count = sql<number>`(
    select count(distinct id)::int from ${underOpenRecalls} where ${hasStatus([...shelfStatuses, 'in_transit'])})`;
  return accept(await db.selectNoFrom(count.as('count')).executeTakeFirstOrThrow());
}

export async function listRecallableProducts({ db }: Scope): Answer<'listRecallableProducts'> {
  const products = db.selectFrom('product').select(['gtin', 'model', 'dioptre', 'cylinder']);
  return accept({ items: await products.orderBy(sql`model, dioptre, cylinder nulls first`).execute() });
}
