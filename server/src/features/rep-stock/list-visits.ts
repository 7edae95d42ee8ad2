import type { Visit } from '@iol/contract';
import { byNeedOfVisit, permissions, type Day, type StockMark } from '@iol/domain';
import { sql, type RawBuilder } from 'kysely';
import { clientToday, grants } from '../../db/fragments';
import type { Answer } from '../../http/handler';
import { accept, type UserScope } from '../../scope';
import { markedStockOf } from '../inventory';
import { unitsShort } from '../targets';

const unitsThatAre = (mark: StockMark): RawBuilder<number> =>
  sql`coalesce(sum(units) filter (where mark = ${sql.lit(mark)}), 0)::int as ${sql.ref(mark)}`;

export async function listVisits({ db, actor, now }: UserScope): Answer<'listVisits'> {
  const [clientId, today] = [sql.ref<string>('assigned.id'), sql.ref<Day>('assigned.today')];
  const { rows } = await sql<Visit>`
    with assigned as materialized (
      select client.id, client.name, client.time_zone, ${clientToday(now)} as today
      from membership join client on client.id = membership.client_id
      where membership.user_id = ${actor.id} and ${grants(permissions.repStock)}
    )
    select assigned.id as client_id, marked.*, ${unitsShort(clientId, today)} as short,
      (select assigned.today - (max(closed_at) at time zone assigned.time_zone)::date
        from stock_count where client_id = assigned.id) as days_since_count
    from assigned, lateral (
      select ${unitsThatAre('recalled')}, ${unitsThatAre('expired')}, ${unitsThatAre('expiring')}
      from ${markedStockOf(clientId, today)} counted
    ) marked
    order by assigned.name
  `.execute(db);
  return accept({ items: rows.toSorted(byNeedOfVisit) });
}
