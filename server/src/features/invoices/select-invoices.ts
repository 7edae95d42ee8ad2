import type { InvoiceFilter, InvoiceHeading } from '@iol/contract';
import type { InvoiceStatus } from '@iol/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { clientToday } from '../../db/fragments';
import { hasWords } from '../../db/has-words';
import type { DB } from '../../db/schema.generated';
import type { Scope } from '../../scope';

// Saying that it is not null keeps PostgreSQL from hashing every invoice for a page of them.
const isReplaced = sql<boolean>`exists (select from invoice later
  where later.client_id = invoice.client_id and later.replaces = invoice.number and later.replaces is not null)`;

const isFullyCredited = sql<boolean>`invoice.total + (select coalesce(sum(credit.total), 0) from invoice credit
  where credit.client_id = invoice.client_id and credit.corrects = invoice.number and credit.type = 'credit') <= 0`;

/** A member sees one client's invoices, and the supplier everyone's. */
export const isVisibleIn = ({ client }: Scope): RawBuilder<boolean> =>
  client ? sql`invoice.client_id = ${client.id}` : sql`true`;

/** Invoices as they stand on their client's today. */
export function selectInvoices(scope: Scope): SelectQueryBuilder<DB, 'invoice', InvoiceHeading> {
  const today = scope.client
    ? scope.today
    : sql`(select ${clientToday(scope.now)} from client where id = invoice.client_id)`;
  const status = sql<InvoiceStatus>`case
    when status = 'open' and type = 'invoice' and due_at < ${today} and not ${isFullyCredited}
    then 'overdue' else status end`;
  return scope.db
    .selectFrom('invoice')
    .select(['invoice.id', 'issuerNumber as number', 'type', 'issuedAt', 'dueAt', 'total', 'currency'])
    .select([status.as('status'), isReplaced.as('isReplaced')])
    .where(isVisibleIn(scope));
}

/** A condition on the rows of `selectInvoices`. */
export function isMatch({ status, type, number }: InvoiceFilter): RawBuilder<boolean> {
  const conditions = [sql`true`];
  if (status) conditions.push(sql`status = ${status} and not is_replaced`);
  if (type) conditions.push(sql`type = ${type}`);
  if (number) conditions.push(hasWords(sql`number`, number));
  return sql`${sql.join(conditions, sql` and `)}`;
}
