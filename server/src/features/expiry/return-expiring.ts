import { isReturnedWith, suggestReturnReason } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { lockUnits } from '../../ledger';
import { accept, refuse, type ClientScope } from '../../scope';
import { openReturn } from '../returns';
import { isInWindow } from './read-expiring';

export async function returnExpiring(
  scope: ClientScope,
  { window, units: agreed }: Given<'returnExpiring'>,
): Answer<'returnExpiring'> {
  const { db, client, today } = scope;
  const listed = db.selectFrom('stockItem as unit').select('id').where('clientId', '=', client.id);
  const ids = (await listed.where(isInWindow(window, today)).execute()).map(({ id }) => id);

  const units = (await lockUnits(scope, ids))
    .filter((unit) => isReturnedWith(window, unit, today))
    .map((unit) => ({ ...unit, reason: suggestReturnReason(unit, today) ?? 'not_needed' }));
  if (units.length !== agreed) return refuse('expiry_list_changed');

  return accept(await openReturn(scope, units));
}
