import { listOrders } from './list-orders';
import { requestLens } from './request-lens';

export const orderHandlers = { listOrders, requestLens };
export { orderRestock } from './place-order';
