import { invoiceRangesOn } from '@iol/domain';
import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';
import { isMatch, selectInvoices } from './select-invoices';

export async function listInvoices(scope: ClientScope, filter: Given<'listInvoices'>): Answer<'listInvoices'> {
  const { recent } = invoiceRangesOn(scope.today);
  const { from = recent.from, to = recent.to, after } = filter;

  const matching = scope.db
    .selectFrom(selectInvoices(scope).as('heading'))
    .where((eb) => eb.between('issuedAt', from, to))
    .where(isMatch(filter));

  let ordered = matching.selectAll().orderBy('issuedAt', 'desc').orderBy('number', 'desc');
  if (after) {
    ordered = ordered.where(
      sql<boolean>`(issued_at, number) < (select issued_at, issuer_number from invoice where id = ${after})`,
    );
  }

  const [page, currencies] = await Promise.all([
    readPage(ordered),
    matching
      .select(['currency', sql<number>`count(*)::int`.as('count')])
      .select(sql<string>`coalesce(sum(total) filter (where not is_replaced), 0.00)`.as('total'))
      .groupBy('currency')
      .orderBy('currency')
      .execute(),
  ]);
  return accept({
    ...page,
    count: currencies.reduce((all, { count }) => all + count, 0),
    sums: currencies.map(({ currency, total }) => ({ currency, total })),
  });
}

export async function countUnpaidInvoices(scope: ClientScope): Answer<'countUnpaidInvoices'> {
  const counts = await scope.db
    .selectFrom(selectInvoices(scope).where('status', '<>', sql.lit('paid')).as('heading'))
    .select(sql<number>`count(*) filter (where status = 'open')::int`.as('open'))
    .select(sql<number>`count(*) filter (where status = 'overdue')::int`.as('overdue'))
    .where('type', '=', 'invoice')
    .where((eb) => eb.not(eb.ref('isReplaced')))
    .executeTakeFirstOrThrow();
  return accept(counts);
}
