import type { PlanLine, Surgery } from '@iol/contract';
import { isUnshipped, ordersOfLines } from '@iol/domain';
import { sentences, useStrings } from '../../i18n';
import { changeStrings } from './change-strings';

/** Says what becomes of the units and orders of planned lenses that are no longer wanted. */
export function useGivingUp({ openOrders }: Surgery, lines: PlanLine[]): string {
  const says = useStrings(changeStrings);
  const orders = ordersOfLines(openOrders, lines);
  const unshipped = orders.filter(isUnshipped).length;
  const held = lines.filter(({ heldUnit }) => heldUnit).length;
  return sentences([
    unshipped > 0 && says.cancelsOrders(unshipped),
    held > 0 && says.releasesUnits(held),
    orders.length > unshipped && says.keepsShipments(orders.length - unshipped),
  ]);
}
