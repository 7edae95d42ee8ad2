import { answerForm } from '../../db/batch';
import { takeTurn } from '../../db/take-turn';
import type { Answer, Given } from '../../http/handler';
import { found, refuse, type Scope } from '../../scope';
import { findClient } from './list-clients';
import { storeClients } from './store-clients';

export async function createClient(scope: Scope, { warehouse, ...row }: Given<'createClient'>): Answer<'createClient'> {
  await takeTurn(scope.db, 'client');
  if (await findClient(scope, { code: row.code })) return refuse('client_code_taken');

  const stored = answerForm(await storeClients(scope, [row]));
  if (!stored.ok) return stored;
  const client = await findClient(scope, { code: row.code });
  if (client && warehouse)
    await scope.db.insertInto('warehouse').values({ clientId: client.id, name: warehouse }).execute();
  return found(client);
}

export async function editClient(scope: Scope, { clientId, ...settings }: Given<'editClient'>): Answer<'editClient'> {
  await takeTurn(scope.db, 'client');
  const namesake = await findClient(scope, { code: settings.code });
  if (namesake && namesake.id !== clientId) return refuse('client_code_taken');

  const client = await scope.db
    .updateTable('client')
    .set(settings)
    .where('id', '=', clientId)
    .returning('id')
    .executeTakeFirst();
  return found(client && {});
}
