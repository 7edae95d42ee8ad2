import { defaultAddressOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { drawInvoiceCopy } from './draw-invoice-copy';
import { getInvoice } from './get-invoice';

export async function getInvoicePdf(scope: ClientScope, { id }: Given<'getInvoicePdf'>): Answer<'getInvoicePdf'> {
  const { db, client, ports, settings, language } = scope;
  const row = await db
    .selectFrom('invoice')
    .innerJoin('client', 'client.id', 'invoice.clientId')
    .select(['number', 'pdfKey', 'client.name as clientName', 'client.taxId as clientTaxId'])
    .select(defaultAddressOf(client.id, 'billing').as('billingAddress'))
    .where('invoice.id', '=', id)
    .where('clientId', '=', client.id)
    .executeTakeFirst();
  if (!row) return refuse('not_found');

  const fileName = `${row.number}.pdf`;
  if (row.pdfKey) return accept({ fileName, body: await ports.files.open(row.pdfKey) });

  const invoice = await getInvoice(scope, { id });
  if (!invoice.ok) return invoice;
  const parties = { ...row, supplierName: settings.SUPPLIER_NAME };
  return accept({ fileName, body: await drawInvoiceCopy(invoice.value, parties, language) });
}
