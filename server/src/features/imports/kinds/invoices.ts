import { invoiceRow, type InvoiceRow } from '@iol/contract';
import { numberWithYear, type IssuedInvoice, type Language } from '@iol/domain';
import { refuseRows, type Change, type RowFault, type Stored } from '../../../db/batch';
import { inBatches } from '../../../db/in-batches';
import type { Scope } from '../../../scope';
import { storeInvoices, withStoredDetails } from '../../invoices';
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

const INVOICES_AT_ONCE = 500;

interface Group {
  head: InvoiceRow;
  lines: { index: number; row: InvoiceRow }[];
}

async function groupLines(rows: InvoiceRow[], language: Language): Promise<{ groups: Group[]; faults: RowFault[] }> {
  const byKey = new Map<string, Group>();
  const faults: RowFault[] = [];
  for await (const batch of inBatches(rows.entries())) {
    for (const [index, row] of batch) {
      // Some systems restart their numbers each year.
      const key = `${row.client}\0${numberWithYear(row)}`;
      const group = byKey.get(key) ?? { head: row, lines: [] };
      byKey.set(key, group);
      group.lines.push({ index, row });
      const field = repeatedOnEachLine.find((each) => row[each] !== group.head[each]);
      if (field) faults.push({ index, field, message: fileFaults.otherInvoiceValue[language] });
    }
  }
  return { groups: [...byKey.values()], faults };
}

function toInvoice({ head, lines }: Group, clientId: string): IssuedInvoice {
  const issuedLines = lines.map(({ row }) => ({ ...row, amount: null, deliveryNotes: row.deliveryNote }));
  return { ...head, ...notInTables, clientId, lines: issuedLines };
}

/** In batches, to keep memory low. A refusal rolls the earlier ones back. */
async function storeLines(
  scope: Scope,
  rows: InvoiceRow[],
  clientIdOf: (code: string) => string,
  onProgress: (fraction: number) => Promise<void>,
): Promise<Stored> {
  const { groups, faults } = await groupLines(rows, scope.language);
  if (faults.length > 0) return refuseRows(faults);

  // Oldest first, so that a credit note frees a delivery note before a later batch bills it again.
  groups.sort((one, other) => one.head.issuedAt.localeCompare(other.head.issuedAt));
  const changes: Change[] = [];
  for await (const batch of inBatches(groups, INVOICES_AT_ONCE)) {
    const invoices = batch.map((group) => toInvoice(group, clientIdOf(group.head.client)));
    const stored = await storeInvoices(scope, await withStoredDetails(scope.db, invoices));
    if (!stored.ok) {
      return refuseRows(
        stored.refusals.map(({ index, line, message }) => ({
          index: batch[index]?.lines[line ?? 0]?.index ?? 0,
          field: line === undefined ? 'number' : 'deliveryNote',
          message,
        })),
      );
    }
    changes.push(...stored.invoices.map(({ change }) => change));
    await onProgress(changes.length / groups.length);
  }
  return { ok: true, changes };
}

export async function invoiceImporter(scope: Scope): Promise<Importer<InvoiceRow>> {
  const { readKnown, idOf } = await readClientCodes(scope);
  return {
    kind: 'invoices',
    readers: { ...readers, client: readKnown },
    shape: invoiceRow,
    store: (rows, onProgress) => storeLines(scope, rows, idOf, onProgress),
  };
}
