import { countUnits, missingOf } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';
import { orderForShelf } from '../orders';
import { readLevels } from './list-power-levels';
import { lockTargets } from './lock-targets';

/** Orders neither more than the user saw, nor more than is missing by now. */
export async function orderMissing(scope: ClientScope, { lines }: Given<'orderMissing'>): Answer<'orderMissing'> {
  await lockTargets(scope);
  const agreed = new Map(lines.map(({ productId, qty }) => [productId, qty]));
  const orders = (await readLevels(scope)).flatMap(({ productId, ...level }) => {
    if (!productId) return [];
    const qty = Math.min(missingOf(level), agreed.get(productId) ?? 0);
    return qty > 0 ? { productId, qty } : [];
  });

  await orderForShelf(scope, orders);
  return accept({ orders: orders.length, units: countUnits(orders) });
}
