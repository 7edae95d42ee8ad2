export const shippingHandlers = {};
export { enterStock } from './entry/enter-stock';
