import { canReopen } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { changeSurgery, lockOpenSurgery, lockSurgery } from './change-surgery';
import { giveUpLenses } from './give-up-lenses';

const endAs =
  (status: 'cancelled' | 'done') =>
  async (scope: ClientScope, input: Given<'cancelSurgery'>): Answer<'cancelSurgery'> => {
    const locked = await lockOpenSurgery(scope, input);
    if (!locked.ok) return locked;

    await giveUpLenses(scope, locked.value, locked.value.plan);
    await changeSurgery(scope, input.id, { status });
    return accept({});
  };

export const cancelSurgery = endAs('cancelled');
export const closeSurgery = endAs('done');

/** The plan comes back as it was, but its units and orders do not: others may have them by now. */
export async function reopenSurgery(
  scope: ClientScope,
  { id, version }: Given<'reopenSurgery'>,
): Answer<'reopenSurgery'> {
  const surgery = await lockSurgery(scope, id);
  if (!surgery) return refuse('not_found');
  if (surgery.version !== version) return refuse('surgery_changed');
  if (!canReopen(surgery)) return refuse('cannot_reopen');

  await changeSurgery(scope, id, { status: 'scheduled' });
  return accept({});
}
