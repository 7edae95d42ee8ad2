import type { CountReport } from '@iol/contract';
import type { ReportedDifference } from '@iol/domain';
import { sql, type NotNull } from 'kysely';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type Outcome, type Scope } from '../../scope';
import { drawCountReport, type CountedClient } from './get-count-pdf';
import { latestFirst, readReport, selectEveryCount } from './read-counts';

const differenceQty = sql<number>`(
  select coalesce(sum(qty), 0)::int from jsonb_to_recordset(report -> 'differences') as difference (qty int))`;

export async function listClientCounts(
  scope: Scope,
  { clientId, after }: Given<'listClientCounts'>,
): Answer<'listClientCounts'> {
  const counts = latestFirst(selectEveryCount(scope), after)
    .innerJoin('client', 'client.id', 'stockCount.clientId')
    .select(['stockCount.clientId', 'client.name as clientName', 'closedAt', 'closedByName'])
    .select(sql<number>`(report ->> 'expected')::int`.as('expected'))
    .select(sql<number>`(report ->> 'counted')::int`.as('counted'))
    .select(differenceQty.as('differenceQty'))
    .where('stockCount.status', '=', 'closed')
    .$narrowType<{ closedAt: NotNull; closedByName: NotNull }>();
  return accept(await readPage(clientId ? counts.where('stockCount.clientId', '=', clientId) : counts));
}

/** A code with no GTIN could be anything, even a patient's label, so its text stays at the clinic. */
const withoutStrayCode = (difference: ReportedDifference, index: number): ReportedDifference =>
  difference.gtin ? difference : { ...difference, key: `unknown ${index}`, serial: null, lot: null };

async function readClientCount(
  scope: Scope,
  id: string,
): Promise<Outcome<{ report: CountReport; client: CountedClient }>> {
  const count = selectEveryCount(scope).where('stockCount.id', '=', id);
  const report = await readReport(count);
  if (!report.ok) return report;
  const client = await count
    .innerJoin('client', 'client.id', 'stockCount.clientId')
    .clearSelect()
    .select(['client.id', 'client.name', 'client.timeZone'])
    .executeTakeFirstOrThrow();
  return accept({ report: { ...report.value, differences: report.value.differences.map(withoutStrayCode) }, client });
}

export async function getClientCount(scope: Scope, { id }: Given<'getClientCount'>): Answer<'getClientCount'> {
  const count = await readClientCount(scope, id);
  if (!count.ok) return count;
  const { report, client } = count.value;
  return accept({ ...report, clientId: client.id, clientName: client.name });
}

export async function getClientCountPdf(scope: Scope, { id }: Given<'getClientCountPdf'>): Answer<'getClientCountPdf'> {
  const count = await readClientCount(scope, id);
  return count.ok ? drawCountReport(scope, count.value.client, count.value.report) : count;
}
