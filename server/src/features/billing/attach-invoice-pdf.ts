import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';
import { isPdf, savePdfs } from '../invoices';

export async function attachInvoicePdf(
  scope: Scope,
  { id, file }: Given<'attachInvoicePdf'>,
): Answer<'attachInvoicePdf'> {
  const invoice = await scope.db
    .selectFrom('invoice')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!invoice) return refuse('not_found');
  if (!isPdf(file)) return refuse('not_a_pdf');

  await savePdfs(scope, new Map([[id, file]]));
  return accept({});
}
