import { MAX_COUNT_BOXES, type CountScan } from '@iol/domain';
import { sql } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { lockOpenCount, selectCount } from './read-counts';

export function readScans({ db }: ClientScope, countId: string): Promise<CountScan[]> {
  const scans = db.selectFrom('countScan').select(['box', 'code', 'qty', 'changedAt']);
  return scans.where('countId', '=', countId).orderBy('changedAt').execute();
}

export async function listCountScans(scope: ClientScope, { id }: Given<'listCountScans'>): Answer<'listCountScans'> {
  if (!(await selectCount(scope, id).executeTakeFirst())) return refuse('not_found');
  return accept({ items: await readScans(scope, id) });
}

export async function saveCountScans(
  scope: ClientScope,
  { id, scans }: Given<'saveCountScans'>,
): Answer<'saveCountScans'> {
  const count = await lockOpenCount(scope, id);
  if (!count.ok) return count;

  const column = (name: keyof CountScan): unknown[] => scans.map((scan) => scan[name]);
  await sql`
    insert into count_scan (count_id, client_id, box, code, qty, changed_at)
    select distinct on (box) ${id}::uuid, ${scope.client.id}::uuid, scan.*
    from unnest(${column('box')}::text[], ${column('code')}::text[], ${column('qty')}::int[], ${column('changedAt')}::timestamptz[])
      as scan (box, code, qty, changed_at)
    order by box, changed_at desc
    on conflict (count_id, box) do update set code = excluded.code, qty = excluded.qty, changed_at = excluded.changed_at
    where excluded.changed_at > count_scan.changed_at`.execute(scope.db);

  const stored = scope.db.selectFrom('countScan').select('box').where('countId', '=', id);
  return (await stored.offset(MAX_COUNT_BOXES).limit(1).executeTakeFirst()) ? refuse('count_full') : accept({});
}
