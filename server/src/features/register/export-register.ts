import type { RegisterFilter, SpreadsheetFormat } from '@iol/contract';
import { registerWords } from '@iol/domain';
import { readInBatches } from '../../db/cursor';
import type { Answer } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';
import { spreadsheet, type Value } from '../../spreadsheets';
import { entryColumns } from './export-columns';
import { selectEntries } from './select-entries';

export async function exportRegister(
  scope: ClientScope,
  filter: RegisterFilter,
  format: SpreadsheetFormat,
): Answer<'exportRegisterCsv'> {
  const { db, client, language, today } = scope;
  const columns = entryColumns(language);

  async function* readRows(): AsyncGenerator<Record<string, Value>[]> {
    for await (const entries of readInBatches(db, selectEntries(scope, filter).orderBy('implantedAt').orderBy('id'))) {
      yield entries.map((entry) => Object.fromEntries(columns.map(({ name, read }) => [name, read(entry) ?? null])));
    }
  }

  const { title } = registerWords[language];
  const table = { title, timeZone: client.timeZone, columns, batches: readRows() };
  return accept(spreadsheet(`${title}-${today}`, format, table));
}
