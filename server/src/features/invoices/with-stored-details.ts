import type { IssuedInvoice } from '@iol/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { lockInvoices } from './read-billing';

/**
 * A table has no column for the invoice that one replaces or corrects, nor for its taxes. So a known invoice keeps
 * the first, and the second while its total stands.
 */
export async function withStoredDetails(db: Db, invoices: IssuedInvoice[]): Promise<IssuedInvoice[]> {
  await lockInvoices(db);
  const column = (field: keyof IssuedInvoice): unknown[] => invoices.map((invoice) => invoice[field]);
  const { rows } = await sql<{ index: number; targets: Partial<IssuedInvoice>; totals: Partial<IssuedInvoice> | null }>`
    select place::integer - 1 as index,
      json_build_object(
        'replaces', case when replaces is not null then cited_number end,
        'corrects', case when replaces is null then cited_number else corrects end
      ) as targets,
      case when invoice.total = given.total then json_build_object('netTotal', net_total::text, 'payable', payable::text,
        'taxes', array(
          select json_build_object('name', name, 'rate', rate::text, 'base', base::text, 'amount', amount::text)
          from invoice_tax where invoice_id = invoice.id order by position
        )) end as totals
    from unnest(${column('clientId')}::uuid[], ${column('number')}::text[], ${column('issuedAt')}::date[],
      ${column('total')}::numeric[]) with ordinality as given (client_id, issuer_number, issued_at, total, place)
    join invoice using (client_id, issuer_number)
    where extract(year from invoice.issued_at) = extract(year from given.issued_at)
  `.execute(db);
  const kept = new Map(rows.map(({ index, targets, totals }) => [index, { ...targets, ...totals }]));
  return invoices.map((invoice, index) => ({ ...invoice, ...kept.get(index) }));
}
