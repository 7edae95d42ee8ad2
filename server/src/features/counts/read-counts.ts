import type { CountHeading, CountReport } from '@iol/contract';
import type { CountResult, ReportedDifference } from '@iol/domain';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { DB } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, found, refuse, type ClientScope, type Outcome, type Scope } from '../../scope';

type Counts = SelectQueryBuilder<DB, 'stockCount' | 'warehouse', CountHeading>;

export function selectEveryCount({ db }: Scope): Counts {
  return db
    .selectFrom('stockCount')
    .innerJoin('warehouse', 'warehouse.id', 'warehouseId')
    .select(['stockCount.id', 'warehouseId', 'warehouse.name as warehouseName'])
    .select(['models', 'status', 'startedAt', 'startedByName']);
}

const selectCounts = (scope: ClientScope): Counts =>
  selectEveryCount(scope).where('stockCount.clientId', '=', scope.client.id);

export const selectCount = (scope: ClientScope, id: string): Counts =>
  selectCounts(scope).where('stockCount.id', '=', id);

export const stillOpen = (count: CountHeading | undefined): Outcome<CountHeading> =>
  count && count.status !== 'open' ? refuse('count_ended') : found(count);

export async function lockOpenCount(scope: ClientScope, id: string): Promise<Outcome<CountHeading>> {
  return stillOpen(await selectCount(scope, id).forNoKeyUpdate('stockCount').executeTakeFirst());
}

export function latestFirst(counts: Counts, after: string | undefined): Counts {
  const isOlder = sql<boolean>`(started_at, stock_count.id) < (select started_at, id from stock_count where id = ${after})`;
  return (after ? counts.where(isOlder) : counts).orderBy('startedAt', 'desc').orderBy('stockCount.id', 'desc');
}

export async function listCounts(scope: ClientScope, { after }: Given<'listCounts'>): Answer<'listCounts'> {
  const counts = latestFirst(selectCounts(scope), after);
  return accept(await readPage(scope.role === 'rep' ? counts : counts.where('status', '=', 'closed')));
}

export async function readReport(selected: Counts): Promise<Outcome<CountReport>> {
  const count = await selected
    .select(['closedAt', 'closedByName', sql<CountResult<ReportedDifference>>`report`.as('report')])
    .where('status', '=', 'closed')
    .$narrowType<{ closedAt: NotNull; closedByName: NotNull }>()
    .executeTakeFirst();
  if (!count) return refuse('not_found');
  const { report, ...heading } = count;
  return accept({ ...heading, ...report });
}

export function getCountReport(scope: ClientScope, { id }: Given<'getCountReport'>): Answer<'getCountReport'> {
  return readReport(selectCount(scope, id));
}
