import { openOrderStatuses, type Unit } from '@iol/domain';
import { sql } from 'kysely';
import type { ClientScope } from '../../scope';
import { orderRestock } from '../orders';

/** A lens that was booked and voided before may have its restock on the way already. That one then serves. */
export async function restockLens(
  scope: ClientScope,
  implantId: string,
  lens: Unit,
  injectorProductId: string | undefined,
): Promise<void> {
  const { numAffectedRows } = await sql`
    update lens_order set implant_id = ${implantId}, waste_id = null
    where client_id = ${scope.client.id} and status = any(${openOrderStatuses}) and id = any(array(
      select restock.id from implant join lens_order restock on restock.implant_id = implant.id
      where lens_item_id = ${lens.id} and ended_at is not null
      union all
      select restock.id from waste join lens_order restock on restock.waste_id = waste.id
      where stock_item_id = ${lens.id} and voided_at is not null))
  `.execute(scope.db);
  if (!numAffectedRows) await orderRestock(scope, { implantId, productId: lens.product.id, injectorProductId });
}
