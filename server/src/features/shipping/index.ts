import { cancelUnshipped, confirmOrder } from './decide-order';
import { cancelShipment, deliverOrder, deliverShipment } from './end-transit';
import { countShippingWork, listSupplierOrders } from './list-supplier-orders';
import { getShipment, listShipments } from './read-shipments';
import { shipLabels } from './ship-labels';

export const shippingHandlers = {
  cancelShipment,
  cancelUnshipped,
  confirmOrder,
  countShippingWork,
  deliverOrder,
  deliverShipment,
  getShipment,
  listShipments,
  listSupplierOrders,
  shipLabels,
};
export { closeLines, isTravelling, lockLines, type LockedLine } from './close-lines';
export { enterStock } from './entry/enter-stock';
export { getShipment, listShipments };
export { bringsLens, isOpenOrder, owedOf, settleOrders } from './order-progress';
