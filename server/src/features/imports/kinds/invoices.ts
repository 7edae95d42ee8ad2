import { invoiceRow, type InvoiceRow } from '@iol/contract';
import { invoiceKey, type IssuedInvoice } from '@iol/domain';
import { refuseRows, type RowFault, type Stored } from '../../../db/batch';
import type { Scope } from '../../../scope';
import { storeInvoices } from '../../invoices';
import { choiceOf } from '../cells/choices';
import { readDay } from '../cells/days';
import { readPrice, readQuantity, readRate, readTotal } from '../cells/numbers';
import { listOf, readCode, readText } from '../cells/text';
import { fileFaults } from '../faults';
import type { Cell } from '../table/table';
import { readClientCodes } from './client-codes';
import type { Importer } from './importer';

const readers = {
  number: readCode,
  type: choiceOf('type'),
  issuedAt: readDay,
  dueAt: readDay,
  currency: (cell: Cell) => readText(cell).replace(/^(€|euros?)$/i, 'EUR'),
  status: choiceOf('status'),
  total: readTotal,
  description: readText,
  qty: readQuantity,
  unitPrice: readPrice,
  taxRate: readRate,
  deliveryNote: listOf(readCode),
};

const repeatedOnEachLine = ['type', 'issuedAt', 'dueAt', 'currency', 'status', 'total'] as const;
const notInTables = { netTotal: null, taxes: [], payable: null, replaces: null, corrects: null };

async function storeLines(scope: Scope, rows: InvoiceRow[], clientIdOf: (code: string) => string): Promise<Stored> {
  const byKey = new Map<string, IssuedInvoice & { indexes: number[] }>();
  const faults: RowFault[] = [];
  rows.forEach(({ client, description, qty, unitPrice, taxRate, deliveryNote, ...head }, index) => {
    const clientId = clientIdOf(client);
    const key = invoiceKey({ clientId, number: head.number });
    const invoice = byKey.get(key) ?? { clientId, lines: [], indexes: [], ...head, ...notInTables };
    byKey.set(key, invoice);
    invoice.lines.push({ description, qty, unitPrice, taxRate, amount: null, deliveryNotes: deliveryNote });
    invoice.indexes.push(index);
    for (const field of repeatedOnEachLine) {
      if (head[field] !== invoice[field])
        faults.push({ index, field, message: fileFaults.otherInvoiceValue[scope.language] });
    }
  });
  if (faults.length > 0) return refuseRows(faults);

  const invoices = [...byKey.values()];
  const stored = await storeInvoices(scope, invoices);
  if (stored.ok) return { ok: true, changes: stored.invoices.map(({ change }) => change) };
  return refuseRows(
    stored.refusals.map(({ index, line, message }) => ({
      index: invoices[index]?.indexes[line ?? 0] ?? 0,
      field: line === undefined ? 'number' : 'deliveryNote',
      message,
    })),
  );
}

export async function invoiceImporter(scope: Scope): Promise<Importer<InvoiceRow>> {
  const { readKnown, idOf } = await readClientCodes(scope);
  return {
    kind: 'invoices',
    readers: { ...readers, client: readKnown },
    shape: invoiceRow,
    store: (rows) => storeLines(scope, rows, idOf),
  };
}
