import type { Answer, Given } from '../../http/handler';
import { found, type Scope } from '../../scope';

async function setRetiredAt({ db }: Scope, id: string, retiredAt: string | null): Answer<'retireProduct'> {
  const product = await db
    .updateTable('product')
    .set({ retiredAt })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  return found(product && {});
}

export const retireProduct = (scope: Scope, { id }: Given<'retireProduct'>): Answer<'retireProduct'> =>
  setRetiredAt(scope, id, scope.now);

export const restoreProduct = (scope: Scope, { id }: Given<'restoreProduct'>): Answer<'restoreProduct'> =>
  setRetiredAt(scope, id, null);
