import { sql } from 'kysely';
import { anyOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { lockUnits } from '../../ledger';
import { accept, refuse, type Scope } from '../../scope';
import { raiseDeliveryNote } from '../delivery-notes';
import { mailBilledLosses } from './mail-billed-losses';

const hasLiveNote = sql<boolean>`exists (
  select from delivery_note_line line where line.stock_item_id = loss.stock_item_id and live)`;

const wasInTransit = sql<boolean>`(select from_status = 'in_transit' from stock_event where id = loss.event_id)`;

export async function settleLosses(
  scope: Scope,
  { lossIds, settlement }: Given<'settleLosses'>,
): Answer<'settleLosses'> {
  const named = scope.db.selectFrom('loss').select('stockItemId').where('id', '=', anyOf(lossIds));
  const unitIds = (await named.execute()).map((loss) => loss.stockItemId);
  if (unitIds.length !== new Set(lossIds).size) return refuse('not_found');

  // A loss changes only under its unit's lock, so the unit cannot be found while it is being billed.
  await lockUnits(scope, unitIds);
  const losses = await named
    .select(['id', 'clientId', 'status', hasLiveNote.as('hasLiveNote'), wasInTransit.as('inTransit')])
    .orderBy('eventId')
    .execute();
  if (losses.some(({ status }) => status !== 'waiting')) return refuse('loss_closed');
  const billed = settlement === 'billed' ? losses : [];
  if (billed.some((loss) => loss.inTransit)) return refuse('lost_in_transit');
  if (billed.some((loss) => loss.hasLiveNote)) return refuse('unit_on_live_note');

  const deliveryNoteIds = await Promise.all(
    billed.map(({ clientId, stockItemId }) =>
      raiseDeliveryNote(scope, { clientId, implantId: null, units: [{ id: stockItemId }] }),
    ),
  );
  await sql`
    update loss set status = ${settlement}, delivery_note_id = given.note_id,
      closed_at = ${scope.now}, closed_by_name = ${scope.actor.name}
    from unnest(${losses.map(({ id }) => id)}::uuid[], ${deliveryNoteIds}::uuid[]) as given (id, note_id)
    where loss.id = given.id
  `.execute(scope.db);
  if (billed.length > 0) await mailBilledLosses(scope, lossIds);
  return accept({ deliveryNoteIds });
}
