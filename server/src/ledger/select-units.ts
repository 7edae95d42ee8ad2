import type { Day, Product, Unit } from '@iol/domain';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { isRecalled } from '../db/fragments';
import type { DB } from '../db/schema.generated';
import type { Scope } from '../scope';

export type UnitQuery = SelectQueryBuilder<DB & { unit: DB['stockItem'] }, 'unit' | 'product' | 'warehouse', Unit>;

/** Units as the API sends them: the chosen client's for a member, and everyone's for the supplier. */
export function selectUnits({ db, client }: Pick<Scope, 'db' | 'client'>): UnitQuery {
  const units = db
    .selectFrom('stockItem as unit')
    .innerJoin('product', 'product.id', 'unit.productId')
    .innerJoin('warehouse', 'warehouse.id', 'unit.warehouseId')
    .select(['unit.id', 'product.gtin', 'unit.serial', 'unit.lot', 'unit.expiry', 'unit.status', 'unit.heldFor'])
    .select(['unit.warehouseId', 'warehouse.name as warehouseName', isRecalled('unit').as('recalled')])
    .select(sql<Product>`product_json(product)`.as('product'));
  return client ? units.where('unit.clientId', '=', client.id) : units;
}

/** Whether `unit` is free to be used on that day. */
export const isAvailable = (day: Day | Expression<Day>): RawBuilder<boolean> =>
  sql`(unit.status = 'in_stock' and unit.expiry >= ${day} and not ${isRecalled('unit')})`;
