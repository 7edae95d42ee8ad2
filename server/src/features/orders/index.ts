import { cancelOrder } from './cancel-order';
import { listOrders } from './list-orders';

export const orderHandlers = { cancelOrder, listOrders };
export { cancelOrders } from './cancel-order';
export { moveOrders } from './move-orders';
export { cancelNeedlessOrders, restoreNeedlessOrders } from './needless-orders';
export { afterLeadTime, orderForShelf, orderRestock, placeOrder } from './place-order';
