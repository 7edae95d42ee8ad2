import type { ReturnRequest } from '@iol/contract';
import { returnStatusOf } from '@iol/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { productOf } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { DB } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, found, type ClientScope } from '../../scope';

type StoredReturn = Omit<ReturnRequest, 'status'>;

function selectReturns({ db, client }: ClientScope): SelectQueryBuilder<DB, 'returnRequest', StoredReturn> {
  return db
    .selectFrom('returnRequest')
    .select(['id', 'number', 'createdAt', 'requestedByName'])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('returnLine as line')
          // Row security leaves the text null for a rep.
          .leftJoin('returnReasonText', 'returnLineId', 'line.id')
          .select(['serial', 'lot', 'expiry', 'reason', 'text as reasonText', 'outcome', 'supplierComment'])
          .select([productOf('line.productId').as('product'), sql<number>`count(*)::int`.as('qty')])
          .whereRef('returnId', '=', 'returnRequest.id')
          .groupBy(['line.productId', 'serial', 'lot', 'expiry', 'reason', 'text', 'outcome', 'supplierComment'])
          .orderBy('serial')
          .orderBy('lot')
          .orderBy('outcome'),
      ).as('lines'),
    )
    .where('clientId', '=', client.id);
}

const withStatus = (stored: StoredReturn): ReturnRequest => ({ ...stored, status: returnStatusOf(stored.lines) });

export async function listReturns(scope: ClientScope, { after }: Given<'listReturns'>): Answer<'listReturns'> {
  const returns = selectReturns(scope).orderBy('number', 'desc');
  const last = after && scope.db.selectFrom('returnRequest').select('number').where('id', '=', after);
  const { items, next } = await readPage(last ? returns.where('number', '<', last) : returns);
  return accept({ items: items.map(withStatus), next });
}

export async function getReturn(scope: ClientScope, { id }: Given<'getReturn'>): Answer<'getReturn'> {
  const stored = await selectReturns(scope).where('id', '=', id).executeTakeFirst();
  return found(stored && withStatus(stored));
}

export async function countPendingReturns({ db, client }: ClientScope): Answer<'countPendingReturns'> {
  const summary = await db
    .selectFrom('returnLine')
    .select(sql<number>`count(distinct return_id)::int`.as('pending'))
    .where('clientId', '=', client.id)
    .where('outcome', '=', sql.lit('pending' as const))
    .executeTakeFirstOrThrow();
  return accept(summary);
}
