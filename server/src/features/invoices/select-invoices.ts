import type { InvoiceHeading } from '@iol/contract';
import type { InvoiceStatus } from '@iol/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../db/schema.generated';
import type { ClientScope } from '../../scope';

const isReplaced = sql<boolean>`exists (
  select from invoice later where later.client_id = invoice.client_id and later.replaces = invoice.number)`;

/** The client's invoices as they stand on the client's today. */
export function selectInvoices({ db, client, today }: ClientScope): SelectQueryBuilder<DB, 'invoice', InvoiceHeading> {
  const status = sql<InvoiceStatus>`case
    when status = 'open' and type = 'invoice' and due_at < ${today} then 'overdue' else status end`;
  return db
    .selectFrom('invoice')
    .select(['id', 'number', 'type', 'issuedAt', 'dueAt', 'total', 'currency'])
    .select([status.as('status'), isReplaced.as('isReplaced')])
    .where('clientId', '=', client.id);
}
