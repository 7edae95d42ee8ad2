import type { Surgeon } from '@iol/contract';
import type { Answer } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';

export function readSurgeons({ db, client }: ClientScope): Promise<Surgeon[]> {
  return db
    .selectFrom('membership')
    .innerJoin('appUser', 'appUser.id', 'membership.userId')
    .select(['appUser.id', 'fullName'])
    .where('clientId', '=', client.id)
    .where('role', '=', 'surgeon')
    .where('disabledAt', 'is', null)
    .orderBy('fullName')
    .execute();
}

export async function isSurgeonHere(scope: ClientScope, userId: string): Promise<boolean> {
  return (await readSurgeons(scope)).some(({ id }) => id === userId);
}

export async function listSurgeons(scope: ClientScope): Answer<'listSurgeons'> {
  return accept({ items: await readSurgeons(scope) });
}
