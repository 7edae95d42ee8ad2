import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, found, type ClientScope } from '../../scope';
import { selectEntries } from './select-entries';

export async function searchRegister(
  scope: ClientScope,
  { after, ...filter }: Given<'searchRegister'>,
): Answer<'searchRegister'> {
  const entries = selectEntries(scope, filter).orderBy('implantedAt', 'desc').orderBy('id', 'desc');
  const isLater = sql<boolean>`(implanted_at, id) < (select implanted_at, id from implant where id = ${after})`;
  return accept(await readPage(after ? entries.where(isLater) : entries));
}

export async function getRegisterEntry(
  scope: ClientScope,
  { id }: Given<'getRegisterEntry'>,
): Answer<'getRegisterEntry'> {
  return found(await selectEntries(scope).where('id', '=', id).executeTakeFirst());
}
