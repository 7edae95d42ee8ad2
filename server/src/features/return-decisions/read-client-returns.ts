import type { ClientReturn, LineToDecide, Output } from '@iol/contract';
import { returnStatusOf, staysSaleable } from '@iol/domain';
import { sql } from 'kysely';
import { productOf } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, found, type Scope } from '../../scope';

const lines = sql<Omit<LineToDecide, 'saleable'>[]>`(
  select json_agg(line order by serial, lot, outcome) from (
    select min(id::text) as id, ${productOf('returnLine.productId')} as product, serial, lot, expiry, reason, outcome,
      supplier_comment, count(*) as qty
    from return_line where return_id = request.id
    group by product_id, serial, lot, expiry, reason, outcome, supplier_comment
  ) line)`;

const pendingReturnIds = sql<string>`(select distinct return_id from return_line where outcome = 'pending')`;

async function readReturns(
  { db, today }: Scope,
  { id, clientId, state, after }: Given<'listClientReturns'> & { id?: string },
): Promise<Output<'listClientReturns'>> {
  let returns = db
    .selectFrom('returnRequest as request')
    .innerJoin('client', 'client.id', 'request.clientId')
    .select(['request.id', 'number', 'request.createdAt', 'requestedByName', 'clientId', 'client.name as clientName'])
    .select(lines.as('lines'))
    .orderBy('number', 'desc');
  if (id) returns = returns.where('request.id', '=', id);
  if (clientId) returns = returns.where('clientId', '=', clientId);
  if (state) returns = returns.where('request.id', state === 'pending' ? 'in' : 'not in', pendingReturnIds);
  if (after)
    returns = returns.where('number', '<', sql<number>`(select number from return_request where id = ${after})`);

  const { items, next } = await readPage(returns);
  const complete = (stored: (typeof items)[number]): ClientReturn => ({
    ...stored,
    status: returnStatusOf(stored.lines),
    lines: stored.lines.map((line) => ({ ...line, saleable: staysSaleable(line, today) })),
  });
  return { items: items.map(complete), next };
}

export async function listClientReturns(scope: Scope, filter: Given<'listClientReturns'>): Answer<'listClientReturns'> {
  return accept(await readReturns(scope, filter));
}

export async function getClientReturn(scope: Scope, { id }: Given<'getClientReturn'>): Answer<'getClientReturn'> {
  return found((await readReturns(scope, { id })).items[0]);
}

export async function countReturnsToDecide({ db }: Scope): Answer<'countReturnsToDecide'> {
  const pending = sql<number>`(select count(*)::int from ${pendingReturnIds} pending)`;
  return accept(await db.selectNoFrom(pending.as('pending')).executeTakeFirstOrThrow());
}
