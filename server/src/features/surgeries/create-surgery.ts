import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { isSurgeonHere } from './surgeons';

export async function createSurgery(scope: ClientScope, input: Given<'createSurgery'>): Answer<'createSurgery'> {
  const { patientRef, notes, ...surgery } = input;
  if (input.surgeonId && !(await isSurgeonHere(scope, input.surgeonId))) return refuse('not_found');

  const clientId = scope.client.id;
  const { surgeonId = scope.role === 'surgeon' ? scope.actor.id : null } = input;
  const { id } = await scope.db
    .insertInto('surgery')
    .values({ ...surgery, clientId, surgeonId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await scope.db.insertInto('surgeryPatient').values({ surgeryId: id, clientId, patientRef, notes }).execute();
  return accept({ id });
}
