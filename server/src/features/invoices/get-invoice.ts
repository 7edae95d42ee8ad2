import type { Invoice } from '@iol/contract';
import { sql } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { found, type Scope } from '../../scope';
import { selectInvoices } from './select-invoices';

// Decimals go out as text, because JSON numbers are not exact.
const taxes = sql<Invoice['taxes']>`(
  select coalesce(json_agg(json_build_object(
    'name', name, 'rate', rate::text, 'base', base::text, 'amount', amount::text) order by position), '[]')
  from invoice_tax where invoice_id = invoice.id)`;

const lines = sql<Invoice['lines']>`(
  select json_agg(json_build_object(
    'description', description, 'qty', qty::text, 'unitPrice', unit_price::text, 'taxRate', tax_rate::text,
    'amount', amount::text, 'deliveryNotes', (
      select coalesce(json_agg(json_build_object(
        'id', note.id, 'number', note.number, 'isVoid', note.voided_at is not null) order by note.number), '[]')
      from invoice_line_note link join delivery_note note on note.id = link.delivery_note_id
      where (link.invoice_id, link.position) = (line.invoice_id, line.position))
  ) order by position)
  from invoice_line line where line.invoice_id = invoice.id)`;

const related = sql<Invoice['related']>`(
  select coalesce(json_agg(other order by relation, number), '[]') from (
    select relation, target.number, earlier.id
    from (values ('replaces', invoice.replaces), ('corrects', invoice.corrects)) as target (relation, number)
      left join invoice earlier on (earlier.client_id, earlier.number) = (invoice.client_id, target.number)
    where target.number is not null
    union all
    select 'replaced_by', number, id from invoice later
    where (later.client_id, later.replaces) = (invoice.client_id, invoice.number)
    union all
    select 'corrected_by', number, id from invoice later
    where (later.client_id, later.corrects) = (invoice.client_id, invoice.number)
  ) as other)`;

export async function getInvoice(scope: Scope, { id }: Given<'getInvoice'>): Answer<'getInvoice'> {
  const invoice = await selectInvoices(scope)
    .select(['netTotal', 'payable', taxes.as('taxes'), lines.as('lines'), related.as('related')])
    .select(sql<boolean>`pdf_key is not null`.as('hasOriginalPdf'))
    .where('id', '=', id)
    .executeTakeFirst();
  return found(invoice);
}
