import { subjectKinds, type LoggedChange, type SubjectKind } from '@iol/contract';
import { describeProduct, type Optics } from '@iol/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';

export type NamedRecord = LoggedChange['subjects'][number] & {
  fields: Record<string, unknown> & { clientId?: string };
};

/** What people call a row of each table, in SQL. */
const nameIn: Record<SubjectKind, string> = {
  client: 'name',
  warehouse: 'name',
  address: `line1 || ', ' || city`,
  app_user: `case full_name when email then email else full_name || ' (' || email || ')' end`,
  api_token: 'name',
  product: 'model',
  lens_order: 'number::text',
  shipment: 'document',
  receiving_difference: 'coalesce(serial, lot, gtin)',
  stock_item: 'coalesce(serial, lot)',
  loss: '(select coalesce(serial, lot) from stock_item where stock_item.id = stock_item_id)',
  return_request: 'number::text',
  return_line: 'coalesce(serial, lot)',
  invoice: 'number',
  delivery_note: 'number',
  recall: 'reference',
};

const withInjectors = `|| jsonb_build_object('injectors',
  array(select i.gtin from product i where i.id = any (record.injector_ids) order by i.gtin))`;

const everyTable = sql.raw(
  subjectKinds
    .map(
      (kind, place) => `select ${place} as place, '${kind}' as kind, id, ${nameIn[kind]} as name,
        to_jsonb(record) ${kind === 'product' ? withInjectors : ''} as fields
        from ${kind} record where id = any (wanted.ids)`,
    )
    .join(' union all '),
);

/** The rows with these ids, whichever tables hold them. */
export async function readRecords(db: Db, ids: string[], clientCode?: string): Promise<NamedRecord[]> {
  if (ids.length === 0 && !clientCode) return [];
  const { rows } = await sql<NamedRecord & { fields: Optics }>`
    select kind, id, name, fields
    from (select ${ids}::uuid[] || array(select id from client where code = ${clientCode ?? null}) as ids offset 0) wanted,
      lateral (${everyTable}) found
    order by place, name`.execute(db);
  return rows.map((row) => (row.kind === 'product' ? { ...row, name: describeProduct(row.fields) } : row));
}
