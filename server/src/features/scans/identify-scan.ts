import {
  identifyUnit,
  possibleSerials,
  readLabel,
  shelfStatuses,
  type Identification,
  type Label,
  type Unit,
  type UnitStatus,
} from '@iol/domain';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once';
import { anyOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { selectUnits } from '../../ledger';
import { accept, type ClientScope } from '../../scope';

const readBySerial = compiledOnce((db, { clientId, serials }: { clientId: string; serials: string[] }) =>
  selectUnits({ db, client: { id: clientId } }).where('unit.serial', '=', anyOf(serials)),
);

async function unitsBySerial({ db, client }: ClientScope, label: Label): Promise<Unit[]> {
  const serials = possibleSerials(label);
  return serials.length === 0 ? [] : readBySerial(db, { clientId: client.id, serials });
}

/** For readings with no serial: the boxes to offer, and one unit for each lot of those that have no serial. */
async function unitsByProductOrLot(scope: ClientScope, label: Label, offered: readonly UnitStatus[]): Promise<Unit[]> {
  const partial = label.readings.filter((reading) => !reading.serial);
  const gtins = partial.flatMap(({ gtin }) => gtin ?? []);
  const lots = partial.flatMap(({ gtin, lot }) => (lot && !gtin ? [lot, lot.toUpperCase()] : []));
  const ways = [
    gtins.length > 0 && sql`product_id = any(array(select id from product where gtin = any(${gtins})))`,
    lots.length > 0 && sql`lot = any(${lots})`,
    label.freeForm && sql`serial is null and lot = ${label.text.toUpperCase()}`,
  ].filter((way) => way !== false);
  if (ways.length === 0) return [];

  const ids = sql<string>`any(array(
    select distinct on (product_id, lot, expiry, serial) id from stock_item
    where client_id = ${scope.client.id} and (serial is null or status = any(${offered}))
      and (${sql.join(ways, sql` or `)})
    order by product_id, lot, expiry, serial, status))`;
  return selectUnits(scope).where('unit.id', '=', ids).execute();
}

async function knownGtins({ db }: ClientScope, label: Label, units: Unit[]): Promise<string[]> {
  const gtins = label.readings.flatMap(({ gtin }) => gtin ?? []);
  if (gtins.every((gtin) => units.some((unit) => unit.gtin === gtin))) return gtins;
  const products = await db.selectFrom('product').select('gtin').where('gtin', '=', anyOf(gtins)).execute();
  return products.map(({ gtin }) => gtin);
}

/** The one look-up behind every screen that scans. It knows nothing of plans. */
export async function identify(
  scope: ClientScope,
  code: string,
  offered: readonly UnitStatus[] = shelfStatuses,
): Promise<Identification> {
  const label = readLabel(code, scope.today);
  const units = (await Promise.all([unitsBySerial(scope, label), unitsByProductOrLot(scope, label, offered)])).flat();
  return identifyUnit(label, units, await knownGtins(scope, label, units), offered);
}

export async function identifyScan(
  scope: ClientScope,
  { code, receiving }: Given<'identifyScan'>,
): Answer<'identifyScan'> {
  const { reason, item, candidates } = await identify(scope, code, receiving ? ['in_transit'] : shelfStatuses);
  return accept({ reason, item, candidates });
}
