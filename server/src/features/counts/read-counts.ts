import type { CountHeading } from '@iol/contract';
import type { CountResult, ReportedDifference } from '@iol/domain';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { DB } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, found, refuse, type ClientScope, type Outcome } from '../../scope';

function selectCounts({ db, client }: ClientScope): SelectQueryBuilder<DB, 'stockCount' | 'warehouse', CountHeading> {
  return db
    .selectFrom('stockCount')
    .innerJoin('warehouse', 'warehouse.id', 'warehouseId')
    .select(['stockCount.id', 'warehouseId', 'name as warehouseName', 'models', 'status', 'startedAt', 'startedByName'])
    .where('stockCount.clientId', '=', client.id);
}

export const selectCount = (scope: ClientScope, id: string): ReturnType<typeof selectCounts> =>
  selectCounts(scope).where('stockCount.id', '=', id);

export const stillOpen = (count: CountHeading | undefined): Outcome<CountHeading> =>
  count && count.status !== 'open' ? refuse('count_ended') : found(count);

export async function lockOpenCount(scope: ClientScope, id: string): Promise<Outcome<CountHeading>> {
  return stillOpen(await selectCount(scope, id).forNoKeyUpdate('stockCount').executeTakeFirst());
}

export async function listCounts(scope: ClientScope, { after }: Given<'listCounts'>): Answer<'listCounts'> {
  const isOlder = sql<boolean>`(started_at, stock_count.id) < (select started_at, id from stock_count where id = ${after})`;
  const counts = selectCounts(scope)
    .$if(scope.role !== 'rep', (query) => query.where('status', '=', 'closed'))
    .$if(Boolean(after), (query) => query.where(isOlder))
    .orderBy('startedAt', 'desc')
    .orderBy('stockCount.id', 'desc');
  return accept(await readPage(counts));
}

export async function getCountReport(scope: ClientScope, { id }: Given<'getCountReport'>): Answer<'getCountReport'> {
  const count = await selectCount(scope, id)
    .select(['closedAt', 'closedByName', sql<CountResult<ReportedDifference>>`report`.as('report')])
    .where('status', '=', 'closed')
    .$narrowType<{ closedAt: NotNull; closedByName: NotNull }>()
    .executeTakeFirst();
  if (!count) return refuse('not_found');
  const { report, ...heading } = count;
  return accept({ ...heading, ...report });
}
