import type { Output } from '@iol/contract';
import { MAX_IMPORT_ERRORS, type ImportKind } from '@iol/domain';
import type { Change } from '../../db/batch';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';
import { clientImporter } from './kinds/clients';
import type { Importer } from './kinds/importer';
import { invoiceImporter } from './kinds/invoices';
import { productImporter } from './kinds/products';
import { stockImporter } from './kinds/stock';
import { userImporter } from './kinds/users';
import type { ReportProgress } from './progress';
import { readRows } from './rows/read-rows';

const SAMPLE_ROWS = 10;

type AnyImporter = Importer<Record<string, unknown>>;

const importers: Record<ImportKind, (scope: Scope) => AnyImporter | Promise<AnyImporter>> = {
  clients: clientImporter,
  users: userImporter,
  products: productImporter,
  stock: (scope) => stockImporter(scope, 'stock'),
  shipments: (scope) => stockImporter(scope, 'shipments'),
  invoices: invoiceImporter,
};

export function countChanges(changes: Change[]): Output<'importFile'> {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  for (const change of changes) counts[change]++;
  return counts;
}

export async function importTable(
  scope: Scope,
  { kind, file, dryRun }: Given<'importFile'>,
  report: ReportProgress,
): Answer<'importFile'> {
  const importer = await importers[kind](scope);
  const { headings, rows, numbers, errors } = await readRows(file, importer, scope.language, (done) =>
    report('reading', done),
  );
  if (errors.length > 0) return refuse('import_refused', errors);

  await report('storing', 0);
  const stored = await importer.store(rows, (done) => report('storing', done));
  if (!stored.ok) {
    const placed = stored.faults.slice(0, MAX_IMPORT_ERRORS).map(({ index, field, message }) => ({
      row: numbers[index],
      column: headings.find(({ column }) => column === field)?.text ?? field,
      message,
    }));
    return refuse('import_refused', placed);
  }

  const ignored = headings.filter(({ text, column }) => text && !column).map(({ text }) => text);
  const sample = rows.slice(0, SAMPLE_ROWS).map((values, index) => ({ row: numbers[index] ?? 0, values }));
  return accept({
    ...countChanges(stored.changes),
    ignoredColumns: ignored.length > 0 ? ignored : undefined,
    sample: dryRun ? sample : undefined,
  });
}
