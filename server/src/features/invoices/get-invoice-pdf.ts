import { defaultAddressOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';
import { drawInvoiceCopy } from './draw-invoice-copy';
import { getInvoice } from './get-invoice';
import { isVisibleIn } from './select-invoices';

export async function getInvoicePdf(scope: Scope, { id }: Given<'getInvoicePdf'>): Answer<'getInvoicePdf'> {
  const { db, ports, settings, language } = scope;
  const row = await db
    .selectFrom('invoice')
    .innerJoin('client', 'client.id', 'invoice.clientId')
    .select(['issuerNumber', 'pdfKey', 'client.name as clientName', 'client.taxId as clientTaxId'])
    .select((eb) => defaultAddressOf(eb.ref('client.id'), 'billing').as('billingAddress'))
    .where('invoice.id', '=', id)
    .where(isVisibleIn(scope))
    .executeTakeFirst();
  if (!row) return refuse('not_found');

  const fileName = `${row.issuerNumber}.pdf`;
  if (row.pdfKey) return accept({ fileName, body: await ports.files.open(row.pdfKey) });

  const invoice = await getInvoice(scope, { id });
  if (!invoice.ok) return invoice;
  const parties = { ...row, supplierName: settings.SUPPLIER_NAME };
  return accept({ fileName, body: await drawInvoiceCopy(invoice.value, parties, language) });
}
