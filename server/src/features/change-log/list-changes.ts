import { routes, type LoggedChange, type Route } from '@iol/contract';
import { sql } from 'kysely';
import { hasWords } from '../../db/has-words';
import { readPage } from '../../db/paging';
import { inPeriod } from '../../db/period';
import type { Answer, Given } from '../../http/handler';
import { accept, isInPerson, type Scope } from '../../scope';

// A token may not list tokens or administrators, here or anywhere.
const hiddenFromTokens = Object.entries<Route>(routes).flatMap(([name, { access }]) =>
  access === 'administrator' ? [name] : [],
);

export async function listChanges(scope: Scope, filter: Given<'listChanges'>): Answer<'listChanges'> {
  const { clientId, action, search, after } = filter;
  let changes = scope.db
    .selectFrom('changeLog')
    .select(['id', 'at', 'by', 'actorName', 'action', 'subjects', 'details'])
    .where(inPeriod('at', filter, scope.settings.SUPPLIER_TIME_ZONE))
    .orderBy('id', 'desc');

  if (!isInPerson(scope)) changes = changes.where('action', 'not in', hiddenFromTokens);
  if (clientId) changes = changes.where(sql<boolean>`client_ids @> array[${clientId}::uuid]`);
  if (action) changes = changes.where('action', '=', action);
  if (search) {
    const names = sql`actor_name || jsonb_path_query_array(subjects, '$[*].name')::text`;
    changes = changes.where(hasWords(names, search));
  }
  if (after) changes = changes.where('id', '<', after);
  return accept(await readPage(changes.$castTo<LoggedChange>()));
}
