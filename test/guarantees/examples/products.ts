import { lensRowOf } from '../../support/set-up';

const theLens = ({ lensProduct }) => ({ id: lensProduct.id });

export const productExamples = {
  createProduct: () => lensRowOf(),
  editProduct: (clinic) => lensRowOf(theLens(clinic)),
  retireProduct: theLens,
  restoreProduct: theLens,
};
