import { fieldErrorsIn, issuedInvoiceShape } from '@iol/contract';
import { MAX_IMPORT_ERRORS, type IssuedInvoice } from '@iol/domain';
import { anyOf } from '../../../db/fragments';
import type { Scope } from '../../../scope';
import { savePdfs } from '../original-pdf';
import { storeInvoices, type StoredInvoice } from '../store-invoices';
import { findBuyer } from './find-buyer';
import type { InvoiceDraft, InvoiceFile } from './invoice-draft';
import { XmlRefusal } from './parse-xml';
import { readInvoiceXml } from './read-invoice-xml';
import { strings } from './strings';

interface XmlOptions {
  /** The client's code. Without it, the buyer's tax id finds the client. */
  client?: string;
  /** The caller will roll back, so no PDF is saved. */
  dryRun?: boolean;
}

/** `row` is the invoice's place in the file, from 1; in XML that cannot be read, it is the line of text. */
interface XmlError {
  row: number;
  column: string;
  message: string;
}

type XmlImport = { ok: true; invoices: StoredInvoice[] } | { ok: false; errors: XmlError[] };

const refused = (errors: XmlError[]): XmlImport => ({ ok: false, errors: errors.slice(0, MAX_IMPORT_ERRORS) });

/** The same file again must not undo a PDF attached since. */
async function withPdfs(
  scope: Scope,
  stored: StoredInvoice[],
  drafts: InvoiceDraft[],
  dryRun = false,
): Promise<StoredInvoice[]> {
  const unchanged = stored.filter(({ change }) => change === 'unchanged').map(({ id }) => id);
  const settled = await scope.db
    .selectFrom('invoice')
    .select('id')
    .where('id', '=', anyOf(unchanged))
    .where('pdfKey', 'is not', null)
    .execute();
  const pdfs = new Map(stored.flatMap(({ id }, index) => (drafts[index]?.pdf ? [[id, drafts[index].pdf]] : [])));
  for (const { id } of settled) pdfs.delete(id);

  if (!dryRun) await savePdfs(scope, pdfs);
  return stored.map(({ id, change }) => ({ id, change: change === 'unchanged' && pdfs.has(id) ? 'updated' : change }));
}

async function storeFile(scope: Scope, { buyerTaxId, drafts }: InvoiceFile, options: XmlOptions): Promise<XmlImport> {
  const buyer = await findBuyer(scope, options.client, buyerTaxId);
  if ('message' in buyer) return refused([{ row: 1, column: 'client', message: buyer.message }]);

  const invoices: IssuedInvoice[] = [];
  for (const draft of drafts) {
    const read = issuedInvoiceShape.safeParse(
      { ...draft, clientId: buyer.id },
      { error: fieldErrorsIn(scope.language) },
    );
    const row = invoices.length + 1;
    if (read.error)
      return refused(read.error.issues.map(({ path, message }) => ({ row, column: path.join('.'), message })));
    invoices.push(read.data);
  }

  const stored = await storeInvoices(scope, invoices);
  if (stored.ok) return { ok: true, invoices: await withPdfs(scope, stored.invoices, drafts, options.dryRun) };
  return refused(
    stored.refusals.map(({ index, line, message }) => ({
      row: index + 1,
      column: line === undefined ? 'number' : 'deliveryNote',
      message,
    })),
  );
}

/** Stores every invoice of a Facturae or UBL file, or none. */
export async function importInvoiceXml(scope: Scope, text: string, options: XmlOptions = {}): Promise<XmlImport> {
  try {
    return await storeFile(scope, await readInvoiceXml(text), options);
  } catch (error) {
    if (!(error instanceof XmlRefusal)) throw error;
    return refused([{ row: error.line, column: '', message: strings[scope.language][error.fault] }]);
  }
}
