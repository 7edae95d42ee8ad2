import type { ClientDetails } from '@iol/contract';
import type { Module } from '@iol/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { hasWords } from '../../db/has-words';
import type { Answer, Given } from '../../http/handler';
import { accept, found, type Scope } from '../../scope';
import { readAddresses } from '../addresses';

const warehouses = jsonArrayFrom(
  sql<ClientDetails['warehouses'][number]>`(select id, name from warehouse where client_id = client.id order by name)`,
).as('warehouses');

export function findClient({ db }: Scope, key: { id: string } | { code: string }): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('client')
    .select('id')
    .where((client) => client.and(key))
    .executeTakeFirst();
}

export async function listClients({ db }: Scope, { search }: Given<'listClients'>): Answer<'listClients'> {
  let query = db
    .selectFrom('client')
    .select(['id', 'code', 'name', 'taxId', 'country', 'modules', warehouses])
    .$narrowType<{ modules: Module[] }>()
    .orderBy('name');
  if (search) query = query.where(hasWords(sql`concat_ws(' ', name, code, tax_id)`, search));
  return accept({ items: await query.execute() });
}

export async function getClient({ db }: Scope, { clientId }: Given<'getClient'>): Answer<'getClient'> {
  const client = await db
    .selectFrom('client')
    .select(['id', 'code', 'name', 'taxId', 'sector', 'country', 'timeZone', 'modules', warehouses])
    .select(['specialistPhone', 'specialistEmail', 'autoRestock'])
    .$narrowType<{ modules: Module[] }>()
    .where('id', '=', clientId)
    .executeTakeFirst();
  return found(client && { ...client, addresses: await readAddresses({ db, client }) });
}
