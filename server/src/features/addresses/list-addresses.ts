import type { Answer } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';

export async function listAddresses({ db, client }: ClientScope): Answer<'listAddresses'> {
  const items = await db
    .selectFrom('address')
    .select(['id', 'kind', 'line1', 'city', 'postalCode', 'country', 'isDefault'])
    .where('clientId', '=', client.id)
    .orderBy('kind')
    .orderBy('isDefault', 'desc')
    .orderBy('line1')
    .execute();
  return accept({ items });
}
