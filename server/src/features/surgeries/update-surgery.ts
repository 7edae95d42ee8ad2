import { dayIn, isSameEye, ordersThatFollow } from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { moveOrders } from '../orders';
import { changeSurgery, lockOpenSurgery } from './change-surgery';
import { isSurgeonHere } from './surgeons';

export async function updateSurgery(scope: ClientScope, input: Given<'updateSurgery'>): Answer<'updateSurgery'> {
  const locked = await lockOpenSurgery(scope, input);
  if (!locked.ok) return locked;
  const before = locked.value;

  const { id, startsAt, room, eye, patientRef, notes, surgeonId } = input;
  // A surgeon who has left the clinic may stay on the surgeries that they already had.
  if (surgeonId && surgeonId !== before.surgeonId && !(await isSurgeonHere(scope, surgeonId)))
    return refuse('not_found');

  const planConfirmed = before.planConfirmed && isSameEye(before, input);
  await changeSurgery(scope, id, { startsAt, room, eye, surgeonId, planConfirmed });
  await scope.db.updateTable('surgeryPatient').set({ patientRef, notes }).where('surgeryId', '=', id).execute();

  const { timeZone } = scope.client;
  const move = { from: dayIn(before.startsAt, timeZone), to: dayIn(startsAt, timeZone), today: scope.today };
  const { orders, deliveryDate } = ordersThatFollow(before.openOrders, move);
  await moveOrders(scope, orders, deliveryDate);
  return accept({});
}
