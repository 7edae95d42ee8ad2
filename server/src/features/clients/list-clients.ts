import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Answer } from '../../http/handler';
import { accept, type Scope } from '../../scope';

export async function listClients({ db }: Scope): Answer<'listClients'> {
  const items = await db
    .selectFrom('client')
    .select(['id', 'code', 'name'])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('warehouse').select(['id', 'name']).whereRef('clientId', '=', 'client.id').orderBy('name'),
      ).as('warehouses'),
    )
    .orderBy('name')
    .execute();
  return accept({ items });
}
