import { laterOf } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { holdUnits, isAvailable, selectUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { anyPackagingOf, findProduct } from '../catalogue';
import { addToPlan } from './add-to-plan';

export async function takeFromShelf(scope: ClientScope, input: Given<'takeFromShelf'>): Answer<'takeFromShelf'> {
  const product = await findProduct(scope, input.productId);
  if (!product) return refuse('not_found');

  const planned = await addToPlan(scope, input, product);
  if (!planned.ok) return planned;
  const { planLineId, surgeryDay } = planned.value;

  const unit = await selectUnits(scope)
    .where('unit.productId', '=', anyPackagingOf(product.id))
    .where(isAvailable(laterOf(surgeryDay, scope.today)))
    .orderBy('unit.expiry')
    .limit(1)
    .forNoKeyUpdate('unit')
    .skipLocked()
    .executeTakeFirst();
  if (!unit) return refuse('none_on_shelf');

  await holdUnits(scope, [{ id: unit.id, surgeryId: input.surgeryId, planLineId }]);
  return accept({ id: planLineId });
}
