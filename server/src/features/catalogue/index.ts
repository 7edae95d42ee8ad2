import { listCatalogue } from './list-catalogue';

export const catalogueHandlers = { listCatalogue };
export { findProduct } from './find-product';
