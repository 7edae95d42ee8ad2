import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';
import { deviceColumns, reportSummary } from '../implants';

export async function listReports(
  { db }: Scope,
  { status, clientId, after }: Given<'listReports'>,
): Answer<'listReports'> {
  let reports = db
    .selectFrom('implant')
    .innerJoin('client', 'client.id', 'implant.clientId')
    .leftJoin('deliveryNote', 'deliveryNote.implantId', 'implant.id')
    .select(['implant.id', 'implant.clientId', 'client.name as clientName', 'implantedAt', 'scannedByName'])
    .select(['settledAt', 'settledByName', 'deliveryNote.number as deliveryNoteNumber'])
    .select([
      ...deviceColumns,
      reportSummary.$notNull().as('report'),
      sql<boolean>`implant.status = 'void'`.as('isVoid'),
    ])
    .where('reportStatus', '=', status)
    .orderBy('implantedAt', 'desc')
    .orderBy('implant.id', 'desc');
  if (clientId) reports = reports.where('implant.clientId', '=', clientId);
  if (after) {
    reports = reports.where(
      sql<boolean>`(implanted_at, implant.id) < (select implanted_at, id from implant where id = ${after})`,
    );
  }
  return accept(await readPage(reports));
}

export async function countReportsToSettle({ db }: Scope): Answer<'countReportsToSettle'> {
  const count = db.selectFrom('implant').select(sql<number>`count(*)::int`.as('waiting'));
  return accept(await count.where('reportStatus', '=', 'waiting').executeTakeFirstOrThrow());
}
