import type { Output } from '@iol/contract';
import { warehouseStatuses } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import { hasStatus, labelStartsWith } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { selectUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { anyPackagingOf } from '../catalogue';

const label = sql`coalesce(serial, lot)`;
export const byExpiry = sql`expiry, ${label}`;
const byLabel = sql`${label}, expiry`;

interface Listing {
  matching: RawBuilder<unknown>;
  order: RawBuilder<unknown>;
  after: string | undefined;
}

/** A page of units, where those with no serial are one entry for each lot, warehouse and status. */
export function readEntries(
  scope: ClientScope,
  { matching, order, after }: Listing,
): Promise<Output<'searchInventory'>> {
  const pastCursor = after
    ? sql`where (${order}, id) > (select ${order}, id from stock_item where id = ${after} and client_id = ${scope.client.id})`
    : sql``;
  // The limit goes inside, so that only one page of units is joined and checked for recalls.
  const entries = (limit: number): RawBuilder<{ id: string; qty: number; place: number }> => sql`(
    select id, qty, row_number() over (order by ${order}, id) as place
    from (
      select min(id::text collate "C")::uuid as id, count(*)::int as qty, expiry, serial, lot
      from stock_item unit where client_id = ${scope.client.id} and (${matching})
      group by expiry, serial, lot, product_id, warehouse_id, status
    ) grouped ${pastCursor}
    order by ${order}, id limit ${sql.lit(limit)})`;

  return readPage({
    limit: (rows) =>
      selectUnits(scope)
        .innerJoin(entries(rows).as('entry'), 'entry.id', 'unit.id')
        .select('entry.qty')
        .orderBy('entry.place'),
  });
}

export async function listUnitsOfPower(
  scope: ClientScope,
  { warehouseId, productId, after }: Given<'listUnitsOfPower'>,
): Answer<'listUnitsOfPower'> {
  const matching = sql`warehouse_id = ${warehouseId} and ${hasStatus(warehouseStatuses)}
    and product_id = ${anyPackagingOf(productId)}`;
  const [page, warehouse] = await Promise.all([
    readEntries(scope, { matching, order: byExpiry, after }),
    scope.db
      .selectFrom('warehouse')
      .select('id')
      .where((row) => row.and({ id: warehouseId, clientId: scope.client.id }))
      .executeTakeFirst(),
  ]);
  return warehouse ? accept(page) : refuse('not_found');
}

export async function listMissingOrDamaged(
  scope: ClientScope,
  { after }: Given<'listMissingOrDamaged'>,
): Answer<'listMissingOrDamaged'> {
  return accept(await readEntries(scope, { matching: hasStatus(['missing', 'damaged']), order: byLabel, after }));
}

export async function searchInventory(
  scope: ClientScope,
  { text, after }: Given<'searchInventory'>,
): Answer<'searchInventory'> {
  return accept(await readEntries(scope, { matching: labelStartsWith(text), order: byLabel, after }));
}
