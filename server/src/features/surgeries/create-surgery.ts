import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';

async function isSurgeonHere({ db, client }: ClientScope, userId: string): Promise<boolean> {
  const wanted = { userId, clientId: client.id, role: 'surgeon' } as const;
  return Boolean(
    await db
      .selectFrom('membership')
      .select('userId')
      .where((row) => row.and(wanted))
      .executeTakeFirst(),
  );
}

export async function createSurgery(scope: ClientScope, input: Given<'createSurgery'>): Answer<'createSurgery'> {
  const { patientRef, notes, ...surgery } = input;
  if (input.surgeonId && !(await isSurgeonHere(scope, input.surgeonId))) return refuse('not_found');

  const clientId = scope.client.id;
  const surgeonId = input.surgeonId ?? (scope.role === 'surgeon' ? scope.actor.id : null);
  const { id } = await scope.db
    .insertInto('surgery')
    .values({ ...surgery, clientId, surgeonId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await scope.db.insertInto('surgeryPatient').values({ surgeryId: id, clientId, patientRef, notes }).execute();
  return accept({ id });
}
