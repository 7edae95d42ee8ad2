import type { RecallNotice } from '@iol/contract';
import { isAffected } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { accept, found, type ClientScope } from '../../scope';
import { reachOf, type TallyPairs } from './reach';
import { selectRecalls } from './read-recalls';

async function readNotices(scope: ClientScope, which: RawBuilder<boolean>): Promise<RecallNotice[]> {
  const counts = sql<TallyPairs>`to_json(array(
    select json_build_array(status, count(*)) from ${reachOf(sql.ref('recall.id'), scope.client.id)} reach group by status))`;
  const recalls = await selectRecalls(scope)
    .select(counts.as('tally'))
    .where(which)
    .orderBy('openedAt', 'desc')
    .execute();
  return recalls.map((recall) => ({ ...recall, tally: Object.fromEntries(recall.tally) }));
}

export async function listRecallNotices(scope: ClientScope): Answer<'listRecallNotices'> {
  const notices = await readNotices(scope, sql`lifted_at is null`);
  return accept({ items: notices.filter(({ tally }) => isAffected(tally)) });
}

export async function getRecallNotice(scope: ClientScope, { id }: Given<'getRecallNotice'>): Answer<'getRecallNotice'> {
  const [notice] = await readNotices(scope, sql`id = ${id}`);
  return found(notice);
}
