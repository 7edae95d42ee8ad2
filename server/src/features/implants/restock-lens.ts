import type { Surgery } from '@iol/contract';
import { openOrderStatuses, opticalDifferences, ordersOfLines, type ProductKind, type Unit } from '@iol/domain';
import { sql } from 'kysely';
import type { ClientScope } from '../../scope';
import { orderRestock } from '../orders';
import { bringsLens } from '../shipping';

type OrderedSurgery = Pick<Surgery, 'plan' | 'openOrders'>;

interface Borrowed {
  injectorProductId: string | null;
}

interface Used {
  implantId: string;
  lens: Unit;
  injectorProductId: string | undefined;
}

/** A lens that was booked and voided before may have its restock on the way already. This gives what is coming. */
async function takeOverRestock({ db, client }: ClientScope, { implantId, lens }: Used): Promise<ProductKind[]> {
  const { rows } = await sql<{ kind: ProductKind }>`
    update lens_order set implant_id = ${implantId}, waste_id = null
    where client_id = ${client.id} and status = any(${openOrderStatuses}) and id = any(array(
      select restock.id from implant join lens_order restock on restock.implant_id = implant.id
      where lens_item_id = ${lens.id} and ended_at is not null
      union all
      select restock.id from waste join lens_order restock on restock.waste_id = waste.id
      where stock_item_id = ${lens.id} and voided_at is not null))
    returning (select kind from product where product.id = product_id)
  `.execute(db);
  return rows.map(({ kind }) => kind);
}

/** The same lens may be on its way for this surgery, and will now take the used one's place on the shelf. */
async function borrowOrder(
  { db }: ClientScope,
  surgery: OrderedSurgery,
  { implantId, lens }: Used,
): Promise<Borrowed | undefined> {
  const alike = surgery.plan.filter(({ product }) => opticalDifferences(product, lens.product).length === 0);
  const ids = ordersOfLines(surgery.openOrders, alike).map(({ id }) => id);
  if (ids.length === 0) return undefined;
  const { rows } = await sql<Borrowed>`
    update lens_order set implant_id = ${implantId}
    where id = (select id from lens_order where id = any(${ids}) and implant_id is null and ${bringsLens} limit 1)
    returning injector_product_id
  `.execute(db);
  return rows[0];
}

/** Sees that exactly one lens comes in place of the used one. Call it after `finishSurgery`. */
export async function restockLens(scope: ClientScope, surgery: OrderedSurgery, used: Used): Promise<void> {
  const { implantId, lens } = used;
  const coming = await takeOverRestock(scope, used);
  if (coming.includes('lens')) return;
  const injectorProductId = coming.includes('injector') ? undefined : used.injectorProductId;
  const borrowed = await borrowOrder(scope, surgery, used);
  if (!borrowed) await orderRestock(scope, { implantId, productId: lens.product.id, injectorProductId });
  else if (injectorProductId && !borrowed.injectorProductId)
    await orderRestock(scope, { implantId, productId: injectorProductId });
}

/** An implant that leaves its surgery gives back the order that it borrowed. A lens that is used up gets its own. */
export async function giveBackOrder(
  scope: ClientScope,
  implantId: string,
  { isLensUsed }: { isLensUsed: boolean },
): Promise<void> {
  const order = await scope.db
    .updateTable('lensOrder')
    .set({ implantId: null })
    .where((row) => row.and({ implantId, origin: 'manual' }))
    .returning(['productId', 'injectorProductId'])
    .executeTakeFirst();
  if (order && isLensUsed) await orderRestock(scope, { implantId, ...order });
}
