import type { PlanLine, Surgery } from '@iol/contract';
import { ordersOfLines } from '@iol/domain';
import { lockUnits, releaseHolds } from '../../ledger';
import type { ClientScope } from '../../scope';
import { cancelOrders } from '../orders';
import { heldUnitIds } from './change-surgery';

export async function releaseUnits(scope: ClientScope, surgery: Surgery, lines: PlanLine[]): Promise<void> {
  await releaseHolds(scope, await lockUnits(scope, heldUnitIds(lines)), surgery.id);
}

/** Frees the units of a locked surgery's planned lenses, and cancels their unshipped orders. */
export async function giveUpLenses(scope: ClientScope, surgery: Surgery, lines: PlanLine[]): Promise<void> {
  await releaseUnits(scope, surgery, lines);
  await cancelOrders(scope, ordersOfLines(surgery.openOrders, lines));
}
