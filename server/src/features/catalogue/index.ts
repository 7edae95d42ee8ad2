import { listCatalogue } from './list-catalogue';

export const catalogueHandlers = { listCatalogue };
export { findProduct, productColumns } from './find-product';
export { anyPackagingOf } from './packagings';
