import type { PlanLine, Surgery } from '@iol/contract';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { changeSurgery, giveUpLenses, lockOpenSurgery } from '../surgeries';

export async function dropLine(scope: ClientScope, surgery: Surgery, line: PlanLine): Promise<void> {
  await giveUpLenses(scope, surgery, [line]);
  await scope.db.deleteFrom('planLine').where('id', '=', line.id).execute();
}

async function promoteLine({ db }: ClientScope, surgery: Surgery, line: PlanLine): Promise<void> {
  // Two statements, because the index that allows one primary lens is checked row by row.
  await db.updateTable('planLine').set({ role: 'backup' }).where('surgeryId', '=', surgery.id).execute();
  await db.updateTable('planLine').set({ role: 'primary' }).where('id', '=', line.id).execute();
}

const onPlanLine =
  (change: typeof dropLine) =>
  async (scope: ClientScope, input: Given<'removeFromPlan'>): Answer<'removeFromPlan'> => {
    const locked = await lockOpenSurgery(scope, input);
    if (!locked.ok) return locked;
    const line = locked.value.plan.find(({ id }) => id === input.planLineId);
    if (!line) return refuse('not_found');

    await change(scope, locked.value, line);
    await changeSurgery(scope, input.id);
    return accept({});
  };

export const removeFromPlan = onPlanLine(dropLine);
export const makePrimary = onPlanLine(promoteLine);

export async function confirmPlan(scope: ClientScope, input: Given<'confirmPlan'>): Answer<'confirmPlan'> {
  const locked = await lockOpenSurgery(scope, input);
  if (!locked.ok) return locked;

  await changeSurgery(scope, input.id, { planConfirmed: true });
  return accept({});
}
