import { storedLot, type CorrectableLabel, type Unit } from '@iol/domain';
import { sql } from 'kysely';
import type { Scope } from '../scope';

/**
 * Changes the recorded label of locked units. They keep their status and place, and any hold for a surgery.
 * The copy on an open shipment or return follows, because the box is still to be checked against it.
 */
export async function correctUnits(
  { db, actor, now }: Scope,
  units: Pick<Unit, 'id'>[],
  { lot, expiry, note }: CorrectableLabel & { note: string },
): Promise<void> {
  await sql`
    with corrected as (
      update stock_item
      set lot = case when serial is null then ${storedLot({ serial: null, lot })} else ${lot} end,
        expiry = ${expiry}, updated_at = ${now}
      where id = any(${units.map(({ id }) => id)})
      returning *
    ), shipped as (
      update shipment_line line set lot = corrected.lot, expiry = corrected.expiry from corrected
      where (line.client_id, line.stock_item_id) = (corrected.client_id, corrected.id) and outcome = 'in_transit'
    ), returned as (
      update return_line set lot = corrected.lot, expiry = corrected.expiry from corrected
      where stock_item_id = corrected.id and outcome = 'pending'
    )
    insert into stock_event (type, note, at, actor_id, actor_name,
      client_id, stock_item_id, from_status, to_status, from_warehouse_id, to_warehouse_id)
    select 'corrected', ${note}, ${now}, ${actor.id}, ${actor.name},
      client_id, id, status, status, warehouse_id, warehouse_id
    from corrected
  `.execute(db);
}
