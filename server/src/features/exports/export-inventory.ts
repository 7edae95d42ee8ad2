import { words, warehouseStatuses } from '@iol/domain';
import { sql } from 'kysely';
import { hasStatus, isRecalled } from '../../db/fragments';
import type { Answer } from '../../http/handler';
import { selectUnits } from '../../ledger';
import { accept, type ClientScope } from '../../scope';
import { spreadsheet } from '../../spreadsheets';
import { exported, labelColumns, ofProduct } from './columns';

/** The same units as the inventory tree. */
export async function exportInventory(scope: ClientScope): Answer<'exportInventory'> {
  const { client, language, today } = scope;
  const { module, unitStatus, reason } = words[language];
  const warning = sql<string | null>`case
    when ${isRecalled('unit')} then 'recalled' when unit.expiry < ${today} then 'expired' end`;
  const units = selectUnits(scope)
    .clearSelect()
    .select([...ofProduct, 'warehouse.name as warehouse', 'serial', 'lot', 'expiry', 'status', warning.as('warning')])
    .where(hasStatus(warehouseStatuses))
    .orderBy(sql`warehouse.name, product.kind, model, dioptre, cylinder, expiry, serial`);
  const rows = exported(scope, units, ['warehouse', ...labelColumns, 'status', 'warning'], {
    status: unitStatus,
    warning: reason,
  });
  const title = module.inventory;
  return accept(spreadsheet(`${title}-${today}`, 'xlsx', { title, timeZone: client.timeZone, ...rows }));
}
