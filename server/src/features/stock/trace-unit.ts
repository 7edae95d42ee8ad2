import type { TracedEvent, TracedNote } from '@iol/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { found, type Scope } from '../../scope';
import { selectClientUnits } from './select-client-units';

const warehouseName = (idColumn: string): RawBuilder<string | null> =>
  sql`(select name from warehouse where id = ${sql.ref(idColumn)})`;

function readEvents({ db }: Scope, unitId: string): Promise<TracedEvent[]> {
  return db
    .selectFrom('stockEvent as event')
    .innerJoin('client', 'client.id', 'event.clientId')
    .select(['event.id', 'type', 'toStatus as status', 'at', 'actorName', 'note', 'client.name as clientName'])
    .select([warehouseName('fromWarehouseId').as('fromWarehouse'), warehouseName('toWarehouseId').as('toWarehouse')])
    .where('stockItemId', '=', unitId)
    .orderBy('event.id', 'desc')
    .execute();
}

function readNotes({ db }: Scope, unitId: string): Promise<TracedNote[]> {
  return db
    .selectFrom('deliveryNoteLine as line')
    .innerJoin('deliveryNote as note', 'note.id', 'line.deliveryNoteId')
    .leftJoin('billedUnit', 'billedUnit.noteLineId', 'line.id')
    .leftJoin('invoice', 'invoice.id', 'billedUnit.invoiceId')
    .select(['note.id', 'note.number', 'note.voidedAt', 'invoice.issuerNumber as invoiceNumber'])
    .where('line.stockItemId', '=', unitId)
    .orderBy('note.createdAt', 'desc')
    .execute();
}

export async function traceUnit(scope: Scope, { id }: Given<'traceUnit'>): Answer<'traceUnit'> {
  const [unit, history, deliveryNotes] = await Promise.all([
    selectClientUnits(scope).where('unit.id', '=', id).executeTakeFirst(),
    readEvents(scope, id),
    readNotes(scope, id),
  ]);
  return found(unit && { ...unit, today: scope.today, history, deliveryNotes });
}
