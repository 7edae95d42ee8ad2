import iconv from 'iconv-lite';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';
import { importInvoiceXml } from '../invoices';
import { encodingOf } from './encoding';
import { fileFaults } from './faults';
import { countChanges } from './import-table';

export const startsWithTag = (file: Buffer): boolean => /^[^!-~]*</.test(file.toString('latin1', 0, 1024));

export async function importXml(scope: Scope, { file, client, dryRun }: Given<'importFile'>): Answer<'importFile'> {
  const encoding = encodingOf(file);
  if (!encoding)
    return refuse('import_refused', [{ row: null, column: null, message: fileFaults.notATable[scope.language] }]);

  const stored = await importInvoiceXml(scope, iconv.decode(file, encoding), { client, dryRun });
  return stored.ok
    ? accept(countChanges(stored.invoices.map(({ change }) => change)))
    : refuse('import_refused', stored.errors);
}
