import type { CountSheet } from '@iol/contract';
import { byBox, isExpectedIn, shelfStatuses, type Unit } from '@iol/domain';
import { anyOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { selectUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { selectCount } from './read-counts';

export const readShelf = (scope: ClientScope, warehouseId: string): Promise<Unit[]> =>
  selectUnits(scope)
    .where('unit.warehouseId', '=', warehouseId)
    .where('unit.status', '=', anyOf(shelfStatuses))
    .execute();

/** Grouped by product, because a phone downloads and keeps thousands of boxes. */
export async function getCountSheet(scope: ClientScope, { id }: Given<'getCountSheet'>): Answer<'getCountSheet'> {
  const count = await selectCount(scope, id).executeTakeFirst();
  if (!count) return refuse('not_found');
  const shelf = count.status === 'open' ? await readShelf(scope, count.warehouseId) : [];

  const products = new Map<string, CountSheet['products'][number]>();
  for (const [unit, ...twins] of byBox(shelf.filter((each) => isExpectedIn(count, each))).values()) {
    if (!unit) continue;
    const { gtin, model, dioptre, cylinder } = unit.product;
    const { serial, lot, expiry, status } = unit;
    const product = products.get(gtin) ?? { gtin, model, dioptre, cylinder, boxes: [] };
    product.boxes.push({ id: unit.id, serial, lot, expiry, status, qty: 1 + twins.length });
    products.set(gtin, product);
  }
  return accept({ ...count, products: [...products.values()] });
}
