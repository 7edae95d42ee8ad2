import { listInjectors, listProducts } from './list-products';
import { restoreProduct, retireProduct } from './retire-product';
import { createProduct, editProduct } from './save-product';

export { storeProducts } from './store-products';

export const productHandlers = {
  listProducts,
  listInjectors,
  createProduct,
  editProduct,
  retireProduct,
  restoreProduct,
};
