export { storeProducts } from './store-products';

export const productHandlers = {};
