import { answerForm } from '../../db/batch';
import { takeTurn } from '../../db/take-turn';
import type { Answer, Given } from '../../http/handler';
import { found, refuse, type Scope } from '../../scope';
import { storeProducts } from './store-products';

export async function createProduct(scope: Scope, row: Given<'createProduct'>): Answer<'createProduct'> {
  const withGtin = scope.db.selectFrom('product').select('id').where('gtin', '=', row.gtin);
  await takeTurn(scope.db, 'product');
  if (await withGtin.executeTakeFirst()) return refuse('gtin_taken');

  const stored = answerForm(await storeProducts(scope, [row]));
  return stored.ok ? found(await withGtin.executeTakeFirst()) : stored;
}

export async function editProduct(scope: Scope, { id, ...fields }: Given<'editProduct'>): Answer<'editProduct'> {
  const product = await scope.db.selectFrom('product').select('gtin').where('id', '=', id).executeTakeFirst();
  return product ? answerForm(await storeProducts(scope, [{ ...fields, ...product }])) : refuse('not_found');
}
