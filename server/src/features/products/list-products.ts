import type { ListedProduct } from '@iol/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { hasWords } from '../../db/has-words';
import { readPage } from '../../db/paging';
import type { DB } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';
import { productColumns } from '../catalogue';

const order = sql`model, coalesce(dioptre, 0), coalesce(cylinder, 0), id`;
const powers = sql`concat_ws(' ', to_char(dioptre, 'FMS90.00'), to_char(cylinder, 'FMS90.00'))`;
const description = sql<string>`concat_ws(' ', model, ${powers}, replace(${powers}, '.', ','))`;

// A short number is a power, and would be found in most GTINs.
const PART_OF_GTIN = /^\d{5,}$/;

function selectProducts({ db }: Scope): SelectQueryBuilder<DB, 'product', ListedProduct> {
  return db
    .selectFrom('product')
    .select(productColumns)
    .select(sql<ListedProduct['status']>`case when retired_at is null then 'active' else 'retired' end`.as('status'))
    .orderBy(order);
}

export async function listProducts(scope: Scope, filter: Given<'listProducts'>): Answer<'listProducts'> {
  const { search, kind, status, after } = filter;
  let query = selectProducts(scope);
  if (search) {
    const text = PART_OF_GTIN.test(search) ? sql<string>`concat_ws(' ', gtin, model)` : description;
    query = query.where(hasWords(text, search));
  }
  if (kind) query = query.where('kind', '=', kind);
  if (status) query = query.where('retiredAt', status === 'active' ? 'is' : 'is not', null);
  if (after) query = query.where(sql<boolean>`(${order}) > (select ${order} from product where id = ${after})`);
  return accept(await readPage(query));
}

const onlyOneFor = sql<string[]>`array(
  select distinct lens.model from product lens
  where product.id = any(lens.injector_ids) and lens.retired_at is null and not lens.preloaded and not exists (
    select from product other where other.id = any(lens.injector_ids) and other.id <> product.id and other.retired_at is null)
  order by lens.model)`.as('onlyOneFor');

export async function listInjectors(scope: Scope): Answer<'listInjectors'> {
  return accept({ items: await selectProducts(scope).select(onlyOneFor).where('kind', '=', 'injector').execute() });
}
