import { productRow, type ProductRow } from '@iol/contract';
import type { Scope } from '../../../scope';
import { storeProducts } from '../../products';
import { choiceOf, readYesNo } from '../cells/choices';
import { readPower } from '../cells/numbers';
import { listOf, readCode, readGtin } from '../cells/text';
import type { Importer } from './importer';

const readers = {
  gtin: readGtin,
  kind: choiceOf('kind'),
  model: readCode,
  dioptre: readPower,
  cylinder: readPower,
  preloaded: readYesNo,
  injectors: listOf(readGtin),
};

export const productImporter = (scope: Scope): Importer<ProductRow> => ({
  kind: 'products',
  readers,
  blanks: { dioptre: null, cylinder: null, preloaded: false, injectors: [] },
  shape: productRow,
  store: (rows) => storeProducts(scope, rows),
});
