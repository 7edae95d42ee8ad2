import { sql } from 'kysely';
import { clientNameOf } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, found, type Scope } from '../../scope';
import { getInvoice, isMatch, selectInvoices } from '../invoices';

export async function listIssuedInvoices(
  scope: Scope,
  filter: Given<'listIssuedInvoices'>,
): Answer<'listIssuedInvoices'> {
  const { clientId, from, to, status, after } = filter;
  let invoices = selectInvoices(scope)
    .select(clientNameOf('invoice.clientId').as('clientName'))
    .select(['clientId', sql<boolean>`pdf_key is not null`.as('hasOriginalPdf')]);
  if (clientId) invoices = invoices.where('clientId', '=', clientId);
  if (from) invoices = invoices.where('issuedAt', '>=', from);
  if (to) invoices = invoices.where('issuedAt', '<=', to);
  // Lets the index of unpaid invoices serve.
  if (status && status !== 'paid') invoices = invoices.where('status', '<>', sql.lit('paid'));
  if (after) {
    invoices = invoices.where(sql<boolean>`(issued_at, issuer_number, invoice.id) <
      (select issued_at, issuer_number, id from invoice where id = ${after})`);
  }

  const matching = scope.db.selectFrom(invoices.as('heading')).selectAll().where(isMatch(filter));
  return accept(await readPage(matching.orderBy('issuedAt', 'desc').orderBy('number', 'desc').orderBy('id', 'desc')));
}

export async function getIssuedInvoice(scope: Scope, { id }: Given<'getIssuedInvoice'>): Answer<'getIssuedInvoice'> {
  const [invoice, client] = await Promise.all([
    getInvoice(scope, { id }),
    scope.db
      .selectFrom('invoice')
      .innerJoin('client', 'client.id', 'invoice.clientId')
      .select(['clientId', 'client.name as clientName'])
      .where('invoice.id', '=', id)
      .executeTakeFirst(),
  ]);
  return invoice.ok ? found(client && { ...invoice.value, ...client }) : invoice;
}
