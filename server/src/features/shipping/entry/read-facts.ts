import type { StockEntryKind, StockLine, StockLineFacts } from '@iol/domain';
import { sql } from 'kysely';
import { isRecalled } from '../../../db/fragments';
import { lockUnits } from '../../../ledger';
import type { Scope } from '../../../scope';

const knownSerial = sql`case when unit.id is not null then (
  select json_build_object('id', unit.id, 'clientId', unit.client_id, 'status', unit.status, 'saleable', unit.saleable,
    'lot', unit.lot, 'expiry', unit.expiry, 'wasHere', bool_or(event.client_id = line.client_id),
    'hadDocument', bool_or(event.type in ('shipped', 'received') and event.note = line.document) is true,
    'corrected', bool_or(event.type = 'corrected'))
  from stock_event event where event.stock_item_id = unit.id) end`;

async function selectFacts({ db }: Scope, lines: StockLine[]): Promise<Map<number, StockLineFacts>> {
  const column = (field: keyof StockLine): unknown[] => lines.map((line) => line[field] || null);
  const lots = lines.map(({ lot }) => lot?.toUpperCase() || null);
  // `limit 1` keeps each look-up on its index: a hash join would read every unit again for each batch.
  const { rows } = await sql<StockLineFacts & { index: number }>`
    select position::integer - 1 as index, ${knownSerial} as unit, entry.quantities as entered, recalled
    from unnest(${column('clientId')}::uuid[], ${column('productId')}::uuid[], ${column('serial')}::text[],
      ${lots}::text[], ${column('expiry')}::date[], ${column('document')}::text[], ${column('order')}::bigint[])
      with ordinality as line (client_id, product_id, serial, lot, expiry, document, order_number, position)
    left join lateral (select * from stock_item where serial = line.serial and product_id = line.product_id limit 1) unit on true
    left join lateral (
      select array_agg(qty) as quantities from lot_entry, unnest(quantities) as qty
      where line.serial is null and (order_number = line.order_number) is not false
        and (client_id, document, product_id, lot) = (line.client_id, line.document, line.product_id, line.lot)
    ) entry on true,
    lateral (select line.product_id, line.serial, coalesce(unit.lot, line.lot) as lot, line.expiry) label,
    lateral (select ${isRecalled('label')} as recalled) recalls
    where unit.id is not null or entry.quantities is not null or recalled
  `.execute(db);
  return new Map(rows.map((facts) => [facts.index, facts]));
}

/** What is on record about the lines, by their place in the list. Returned units that may ship again are locked. */
export async function readFacts(
  scope: Scope,
  kind: StockEntryKind,
  lines: StockLine[],
): Promise<Map<number, StockLineFacts>> {
  const facts = await selectFacts(scope, lines);
  const returned = [...facts.values()].flatMap(({ unit }) =>
    unit?.status === 'returned' && !unit.hadDocument ? unit.id : [],
  );
  if (kind === 'stock' || returned.length === 0) return facts;
  await lockUnits(scope, returned);
  return selectFacts(scope, lines);
}
