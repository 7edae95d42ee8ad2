import { sql } from 'kysely';
import { takeTurn } from '../../db/take-turn';
import type { Answer, Given } from '../../http/handler';
import type { Scope } from '../../scope';
import { importTable } from './import-table';
import { importXml, startsWithTag } from './import-xml';
import { progressReporter } from './progress';

export async function importFile(scope: Scope, input: Given<'importFile'>): Answer<'importFile'> {
  const report = progressReporter(scope, input.run);
  await report('waiting', 0);
  // One at a time, so that only one file's rows are in memory.
  await takeTurn(scope.db, 'importing');

  // A preview is the import itself, undone, so the two cannot disagree.
  if (input.dryRun) await sql`savepoint preview`.execute(scope.db);
  const isXml = input.kind === 'invoices' && startsWithTag(input.file);
  const outcome = await (isXml ? importXml(scope, input) : importTable(scope, input, report));
  if (input.dryRun) await sql`rollback to savepoint preview`.execute(scope.db);
  return outcome;
}
