import type { SpreadsheetFormat } from '@iol/contract';
import { exportKindWords, type ExportKind } from '@iol/domain';
import { sql } from 'kysely';
import { inPeriod } from '../../db/period';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type Scope } from '../../scope';
import { spreadsheet } from '../../spreadsheets';
import type { Exported, Wanted } from './columns';
import { deliveryNoteRows, orderRows, returnRows } from './document-rows';
import { stockEventRows, stockRows } from './stock-rows';

const rowsOf: Record<ExportKind, (scope: Scope, wanted: Wanted) => Exported> = {
  stock: stockRows,
  orders: orderRows,
  'delivery-notes': deliveryNoteRows,
  returns: returnRows,
  'stock-events': stockEventRows,
};

export async function exportFile(
  scope: Scope,
  input: Given<'exportCsv'>,
  format: SpreadsheetFormat,
): Answer<'exportCsv'> {
  const { kind, clientId: id, client: code } = input;
  const timeZone = scope.settings.SUPPLIER_TIME_ZONE;

  const named = scope.db
    .selectFrom('client')
    .select(['id', 'code'])
    .where((row) => row.and({ id, code }));
  const client = id || code ? await named.executeTakeFirst() : null;
  if (client === undefined) return refuse('not_found');

  const wanted: Wanted = (...dates) => {
    const onADay = sql.join(
      dates.map((date) => inPeriod(date, input, timeZone)),
      sql` or `,
    );
    return client ? sql`client.id = ${client.id} and (${onADay})` : sql`(${onADay})`;
  };
  const title = exportKindWords[scope.language][kind];
  const name = [format === 'csv' ? kind : title, client?.code, scope.today].filter(Boolean).join('-');
  return accept(spreadsheet(name, format, { title, timeZone, ...rowsOf[kind](scope, wanted) }));
}
