import type { Surgery } from '@iol/contract';
import type { Day, Product } from '@iol/domain';
import { sql } from 'kysely';
import { anyOf } from '../../db/fragments';
import { isAvailable } from '../../ledger';
import type { ClientScope } from '../../scope';

export interface StockedInjector {
  id: string;
  model: string;
  shelves: { warehouseName: string; qty: number }[];
}

/** Any one of these injectors will do for each of that many surgeries. */
export interface InjectorNeed {
  injectors: StockedInjector[];
  surgeryIds: Set<string>;
}

/** The injectors that fit a planned lens, with the units that will be usable on the day. */
export function readInjectors({ db, client }: ClientScope, surgeries: Surgery[], day: Day): Promise<StockedInjector[]> {
  const shelves = sql<StockedInjector['shelves']>`(
    select coalesce(json_agg(json_build_object('warehouseName', name, 'qty', qty) order by name), '[]') from (
      select warehouse.name, count(*) as qty from stock_item unit join warehouse on warehouse.id = unit.warehouse_id
      where unit.client_id = ${client.id} and unit.product_id = product.id and ${isAvailable(day)}
      group by warehouse.name) shelf)`;
  const ids = surgeries.flatMap(({ plan }) => plan.flatMap(({ product }) => product.injectorIds));
  return db
    .selectFrom('product')
    .select(['id', 'model', shelves.as('shelves')])
    .where('id', '=', anyOf(ids))
    .orderBy('model')
    .execute();
}

export const injectorsOf = (lens: Product, stocked: StockedInjector[]): StockedInjector[] =>
  lens.preloaded ? [] : stocked.filter(({ id }) => lens.injectorIds.includes(id));

export const nameInjectors = (injectors: StockedInjector[]): string => injectors.map(({ model }) => model).join(' / ');

export function injectorNeeds(surgeries: Surgery[], stocked: StockedInjector[]): InjectorNeed[] {
  const needs = new Map<string, InjectorNeed>();
  for (const surgery of surgeries) {
    for (const { product } of surgery.plan) {
      const injectors = injectorsOf(product, stocked);
      const key = injectors.map(({ id }) => id).join();
      if (key) needs.set(key, { injectors, surgeryIds: new Set(needs.get(key)?.surgeryIds).add(surgery.id) });
    }
  }
  return [...needs.values()];
}
